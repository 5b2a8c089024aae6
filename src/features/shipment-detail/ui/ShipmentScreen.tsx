import Maximize from 'lucide-react-native/icons/maximize';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {getShipmentTitle} from '@/entities/shipment/model/appearance';
import {useLiveShipment} from '@/entities/shipment/model/sync';
import {useNow} from '@/shared/lib/useNow';
import type {ScreenProps} from '@/shared/navigation/routes';
import {CopyButton} from '@/shared/ui/CopyButton';
import {Screen} from '@/shared/ui/Screen';
import {WrappingRow} from '@/shared/ui/WrappingRow';
import {SyncBanner} from '@/shared/ui/SyncBanner';
import {SyncPlaceholder} from '@/shared/ui/SyncPlaceholder';
import {ChangeButtons} from './ChangeButtons';
import {DeleteButton} from './DeleteButton';
import {DeliveryNumberBlock} from './DeliveryNumberBlock';
import {Guidance} from './Guidance';
import {PickupCard} from './PickupCard';
import {SenderCard} from './SenderCard';
import {SummaryCard} from './SummaryCard';
import {Timeline} from './Timeline';

export function ShipmentScreen({
  route: {params},
  navigation,
}: ScreenProps<'Shipment'>) {
  const {shipment, deliveryNumber, place, sync} = useLiveShipment(
    params.shipmentId,
  );
  const now = useNow();
  if (!shipment) {
    return (
      <Screen title="Shipment">
        <SyncPlaceholder sync={sync} />
      </Screen>
    );
  }

  const summary = <SummaryCard shipment={shipment} now={now} />;
  return (
    <Screen
      title={getShipmentTitle(shipment)}
      actions={<DeleteButton shipmentId={shipment.id} />}
      banner={<SyncBanner sync={sync} syncedAt={shipment.lastSyncedAt} />}>
      {deliveryNumber ? (
        <Card>
          <DeliveryNumberBlock code={deliveryNumber} />
          <WrappingRow>
            <CopyButton text={deliveryNumber} />
            <Button
              halfWidth
              variant="outline"
              icon={Maximize}
              label="Enlarge"
              onPress={() => navigation.navigate('DeliveryNumber', params)}
            />
          </WrappingRow>
        </Card>
      ) : (
        summary
      )}
      <Guidance shipment={shipment} />
      <PickupCard shipment={shipment} place={place} now={now} />
      <ChangeButtons
        shipment={shipment}
        offline={sync.error?.kind === 'offline'}
      />
      <SenderCard shipment={shipment} />
      {deliveryNumber !== undefined && summary}
      <Timeline events={shipment.events} now={now} />
    </Screen>
  );
}
