import type {Address} from './address';
import {dayOf, daysBetween, formatDayAs, wallClock} from './time/calendar';
import type {Day, Instant} from './time/types';

const euros = new Intl.NumberFormat('en-IE', {
  style: 'currency',
  currency: 'EUR',
});
const wholeNumbers = new Intl.NumberFormat('en-IE');

export const formatEur = (amount: number) => euros.format(amount);

export const formatCount = (count: number) => wholeNumbers.format(count);

export const formatGrams = (grams: number) => `${formatCount(grams)} g`;

/** `3 items`, `1 item`. */
export const plural = (count: number, one: string, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/** Codes and delivery numbers are read in groups of four. */
export const formatCode = (code: string) => code.replace(/(.{4})(?=.)/g, '$1 ');

export const formatPostcode = (postcode: string) =>
  postcode.replace(/^(\d{3})(\d{2})$/, '$1 $2');

/** An address as a form shows it. */
export const typedAddress = (address: Address): Address => ({
  ...address,
  postcode: formatPostcode(address.postcode),
});

/** A village with no streets numbers its houses under its own name. */
export const formatAddress = ({street, number, postcode, town}: Address) =>
  `${`${street || town} ${number}`.trim()}, ${formatPostcode(postcode)} ${town}`;

/** `Sun 10 Jan`. */
export const formatDay = (day: Day) => formatDayAs(day, 'ddd D MMM');

/** `Today 07:12`, `Yesterday 21:40`, `Mon 10:42`, `2 Jan 11:10`. */
export function formatMoment(at: Instant, now: Date) {
  const {day, time} = wallClock(at);
  return `${nameDay(day, dayOf(now))} ${time}`;
}

function nameDay(day: Day, today: Day) {
  const age = daysBetween(day, today);
  if (age === 0) {
    return 'Today';
  }
  if (age === 1) {
    return 'Yesterday';
  }
  if (age > 1 && age < 7) {
    return formatDayAs(day, 'ddd');
  }
  return formatDayAs(day, age < 300 ? 'D MMM' : 'D MMM YYYY');
}
