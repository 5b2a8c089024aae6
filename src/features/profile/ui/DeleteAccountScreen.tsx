import {Text} from '@/components/ui/Text';
import {FormCard} from '@/shared/form/FormCard';
import {PasswordField} from '@/shared/form/PasswordField';
import {Screen} from '@/shared/ui/Screen';
import {useDeleteAccount} from '../model/useAccountActions';

export function DeleteAccountScreen() {
  return (
    <Screen title="Delete account">
      <FormCard
        model={useDeleteAccount()}
        title="This can’t be undone"
        submitLabel="Delete my account"
        destructive>
        <Text tone="muted">
          Your profile, contacts, drafts, list of shipments and notification
          settings are deleted.
        </Text>
        <Text tone="muted">
          Shipments on their way are still delivered, and the post keeps its
          record of those that you submitted.
        </Text>
        <PasswordField hint="Enter your password to confirm." />
      </FormCard>
    </Screen>
  );
}
