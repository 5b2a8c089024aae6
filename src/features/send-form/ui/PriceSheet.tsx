import {formatEur} from '@domain/format';
import type {Quote} from '@domain/sending/types';
import {Button} from '@/components/ui/Button';
import {Modal} from '@/components/ui/Modal';
import {Text} from '@/components/ui/Text';
import {ValueRow} from '@/shared/ui/ValueRow';

export function PriceSheet({quote, onClose}: {quote: Quote; onClose(): void}) {
  return (
    <Modal variant="sheet" title="Price" onClose={onClose}>
      <ValueRow label="Base price" value={formatEur(quote.baseEur)} />
      <ValueRow label="Insurance" value={formatEur(quote.insuranceEur)} />
      <ValueRow
        label="Cash on delivery fee"
        value={formatEur(quote.codFeeEur)}
      />
      <ValueRow
        label="Counter price"
        value={formatEur(quote.counterPriceEur)}
      />
      <ValueRow
        label="App discount"
        value={`−${formatEur(quote.discountEur)}`}
        tone="success"
      />
      <ValueRow label="Your price" value={formatEur(quote.priceEur)} />
      <Text variant="small" tone="muted">
        You pay at the counter when you hand it over. The price is fixed when
        you submit.
      </Text>
      <Button variant="outline" label="Close" onPress={onClose} />
    </Modal>
  );
}
