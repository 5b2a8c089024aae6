import {formatMoment} from '@domain/format';
import {storageCountdown} from '@domain/shipment/status';
import {dayOf, endOfDay} from '@domain/time/calendar';
import {nextWorkingDays} from '@domain/time/workingDays';

test.each([
  ['2027-01-07T22:59:59Z', '2027-01-07'],
  ['2027-01-07T23:00:00Z', '2027-01-08'],
  ['2027-07-07T22:00:00Z', '2027-07-08'],
])('%s is on the Bratislava day %s', (instant, expectedDay) => {
  expect(dayOf(instant)).toBe(expectedDay);
});

test.each([
  ['2027-03-27', '2027-03-27T22:59:59.999Z'],
  ['2027-03-28', '2027-03-28T21:59:59.999Z'],
])('%s ends at %s', (day, expectedInstant) => {
  expect(endOfDay(day)).toBe(expectedInstant);
});

test.each([
  ['a weekend', '2027-01-08', '2027-01-11'],
  ['a fixed holiday', '2027-01-05', '2027-01-07'],
  ['Easter 2027', '2027-03-25', '2027-03-30'],
  ['Easter 2028', '2028-04-13', '2028-04-18'],
])('the next working day skips %s', (_name, day, expectedDay) => {
  expect(nextWorkingDays(day, 1)).toEqual([expectedDay]);
});

test.each([
  ['2027-01-10', '3 days left'],
  ['2027-01-08', '1 day left'],
  ['2027-01-07', 'Last day today'],
  ['2027-01-06', 'Storage has ended'],
])('storage ending %s reads "%s"', (endDate, expected) => {
  expect(storageCountdown(endDate, '2027-01-07')).toBe(expected);
});

test.each([
  ['2027-01-07T06:12:00Z', 'Today 07:12'],
  ['2027-01-06T20:40:00Z', 'Yesterday 21:40'],
  ['2027-01-04T09:42:00Z', 'Mon 10:42'],
  ['2026-12-28T10:10:00Z', '28 Dec 11:10'],
])('%s is formatted as "%s"', (instant, expected) => {
  expect(formatMoment(instant, new Date('2027-01-07T09:00:00Z'))).toBe(
    expected,
  );
});
