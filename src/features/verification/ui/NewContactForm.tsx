import {useWatch} from 'react-hook-form';
import {CONTACT_KINDS, type Contact} from '@domain/contact/types';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {Text} from '@/components/ui/Text';
import {CONTACT_KIND_APPEARANCE} from '@/entities/contact/model/appearance';
import {Field} from '@/shared/form/Field';
import {FormCard} from '@/shared/form/FormCard';
import {KEYBOARDS} from '@/shared/form/keyboards';
import {useNewContact} from '../model/useVerification';

const KINDS = CONTACT_KINDS.map(value => ({
  value,
  label: CONTACT_KIND_APPEARANCE[value].label,
}));
const LABELS = {phone: 'Your phone number', email: 'Your e-mail'};

export function NewContactForm({onSent}: {onSent(contact: Contact): void}) {
  const model = useNewContact(onSent);
  const {control, getValues, reset} = model.form;
  const kind = useWatch({control, name: 'kind'});
  return (
    <FormCard model={model} submitLabel="Send code">
      <Text tone="muted">
        Shipments sent to a verified phone or e-mail appear by themselves, and
        you collect them with a number.
      </Text>
      <SegmentedControl
        label="Kind of contact"
        options={KINDS}
        value={kind}
        onChange={selectedKind =>
          reset({kind: selectedKind, value: getValues('value')})
        }
      />
      <Field
        key={kind}
        name="value"
        label={LABELS[kind]}
        {...KEYBOARDS[kind]}
        onSubmitEditing={model.submit}
      />
    </FormCard>
  );
}
