import Trash from 'lucide-react-native/icons/trash';
import {IconButton} from '@/components/ui/IconButton';
import {ConfirmDialog} from '@/shared/ui/ConfirmDialog';
import {useDeleteShipment} from '../model/useShipmentEdits';

export function DeleteButton({shipmentId}: {shipmentId: string}) {
  return (
    <ConfirmDialog
      title="Delete this shipment?"
      text="It leaves your list, but its delivery goes on. You can add it again by its tracking number."
      confirmLabel="Delete"
      cancelLabel="Keep"
      action={useDeleteShipment(shipmentId)}>
      {openDialog => (
        <IconButton label="Delete shipment" icon={Trash} onPress={openDialog} />
      )}
    </ConfirmDialog>
  );
}
