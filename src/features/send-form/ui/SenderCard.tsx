import Pencil from 'lucide-react-native/icons/pencil';
import {Pressable, View} from 'react-native';
import {formatAddress} from '@domain/format';
import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {AddressFields} from '@/entities/place/ui/AddressFields';
import type {useSender} from '../model/useSender';

export function SenderCard({
  sender,
  collapsed,
  expand,
  isFirst,
}: ReturnType<typeof useSender>) {
  return collapsed ? (
    <Card>
      <Pressable
        role="button"
        aria-expanded={false}
        onPress={expand}
        className="min-h-11 flex-row items-center gap-3 active:opacity-60">
        <View className="flex-1">
          <Text variant="heading">Sender</Text>
          <Text tone="muted" numberOfLines={1}>
            {sender.name}, {formatAddress(sender)}
          </Text>
        </View>
        <Icon as={Pencil} />
      </Pressable>
    </Card>
  ) : (
    <Card title="Sender">
      {isFirst && (
        <Text variant="small" tone="muted">
          You type this once. It is saved to your profile.
        </Text>
      )}
      <AddressFields path="sender" group="Sender" />
    </Card>
  );
}
