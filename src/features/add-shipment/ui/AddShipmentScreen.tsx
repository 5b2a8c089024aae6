import {Field} from '@/shared/form/Field';
import {FormCard} from '@/shared/form/FormCard';
import {KEYBOARDS} from '@/shared/form/keyboards';
import {Screen} from '@/shared/ui/Screen';
import {useAddShipment} from '../model/useAddShipment';
import {ScanCard} from './ScanCard';

export function AddShipmentScreen() {
  const model = useAddShipment();
  return (
    <Screen title="Add shipment">
      <ScanCard onTrackingNumber={model.submitScannedNumber} />
      <FormCard model={model} submitLabel="Add">
        <Field
          name="trackingNumber"
          label="Tracking number"
          hint="Type it, or paste a link or message that holds it."
          nextField="nickname"
          {...KEYBOARDS.code}
        />
        <Field
          name="nickname"
          label="Nickname (optional)"
          autoComplete="off"
          onSubmitEditing={model.submit}
        />
      </FormCard>
    </Screen>
  );
}
