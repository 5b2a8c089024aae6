import MailCheck from 'lucide-react-native/icons/mail-check';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {Field} from '@/shared/form/Field';
import {FormCard} from '@/shared/form/FormCard';
import {KEYBOARDS} from '@/shared/form/keyboards';
import type {ScreenProps} from '@/shared/navigation/routes';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {useResetPassword} from '../model/useAuthForms';

export function ResetPasswordScreen({
  route,
  navigation,
}: ScreenProps<'ResetPassword'>) {
  const reset = useResetPassword(route.params.email);
  return (
    <Screen title="Reset password">
      {reset.succeeded ? (
        <EmptyState
          icon={MailCheck}
          tone="success"
          title="Check your e-mail"
          text="If this address has an account, a link to set a new password is on its way.">
          <Button label="Back to sign-in" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <FormCard model={reset} submitLabel="Send link">
          <Text tone="muted">
            We’ll e-mail you a link to set a new password.
          </Text>
          <Field
            name="email"
            label="E-mail"
            {...KEYBOARDS.email}
            onSubmitEditing={reset.submit}
          />
        </FormCard>
      )}
    </Screen>
  );
}
