import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {Pressable} from 'react-native';
import type {Submission} from '@domain/sending/types';
import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {formatSubmissionSummary} from '@/entities/submission/model/appearance';
import {ListItem} from '@/shared/ui/ListItem';

interface Props {
  item: Submission;
  checked: boolean;
  disabled: boolean;
  onToggle(): void;
}

export function ItemCheckbox({item, checked, disabled, onToggle}: Props) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={onToggle}
      className={`mb-3 active:opacity-70 ${disabled ? 'opacity-40' : ''}`}>
      <Card className="py-3">
        <ListItem
          title={item.recipient.name}
          subtitle={`${formatSubmissionSummary(item)}${item.state === 'draft' ? ' · Draft' : ''}`}
          leading={
            <Icon
              as={checked ? SquareCheck : Square}
              tone={checked ? 'brand' : 'muted'}
              size={26}
            />
          }
        />
      </Card>
    </Pressable>
  );
}
