import Navigation from 'lucide-react-native/icons/navigation';
import {formatAddress, formatDay} from '@domain/format';
import type {Place} from '@domain/place/types';
import {storageCountdown} from '@domain/shipment/status';
import {dayOf} from '@domain/time/calendar';
import {Card} from '@/components/ui/Card';
import {IconButton} from '@/components/ui/IconButton';
import {TodayRows} from '@/entities/place/ui/TodayRows';
import {getLastPlaceName} from '@/entities/shipment/model/appearance';
import type {CachedShipment} from '@/entities/shipment/model/store';
import {useServices} from '@/shared/services/context';
import {ListItem} from '@/shared/ui/ListItem';
import {ValueRow} from '@/shared/ui/ValueRow';
import {AmountDueRow} from './AmountDueRow';

interface Props {
  shipment: CachedShipment;
  place?: Place;
  now: Date;
}

/** Shows the storage place, the amount due and the storage end date. */
export function PickupCard({shipment, place, now}: Props) {
  const {openDirections} = useServices();
  const {storageEndsAt} = shipment;
  if (!storageEndsAt) {
    return null;
  }
  return (
    <Card>
      <ListItem
        title={place?.name ?? getLastPlaceName(shipment) ?? 'Post office'}
        subtitle={place && formatAddress(place.address)}
        trailing={
          place && (
            <IconButton
              tone="brand"
              label="Navigate"
              icon={Navigation}
              onPress={() => openDirections(place)}
            />
          )
        }
      />
      {place && <TodayRows place={place} now={now} />}
      <AmountDueRow shipment={shipment} />
      <ValueRow
        label={shipment.role === 'sender' ? 'Stored until' : 'Collect by'}
        value={`${formatDay(storageEndsAt)} · ${storageCountdown(storageEndsAt, dayOf(now))}`}
      />
    </Card>
  );
}
