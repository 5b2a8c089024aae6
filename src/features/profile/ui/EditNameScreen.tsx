import {Field} from '@/shared/form/Field';
import {FormCard} from '@/shared/form/FormCard';
import {KEYBOARDS} from '@/shared/form/keyboards';
import {Screen} from '@/shared/ui/Screen';
import {useEditName} from '../model/useProfileForms';

export function EditNameScreen() {
  const model = useEditName();
  return (
    <Screen title="Your name">
      <FormCard model={model} submitLabel="Save">
        <Field
          name="name"
          label="Name"
          autoFocus
          {...KEYBOARDS.name}
          onSubmitEditing={model.submit}
        />
      </FormCard>
    </Screen>
  );
}
