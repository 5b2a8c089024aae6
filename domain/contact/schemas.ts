import {object} from 'yup';
import {emailField, phoneField} from '../input/contactFields';
import {choiceField, requiredId, stringField} from '../input/fields';
import {cleanText, compact} from '../input/text';
import {CODE_DIGITS} from './rules';
import {CONTACT_KINDS} from './types';

export const sendCodeSchema = object({
  kind: choiceField('The kind of contact', CONTACT_KINDS).required(
    'Choose a phone or an e-mail.',
  ),
  value: stringField('The contact')
    .required()
    .when('kind', ([kind]) =>
      kind === 'email'
        ? emailField.required('Enter your e-mail.')
        : phoneField.required('Enter your phone number.'),
    ),
});

/** The code, also when the whole message was pasted. */
export const readCode = (typed: string) =>
  compact(/\b\d{3}[ -]?\d{3}\b/.exec(cleanText(typed))?.[0] ?? typed);

export const codeField = stringField('The code', readCode)
  .required('Enter the code.')
  .matches(
    new RegExp(`^\\d{${CODE_DIGITS}}$`),
    `The code has ${CODE_DIGITS} digits.`,
  );

export const contactRefSchema = object({contactId: requiredId('The contact')});

export const confirmCodeSchema = contactRefSchema.shape({code: codeField});
