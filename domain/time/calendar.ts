import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type {Day, Instant, TimeOfDay} from './types';

dayjs.extend(utc);

export const TIME_ZONE = 'Europe/Bratislava';

// dayjs's timezone plugin is wrong on Hermes, so the zone comes from Intl.
const zoneFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

/** What calendars and clocks in Bratislava show at an instant. */
export function wallClock(at: Date | Instant): {day: Day; time: TimeOfDay} {
  const [day, month, year, hour, minute] = zoneFormat
    .format(new Date(at))
    .split(/\D+/);
  return {day: `${year}-${month}-${day}`, time: `${hour}:${minute}`};
}

export const dayOf = (at: Date | Instant): Day => wallClock(at).day;

export const formatDayAs = (day: Day, template: string) =>
  dayjs.utc(day).format(template);

export const addDays = (day: Day, count: number): Day =>
  dayjs.utc(day).add(count, 'day').format('YYYY-MM-DD');

export const daysBetween = (from: Day, to: Day) =>
  dayjs.utc(to).diff(dayjs.utc(from), 'day');

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (day: Day) => dayjs.utc(day).day() || 7;

export const isDay = (text: string) =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) && addDays(text, 0) === text;

/** The last instant of a Bratislava day. */
export function endOfDay(day: Day): Instant {
  const inWinter = `${day}T22:59:59.999Z`;
  return dayOf(inWinter) === day ? inWinter : `${day}T21:59:59.999Z`;
}
