import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {stringField} from './fields';
import {cleanText} from './text';

const EMAIL_LIMIT = 254;
const EMAIL_MESSAGE = 'Enter an e-mail such as name@example.sk.';

function toE164(text: string) {
  const phone = parsePhoneNumberFromString(text, 'SK');
  return phone?.isValid() ? phone.number : undefined;
}

/** A phone number, as E.164. Without a country code it is Slovak. */
export const phoneField = stringField('The phone number', typed => {
  const text = cleanText(typed);
  return toE164(text) ?? text;
}).test({
  message: 'Enter a phone number such as 0903 123 456.',
  test: phone => phone === undefined || toE164(phone) === phone,
});

/** An e-mail in lower case, also when pasted as `Name <address>` or a mailto link. */
export const emailField = stringField('The e-mail', typed =>
  cleanText(typed)
    .replace(/^[^<>]*<([^<>]+)>$/, '$1')
    .replace(/^mailto:/i, '')
    .toLowerCase(),
)
  .max(EMAIL_LIMIT, `An e-mail can have at most ${EMAIL_LIMIT} characters.`)
  .email(EMAIL_MESSAGE)
  .matches(/\.[a-z][a-z0-9-]+$/, EMAIL_MESSAGE);

export const formatPhone = (e164: string) =>
  parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
