import {MIN_PASSWORD_LENGTH} from '@domain/account/schemas';
import {Text} from '@/components/ui/Text';
import {Field} from '@/shared/form/Field';
import {FormCard} from '@/shared/form/FormCard';
import {KEYBOARDS} from '@/shared/form/keyboards';
import {PasswordField} from '@/shared/form/PasswordField';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Screen} from '@/shared/ui/Screen';
import {useRegister} from '../model/useAuthForms';

export function RegisterScreen({route}: ScreenProps<'Register'>) {
  const register = useRegister(route.params.email);
  return (
    <Screen title="New account">
      <FormCard model={register} submitLabel="Create account">
        <Text tone="muted">
          One account is for both sending and collecting.
        </Text>
        <Field
          name="email"
          label="E-mail"
          nextField="password"
          {...KEYBOARDS.email}
        />
        <PasswordField
          autoComplete="new-password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          onSubmitEditing={register.submit}
        />
      </FormCard>
    </Screen>
  );
}
