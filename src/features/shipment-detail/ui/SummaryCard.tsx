import Pencil from 'lucide-react-native/icons/pencil';
import {formatDay} from '@domain/format';
import {isFinished} from '@domain/shipment/status';
import {IconBadge} from '@/components/ui/Badge';
import {Card} from '@/components/ui/Card';
import {IconButton} from '@/components/ui/IconButton';
import {
  getLastPlaceName,
  getShipmentAppearance,
  SCOPE_LABELS,
} from '@/entities/shipment/model/appearance';
import type {CachedShipment} from '@/entities/shipment/model/store';
import {StatusLine} from '@/entities/shipment/ui/StatusLine';
import {useAppNavigation} from '@/shared/navigation/routes';
import {ListItem} from '@/shared/ui/ListItem';
import {ValueRow} from '@/shared/ui/ValueRow';
import {AmountDueRow} from './AmountDueRow';

export function SummaryCard({
  shipment,
  now,
}: {
  shipment: CachedShipment;
  now: Date;
}) {
  const navigation = useAppNavigation();
  const {id: shipmentId, status, deliveryDate} = shipment;
  const location = getLastPlaceName(shipment);
  const inProgress = status !== 'stored' && !isFinished(status);
  return (
    <Card testID="shipment-summary">
      <ListItem
        title={shipment.trackingNumber}
        subtitle={SCOPE_LABELS[shipment.carrierScope]}
        leading={<IconBadge {...getShipmentAppearance(shipment)} />}
        trailing={
          <IconButton
            tone="muted"
            label="Edit nickname"
            icon={Pencil}
            onPress={() => navigation.navigate('RenameShipment', {shipmentId})}
          />
        }
      />
      <StatusLine shipment={shipment} now={now} />
      {location !== undefined && !isFinished(status) && (
        <ValueRow label="Current location" value={location} />
      )}
      {inProgress && deliveryDate !== undefined && (
        <ValueRow label="Delivery date" value={formatDay(deliveryDate)} />
      )}
      {inProgress && <AmountDueRow shipment={shipment} />}
    </Card>
  );
}
