import {storageCountdown} from '@domain/shipment/status';
import {dayOf} from '@domain/time/calendar';
import {Text} from '@/components/ui/Text';
import {usePlace} from '../../place/model/store';
import type {CachedShipment} from '../model/store';

export function StorageLine({
  shipment,
  now,
}: {
  shipment: CachedShipment;
  now: Date;
}) {
  const place = usePlace(shipment.storedAtPlaceId);
  return shipment.storageEndsAt ? (
    <Text>
      {place && `${place.name} · `}
      <Text variant="strong">
        {storageCountdown(shipment.storageEndsAt, dayOf(now))}
      </Text>
    </Text>
  ) : null;
}
