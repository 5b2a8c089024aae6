import {Text} from '@/components/ui/Text';
import {AddressFields} from '@/entities/place/ui/AddressFields';
import {FormCard} from '@/shared/form/FormCard';
import {Screen} from '@/shared/ui/Screen';
import {useEditSender} from '../model/useProfileForms';

export function EditSenderScreen() {
  return (
    <Screen title="Sender address">
      <FormCard model={useEditSender()} submitLabel="Save">
        <Text tone="muted">It is filled in on every new shipment.</Text>
        <AddressFields path="address" group="Sender" />
      </FormCard>
    </Screen>
  );
}
