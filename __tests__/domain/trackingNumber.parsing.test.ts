import {
  hasWrongCheckDigit,
  s10Number,
  scopeOf,
  trackingNumberField,
} from '@domain/shipment/trackingNumber';

test.each([
  'rr123456785sk',
  'rr\u00A0123 456\u200B785 sk',
  'https://tracking.example/?id=RR123456785SK&lang=sk',
  'Zásielka RR 123 456 785 SK je uložená na pošte.',
])('reads the number from %j', input => {
  expect(trackingNumberField.validateSync(input)).toBe('RR123456785SK');
});

test.each([10, 20])('accepts a domestic number of %i digits', length => {
  expect(trackingNumberField.isValidSync('0'.repeat(length))).toBe(true);
});

test.each(['1'.repeat(9), '1'.repeat(21), 'RR12345678SK'])(
  'rejects %s',
  input => {
    expect(() => trackingNumberField.validateSync(input)).toThrow(
      '10 to 20 digits',
    );
  },
);

test('rejects text that contains two numbers', () => {
  expect(() =>
    trackingNumberField.validateSync('RR123456785SK, RR318550921DE'),
  ).toThrow('several');
});

test.each([
  ['47312482', 'AA473124829SK'],
  ['00000000', 'AA000000005SK'],
  ['00060000', 'AA000600000SK'],
])('computes the S10 check digit of %s', (serial, expected) => {
  expect(s10Number('AA', serial)).toBe(expected);
});

test.each([
  ['RR123456785SK', false],
  ['RR123456784SK', true],
  ['1234567890', false],
])('hasWrongCheckDigit(%s) is %s', (input, expected) => {
  expect(hasWrongCheckDigit(input)).toBe(expected);
});

test.each([
  ['RR123456785SK', 'domestic'],
  ['1234567890', 'domestic'],
  ['RR123456785DE', 'foreign'],
])('%s is %s', (input, expected) => {
  expect(scopeOf(input)).toBe(expected);
});
