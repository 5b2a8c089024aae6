import BarcodeIcon from 'lucide-react-native/icons/barcode';
import {isFinished} from '@domain/shipment/status';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {DeliverySwitch} from '@/entities/profile/ui/DeliverySwitch';
import type {CachedShipment} from '@/entities/shipment/model/store';
import {useAppNavigation} from '@/shared/navigation/routes';
import {ErrorNotice} from '@/shared/ui/Notice';
import {useNotifyOnDelivery} from '../model/useShipmentEdits';

export function SenderCard({
  shipment: {id, status, submissionId, notifyOnDelivery},
}: {
  shipment: CachedShipment;
}) {
  const navigation = useAppNavigation();
  const notify = useNotifyOnDelivery(id);
  if (!submissionId || isFinished(status)) {
    return null;
  }
  return (
    <Card>
      {status === 'pending' && (
        <Button
          variant="amber"
          icon={BarcodeIcon}
          label="Show handover code"
          onPress={() => navigation.navigate('Handover', {submissionId})}
        />
      )}
      <DeliverySwitch
        value={notify.pendingInput ?? notifyOnDelivery}
        onChange={notify.run}
      />
      <ErrorNotice error={notify.error} />
    </Card>
  );
}
