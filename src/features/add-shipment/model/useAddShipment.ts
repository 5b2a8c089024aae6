import {addShipmentSchema} from '@domain/shipment/schemas';
import {cacheShipment} from '@/entities/shipment/model/store';
import {useActionForm} from '@/shared/form/useActionForm';
import {useExitScreen} from '@/shared/navigation/useExitScreen';

export function useAddShipment() {
  const exitScreen = useExitScreen();
  const model = useActionForm(
    addShipmentSchema,
    {trackingNumber: '', nickname: ''},
    async (backend, values) => {
      const {shipment} = await backend.call('addShipment', values);
      cacheShipment(shipment);
      exitScreen(navigation =>
        navigation.replace('Shipment', {shipmentId: shipment.id}),
      );
    },
    {invalidates: ['shipments']},
  );

  return {
    ...model,
    submitScannedNumber(trackingNumber: string) {
      model.form.setValue('trackingNumber', trackingNumber);
      model.submit();
    },
  };
}
