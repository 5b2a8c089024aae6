import {compareText} from '../compare';
import {addDays, formatDayAs, wallClock, weekdayOf} from '../time/calendar';
import type {Day, TimeOfDay} from '../time/types';
import type {Place} from './types';

const LOOK_AHEAD_DAYS = 14;

interface Interval {
  open: TimeOfDay;
  close: TimeOfDay;
}

export const usualHours = (place: Place, weekday: number): Interval[] =>
  place.weeklyHours
    .filter(hours => hours.weekday === weekday)
    .sort((a, b) => compareText(a.open, b.open));

export const changesOn = (place: Place, day: Day) =>
  place.temporaryChanges.filter(change => change.date === day);

/** A day's open intervals. Temporary changes replace the usual ones. */
export function hoursOn(
  place: Place,
  day: Day,
  weekday = weekdayOf(day),
): Interval[] {
  const changes = changesOn(place, day);
  return changes.length === 0
    ? usualHours(place, weekday)
    : changes
        .flatMap(({open, close}) => (open && close ? [{open, close}] : []))
        .sort((a, b) => compareText(a.open, b.open));
}

const holds =
  (time: TimeOfDay) =>
  ({open, close}: Interval) =>
    open <= time && time < close;

const isAllDay = ({open, close}: Interval) =>
  open === '00:00' && close === '24:00';

/** A test for many places at one instant. */
export function isOpenAt(now: Date) {
  const {day, time} = wallClock(now);
  const weekday = weekdayOf(day);
  return (place: Place) => hoursOn(place, day, weekday).some(holds(time));
}

export const formatHours = (intervals: Interval[], separator = ', ') =>
  intervals
    .map(hours =>
      isAllDay(hours) ? 'Open 24 hours' : `${hours.open}–${hours.close}`,
    )
    .join(separator) || 'Closed';

function nextOpening(place: Place, today: Day, time: TimeOfDay) {
  const laterToday = hoursOn(place, today).find(({open}) => open > time);
  if (laterToday) {
    return laterToday.open;
  }
  for (let ahead = 1; ahead <= LOOK_AHEAD_DAYS; ahead++) {
    const day = addDays(today, ahead);
    const [first] = hoursOn(place, day);
    if (first) {
      const name =
        ahead === 1
          ? 'tomorrow'
          : formatDayAs(day, ahead < 7 ? 'ddd' : 'D MMM');
      return `${name} ${first.open}`;
    }
  }
  return undefined;
}

/** `Open until 18:00`, or `Closed · opens 13:00`. */
export function openingState(place: Place, now: Date) {
  const {day, time} = wallClock(now);
  const current = hoursOn(place, day).find(holds(time));
  if (current) {
    return {
      open: true,
      text: isAllDay(current)
        ? formatHours([current])
        : `Open until ${current.close}`,
    };
  }
  const next = nextOpening(place, day, time);
  return {open: false, text: next ? `Closed · opens ${next}` : 'Closed'};
}
