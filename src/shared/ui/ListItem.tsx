import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/ui/Text';

export interface ListItemProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListItem({title, subtitle, leading, trailing}: ListItemProps) {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
