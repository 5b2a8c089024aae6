import type {ReactNode} from 'react';
import {View} from 'react-native';
import {IconBadge, type Tone} from '@/components/ui/Badge';
import {Heading} from '@/components/ui/Heading';
import type {IconComponent} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';

interface Props {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  text?: string;
  /** Action buttons. */
  children?: ReactNode;
}

export function EmptyState({icon, tone, title, text, children}: Props) {
  return (
    <View className="grow justify-center gap-3 px-2 py-8">
      <View className="items-center">
        <IconBadge icon={icon} tone={tone} large />
      </View>
      <Heading className="text-center">{title}</Heading>
      {text !== undefined && (
        <Text tone="muted" className="text-center">
          {text}
        </Text>
      )}
      <View className="gap-3 pt-2">{children}</View>
    </View>
  );
}
