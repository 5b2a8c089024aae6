import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {Pressable, View} from 'react-native';
import {formatEur} from '@domain/format';
import type {Quote} from '@domain/sending/types';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {PriceSheet} from './PriceSheet';

export function PriceTag({quote}: {quote: Quote}) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint="Shows how the price is made up"
        onPress={() => setOpen(true)}
        className="min-h-11 active:opacity-60">
        <View className="flex-row items-center gap-1">
          <Text
            testID="price"
            variant="display"
            allowFontScaling={false}
            className="text-[28px] leading-[34px]">
            {formatEur(quote.priceEur)}
          </Text>
          <Icon as={ChevronUp} tone="foreground" />
        </View>
        {quote.discountEur > 0 && (
          <Text variant="tiny" tone="success" numberOfLines={2}>
            {formatEur(quote.discountEur)} less than at the counter
          </Text>
        )}
      </Pressable>
      {open && <PriceSheet quote={quote} onClose={() => setOpen(false)} />}
    </>
  );
}
