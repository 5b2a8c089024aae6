import {addDays, weekdayOf} from './calendar';
import type {Day} from './types';

// Slovakia's days of rest that have a fixed date.
const FIXED_HOLIDAYS = [
  '01-01',
  '01-06',
  '05-01',
  '05-08',
  '07-05',
  '08-29',
  '09-15',
  '11-01',
  '12-24',
  '12-25',
  '12-26',
];

/** The first Sunday after the paschal full moon. Holds from 1900 to 2199. */
function easterSunday(year: number) {
  const daysToFullMoon = (19 * (year % 19) + 24) % 30;
  const fullMoon = addDays(
    `${year}-03-21`,
    daysToFullMoon > 27 ? daysToFullMoon - 1 : daysToFullMoon,
  );
  return addDays(fullMoon, 7 - (weekdayOf(fullMoon) % 7));
}

function isWorkingDay(day: Day) {
  const easter = easterSunday(Number(day.slice(0, 4)));
  return (
    weekdayOf(day) <= 5 &&
    !FIXED_HOLIDAYS.includes(day.slice(5)) &&
    day !== addDays(easter, -2) &&
    day !== addDays(easter, 1)
  );
}

export function nextWorkingDays(after: Day, count: number) {
  const days: Day[] = [];
  for (
    let day = addDays(after, 1);
    days.length < count;
    day = addDays(day, 1)
  ) {
    if (isWorkingDay(day)) {
      days.push(day);
    }
  }
  return days;
}
