import {View} from 'react-native';
import {Text, type TextTone} from '@/components/ui/Text';

interface Props {
  label: string;
  value: string;
  tone?: TextTone;
}

export function ValueRow({label, value, tone}: Props) {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-baseline gap-x-4 border-t border-divider pt-3">
      <Text tone="muted" className="max-w-full">
        {label}
      </Text>
      <Text variant="strong" tone={tone} className="max-w-full grow text-right">
        {value}
      </Text>
    </View>
  );
}
