import {
  emailSchema,
  registerSchema,
  signInSchema,
} from '@domain/account/schemas';
import {useActionForm} from '@/shared/form/useActionForm';

export const useSignIn = () =>
  useActionForm(
    signInSchema,
    {email: '', password: ''},
    (backend, credentials) => backend.signIn(credentials),
  );

export const useRegister = (email: string) =>
  useActionForm(registerSchema, {email, password: ''}, (backend, credentials) =>
    backend.register(credentials),
  );

export const useResetPassword = (email: string) =>
  useActionForm(emailSchema, {email}, (backend, values) =>
    backend.resetPassword(values.email),
  );
