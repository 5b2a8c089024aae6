import {postcodeField} from '@domain/address';
import {codeField} from '@domain/contact/schemas';
import {emailField, phoneField} from '@domain/input/contactFields';
import {ibanField} from '@domain/input/ibanField';
import {handoverCodeField} from '@domain/sending/handoverCode';

test.each(['01001', '010 01 ', '010\u00A001'])(
  'postcode %j keeps its leading zero',
  input => {
    expect(postcodeField.validateSync(input)).toBe('01001');
  },
);

test.each([
  '\u202A0903 123 456\u202C',
  '0903/123-456',
  '+421 903 123 456',
  '00421903123456',
  '+421 (0)903 123 456',
])('phone %j becomes E.164', input => {
  expect(phoneField.validateSync(input)).toBe('+421903123456');
});

test.each(['0903', 'call me'])(
  'phone %j is rejected with an example',
  input => {
    expect(() => phoneField.validateSync(input)).toThrow('0903 123 456');
  },
);

test.each([
  ' Jana@Example.SK ',
  'Jana <jana@example.sk>',
  'mailto:jana@example.sk',
])('e-mail %j is normalized', input => {
  expect(emailField.validateSync(input)).toBe('jana@example.sk');
});

test.each(['jana@example', 'jana@example.sk\nBcc: other@example.sk'])(
  'e-mail %j is rejected',
  input => {
    expect(() => emailField.validateSync(input)).toThrow('name@example.sk');
  },
);

test('an IBAN is accepted with spaces and in lower case', () => {
  expect(ibanField.validateSync('sk31 1200 0000 1987 4263 7541')).toBe(
    'SK3112000000198742637541',
  );
});

test('an IBAN with a wrong checksum is rejected', () => {
  expect(() => ibanField.validateSync('SK3112000000198742637542')).toThrow(
    'typo',
  );
});

test.each([
  '048213',
  '048 213',
  'Your Holub code is 048213. It is valid for 10 minutes.',
])('the verification code is read from %j', input => {
  expect(codeField.validateSync(input)).toBe('048213');
});

test('a handover code is accepted with its space and in lower case', () => {
  expect(handoverCodeField.validateSync('k7m4 xq29')).toBe('K7M4XQ29');
});
