import {Pressable, View} from 'react-native';
import {Text} from './Text';

interface Props {
  label: string;
  onPress(): void;
  /** When defined, the chip behaves as a checkbox. */
  checked?: boolean;
  'aria-label'?: string;
}

export function Chip({label, onPress, checked, ...props}: Props) {
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={onPress}
      className="min-h-11 max-w-56 justify-center active:opacity-70"
      {...props}>
      <View
        className={`rounded-full px-3 py-1.5 ${checked ? 'bg-brand' : 'bg-brand-soft'}`}>
        <Text
          variant="label"
          tone={checked ? 'on-brand' : 'brand'}
          numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
