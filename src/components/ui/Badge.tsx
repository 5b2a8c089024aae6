import {View} from 'react-native';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

export const TONE_BACKGROUND_CLASSES = {
  brand: 'bg-brand-soft',
  warning: 'bg-warning-soft',
  success: 'bg-success-soft',
  danger: 'bg-danger-soft',
  muted: 'bg-muted-soft',
};

export type Tone = keyof typeof TONE_BACKGROUND_CLASSES;

export function Badge({label, tone}: {label: string; tone: Tone}) {
  return (
    <View
      className={`max-w-full rounded-2xl px-2.5 py-0.5 ${TONE_BACKGROUND_CLASSES[tone]}`}>
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export function IconBadge({
  icon,
  tone = 'brand',
  large,
}: {
  icon: IconComponent;
  tone?: Tone;
  large?: boolean;
}) {
  return (
    <View
      className={`items-center justify-center ${large ? 'h-14 w-14 rounded-full' : 'h-10 w-10 rounded-lg'} ${TONE_BACKGROUND_CLASSES[tone]}`}>
      <Icon as={icon} tone={tone} size={large ? 26 : 20} />
    </View>
  );
}
