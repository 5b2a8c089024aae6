import {updateShipmentSchema} from '@domain/shipment/schemas';
import {
  evictShipment,
  cacheShipment,
  shipmentStore,
} from '@/entities/shipment/model/store';
import {ignoreErrorCode} from '@/shared/api/BackendError';
import {useAction} from '@/shared/api/useAction';
import {useActionForm} from '@/shared/form/useActionForm';
import {useExitScreen} from '@/shared/navigation/useExitScreen';

export function useDeleteShipment(shipmentId: string) {
  const exitScreen = useExitScreen();
  return useAction(
    async backend => {
      await backend
        .call('deleteShipment', {shipmentId})
        .catch(ignoreErrorCode('shipmentNotFound'));
      exitScreen();
      evictShipment(shipmentId);
    },
    {invalidates: ['shipments']},
  );
}

export const useNotifyOnDelivery = (shipmentId: string) =>
  useAction(
    async (backend, notifyOnDelivery: boolean) =>
      cacheShipment(
        (await backend.call('updateShipment', {shipmentId, notifyOnDelivery}))
          .shipment,
      ),
    {invalidates: ['shipments']},
  );

export function useRenameShipment(shipmentId: string) {
  const exitScreen = useExitScreen();
  const nickname = shipmentStore.getItem(shipmentId)?.nickname ?? '';
  return useActionForm(
    updateShipmentSchema,
    {shipmentId, nickname},
    async (backend, update) => {
      cacheShipment((await backend.call('updateShipment', update)).shipment);
      exitScreen();
    },
    {invalidates: ['shipments']},
  );
}
