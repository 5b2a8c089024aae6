import {statusLabel} from '@domain/shipment/status';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {
  getShipmentAppearance,
  getShipmentTitle,
} from '@/entities/shipment/model/appearance';
import {useLiveShipment} from '@/entities/shipment/model/sync';
import {useMaxBrightness} from '@/shared/lib/useMaxBrightness';
import type {ScreenProps} from '@/shared/navigation/routes';
import {CopyButton} from '@/shared/ui/CopyButton';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {WrappingRow} from '@/shared/ui/WrappingRow';
import {SyncBanner} from '@/shared/ui/SyncBanner';
import {SyncPlaceholder} from '@/shared/ui/SyncPlaceholder';
import {ValueRow} from '@/shared/ui/ValueRow';
import {AmountDueRow} from './AmountDueRow';
import {DeliveryNumberBlock} from './DeliveryNumberBlock';

export function DeliveryNumberScreen({
  route,
  navigation,
}: ScreenProps<'DeliveryNumber'>) {
  const {shipment, deliveryNumber, place, sync} = useLiveShipment(
    route.params.shipmentId,
  );
  useMaxBrightness(deliveryNumber !== undefined);

  return (
    <Screen
      exit="close"
      title={shipment ? getShipmentTitle(shipment) : 'Delivery number'}
      banner={<SyncBanner sync={sync} syncedAt={shipment?.lastSyncedAt} />}>
      {!shipment && <SyncPlaceholder sync={sync} />}
      {shipment && deliveryNumber !== undefined && (
        <Card className="grow justify-center">
          <DeliveryNumberBlock code={deliveryNumber} enlarged />
          {place && <ValueRow label="Collect at" value={place.name} />}
          <AmountDueRow shipment={shipment} />
          <WrappingRow>
            <CopyButton text={deliveryNumber} />
          </WrappingRow>
        </Card>
      )}
      {shipment && deliveryNumber === undefined && (
        <EmptyState
          {...getShipmentAppearance(shipment)}
          title={statusLabel(shipment)}
          text="The delivery number is no longer valid.">
          <Button label="Done" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
