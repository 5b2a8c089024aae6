import {openingState} from '@domain/place/hours';
import {buildPlace} from '../support/places';

// 2027-01-07 is a Thursday. Bratislava is UTC+1 in January and UTC+2 in July.
const OFFICE_WITH_BREAK = buildPlace({
  weeklyHours: [
    {weekday: 4, open: '08:00', close: '12:00'},
    {weekday: 4, open: '13:00', close: '17:00'},
    {weekday: 1, open: '09:00', close: '12:00'},
  ],
});

const getOpeningText = (place, instant: string) =>
  openingState(place, new Date(instant)).text;

test.each([
  ['2027-01-07T06:59:00Z', 'Closed · opens 08:00'],
  ['2027-01-07T07:00:00Z', 'Open until 12:00'],
  ['2027-01-07T11:00:00Z', 'Closed · opens 13:00'],
  ['2027-01-07T11:30:00Z', 'Closed · opens 13:00'],
  ['2027-01-07T16:00:00Z', 'Closed · opens Mon 09:00'],
  ['2027-01-10T12:00:00Z', 'Closed · opens tomorrow 09:00'],
  ['2027-07-08T06:00:00Z', 'Open until 12:00'],
])('at %s the office is "%s"', (instant, expected) => {
  expect(getOpeningText(OFFICE_WITH_BREAK, instant)).toBe(expected);
});

test('a place that closes at 24:00 is open at 23:59', () => {
  const locker = buildPlace({
    weeklyHours: [{weekday: 4, open: '00:00', close: '24:00'}],
  });
  expect(getOpeningText(locker, '2027-01-07T22:59:00Z')).toBe('Open 24 hours');
});

test('a temporary change without times closes the place for that day', () => {
  const place = buildPlace({
    temporaryChanges: [{date: '2027-01-07', note: ''}],
  });
  expect(getOpeningText(place, '2027-01-07T09:00:00Z')).toBe(
    'Closed · opens tomorrow 08:00',
  );
});

test('a temporary change with times replaces the weekly hours', () => {
  const place = buildPlace({
    temporaryChanges: [
      {date: '2027-01-07', open: '09:00', close: '11:00', note: ''},
    ],
  });
  expect(getOpeningText(place, '2027-01-07T09:00:00Z')).toBe(
    'Open until 11:00',
  );
});
