import {Pressable, View} from 'react-native';
import {Text} from './Text';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is one touch target and one accessibility element. */
export function SwitchRow({label, hint, value, onChange, disabled}: Props) {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70">
      <View className="flex-1">
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      <View
        className={`w-12 rounded-full p-1 ${value ? 'items-end bg-brand' : 'items-start bg-outline'} ${disabled ? 'opacity-40' : ''}`}>
        <View className="h-5 w-5 rounded-full bg-card" />
      </View>
    </Pressable>
  );
}
