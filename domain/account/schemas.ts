import {object, string} from 'yup';
import {emailField} from '../input/contactFields';
import {textField} from '../input/fields';

export const MIN_PASSWORD_LENGTH = 8;

export const nameSchema = object({
  name: textField('The name').required('Enter your name.'),
});

export const emailSchema = object({
  email: emailField.required('Enter your e-mail.'),
});

export const passwordSchema = object({
  password: string().required('Enter your password.'),
});

export const signInSchema = emailSchema.concat(passwordSchema);

export const registerSchema = emailSchema.shape({
  password: string()
    .required('Choose a password.')
    .min(
      MIN_PASSWORD_LENGTH,
      `A password needs at least ${MIN_PASSWORD_LENGTH} characters.`,
    ),
});
