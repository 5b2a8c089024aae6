import {Pressable, View} from 'react-native';
import {Text} from './Text';

interface Props<Value> {
  label: string;
  options: readonly {value: Value; label: string; detail?: string}[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2">
      {options.map(option => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className={`min-h-12 grow items-center justify-center rounded-lg active:opacity-70 ${option.detail ? 'basis-0' : 'min-w-20'} ${
            option.value === value
              ? 'border-2 border-brand bg-brand-soft px-[3px] py-[7px]'
              : 'border border-outline bg-card px-1 py-2'
          }`}>
          <Text
            variant="strong"
            tone={option.value === value ? 'brand' : 'foreground'}
            className="text-center">
            {option.label}
          </Text>
          {option.detail !== undefined && (
            <Text
              variant="tiny"
              tone="muted"
              className="max-w-full text-center">
              {option.detail}
            </Text>
          )}
        </Pressable>
      ))}
    </View>
  );
}
