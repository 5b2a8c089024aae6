import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {ListItem, type ListItemProps} from './ListItem';

interface Props extends Omit<ListItemProps, 'trailing'> {
  onPress(): void;
  children?: ReactNode;
}

export function LinkRow({onPress, children, ...itemProps}: Props) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="gap-2 active:opacity-60">
      <ListItem
        {...itemProps}
        trailing={<Icon as={ChevronRight} tone="muted" />}
      />
      {children}
    </Pressable>
  );
}
