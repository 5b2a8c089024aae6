import {
  attemptsLeft,
  CODE_DIGITS,
  CODE_VALID_MINUTES,
} from '@domain/contact/rules';
import type {Contact} from '@domain/contact/types';
import {plural} from '@domain/format';
import {Field} from '@/shared/form/Field';
import {FormCard} from '@/shared/form/FormCard';
import {useConfirmCode} from '../model/useVerification';

export function CodeForm({contact}: {contact: Contact}) {
  const model = useConfirmCode(contact);
  return (
    <FormCard
      model={model}
      title="Enter the code that we sent"
      submitLabel="Verify">
      <Field
        name="code"
        label={`${CODE_DIGITS}-digit code`}
        hint={`Valid for ${CODE_VALID_MINUTES} minutes · ${plural(attemptsLeft(contact), 'attempt')} left`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={model.submitIfComplete}
        onSubmitEditing={model.submit}
      />
    </FormCard>
  );
}
