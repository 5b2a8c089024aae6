import {Field} from '@/shared/form/Field';
import {FormCard} from '@/shared/form/FormCard';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Screen} from '@/shared/ui/Screen';
import {useRenameShipment} from '../model/useShipmentEdits';

export function RenameShipmentScreen({route}: ScreenProps<'RenameShipment'>) {
  const model = useRenameShipment(route.params.shipmentId);
  return (
    <Screen title="Edit nickname">
      <FormCard model={model} submitLabel="Save">
        <Field
          name="nickname"
          label="Nickname"
          hint="Only you see it."
          autoFocus
          onSubmitEditing={model.submit}
        />
      </FormCard>
    </Screen>
  );
}
