import {isValidIBAN} from 'ibantools';
import {stringField} from './fields';
import {compact} from './text';

export const ibanField = stringField('The IBAN', typed =>
  compact(typed).replace(/^IBAN:?/, ''),
).test({
  message: 'This IBAN is not valid. Check it for a typo.',
  test: iban => iban === undefined || isValidIBAN(iban),
});
