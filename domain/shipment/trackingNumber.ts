import {HOME_COUNTRY} from '../address';
import {stringField} from '../input/fields';
import {cleanText, compact} from '../input/text';
import type {CarrierScope} from './types';

const INTERNATIONAL = /^[A-Z]{2}\d{9}[A-Z]{2}$/;
const DOMESTIC = /^\d{10,20}$/;
// With spaces only capitals count, or "na 903 123 456 do" would be a number.
const WITHIN_TEXT =
  /(?<![A-Za-z])([A-Za-z]{2}\d{9}[A-Za-z]{2}|[A-Z]{2}( ?\d){9} ?[A-Z]{2})(?![A-Za-z\d])/g;
const S10_WEIGHTS = [8, 6, 4, 2, 3, 5, 9, 7];

const isTrackingNumber = (text: string) =>
  INTERNATIONAL.test(text) || DOMESTIC.test(text);

const numbersWithin = (text: string) => [
  ...new Set(text.match(WITHIN_TEXT)?.map(compact)),
];

/** The number that was typed, or the only one in a pasted link or message. */
function readTrackingNumber(typed: string) {
  const text = cleanText(typed);
  if (isTrackingNumber(compact(text))) {
    return compact(text);
  }
  const [only, another] = numbersWithin(text);
  return only && !another ? only : text;
}

export const trackingNumberField = stringField(
  'The tracking number',
  readTrackingNumber,
).test({
  message: ({value}) =>
    numbersWithin(value).length > 1
      ? 'This text holds several tracking numbers. Enter one at a time.'
      : 'A tracking number looks like RR123456785SK, or has 10 to 20 digits.',
  test: text => text === undefined || isTrackingNumber(text),
});

/** The UPU S10 check digit of an eight-digit serial number. */
function checkDigit(serial: string) {
  const sum = S10_WEIGHTS.reduce(
    (total, weight, index) => total + weight * Number(serial[index]),
    0,
  );
  const digit = 11 - (sum % 11);
  return digit === 11 ? 5 : digit % 10;
}

export const s10Number = (service: string, serial: string) =>
  `${service}${serial}${checkDigit(serial)}${HOME_COUNTRY}`;

export const hasWrongCheckDigit = (trackingNumber: string) =>
  INTERNATIONAL.test(trackingNumber) &&
  checkDigit(trackingNumber.slice(2, 10)) !== Number(trackingNumber[10]);

export const scopeOf = (trackingNumber: string): CarrierScope =>
  DOMESTIC.test(trackingNumber) || trackingNumber.endsWith(HOME_COUNTRY)
    ? 'domestic'
    : 'foreign';
