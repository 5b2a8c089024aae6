import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {AddressFields} from '@/entities/place/ui/AddressFields';
import {Field} from '@/shared/form/Field';
import {KEYBOARDS} from '@/shared/form/keyboards';
import {useClearPrefilledContacts} from '../model/useRecentRecipients';
import {RecentRecipients} from './RecentRecipients';

export function RecipientCard() {
  return (
    <Card title="Recipient">
      <RecentRecipients />
      <AddressFields
        path="recipient"
        group="Recipient"
        nextField="recipientPhone"
        onNameEdited={useClearPrefilledContacts()}
      />
      <Field
        name="recipientPhone"
        group="Recipient"
        label="Phone (optional)"
        nextField="recipientEmail"
        {...KEYBOARDS.phone}
      />
      <Field
        name="recipientEmail"
        group="Recipient"
        label="E-mail (optional)"
        nextField="declaredValueEur"
        {...KEYBOARDS.email}
      />
      <Text variant="small" tone="muted">
        Whoever holds this phone or e-mail can collect the shipment, so check
        them well.
      </Text>
    </Card>
  );
}
