import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {TONE_BACKGROUND_CLASSES} from '@/components/ui/Badge';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';

const ICONS = {
  brand: Info,
  warning: Info,
  success: CircleCheck,
  danger: CircleAlert,
};

interface Props {
  text: string;
  tone?: keyof typeof ICONS;
  /** Action buttons. */
  children?: ReactNode;
}

export function Notice({text, tone = 'brand', children}: Props) {
  return (
    <View className={`gap-2 rounded-lg p-3 ${TONE_BACKGROUND_CLASSES[tone]}`}>
      <View className="flex-row gap-2">
        <Icon as={ICONS[tone]} tone={tone} />
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          variant="small"
          tone={tone}
          className="flex-1">
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function ErrorNotice({error}: {error?: Error}) {
  return error ? <Notice tone="danger" text={error.message} /> : null;
}
