import {hasWrongCheckDigit} from '@domain/shipment/trackingNumber';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import type {CachedShipment} from '@/entities/shipment/model/store';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Notice} from '@/shared/ui/Notice';

/**
 * Explains the next step for an unknown number, or for a stored item without a
 * delivery number.
 */
export function Guidance({
  shipment: {status, role, events, trackingNumber},
}: {
  shipment: CachedShipment;
}) {
  const navigation = useAppNavigation();
  if (status === 'pending' && events.length === 0) {
    return (
      <>
        <Notice text="Not found yet; we'll keep checking" />
        {hasWrongCheckDigit(trackingNumber) && (
          <Notice
            tone="warning"
            text="This number doesn’t look right, so check for a typo."
          />
        )}
      </>
    );
  }
  if (status !== 'stored' || role === 'recipient') {
    return null;
  }
  return (
    <Card title="How to collect it">
      {role === 'sender' ? (
        <Text tone="muted">
          The recipient brings the collection slip and an ID, or shows the
          delivery number in their own app.
        </Text>
      ) : (
        <>
          <Text tone="muted">
            Bring the collection slip and your ID. Or verify the phone or e-mail
            that it was sent to, and collect it with a number.
          </Text>
          <Button
            variant="outline"
            label="Verify phone or e-mail"
            onPress={() => navigation.navigate('Contact', {})}
          />
        </>
      )}
    </Card>
  );
}
