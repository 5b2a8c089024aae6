import {
  changesOn,
  formatHours,
  hoursOn,
  openingState,
} from '@domain/place/hours';
import type {Place} from '@domain/place/types';
import {dayOf} from '@domain/time/calendar';
import {Notice} from '@/shared/ui/Notice';
import {ValueRow} from '@/shared/ui/ValueRow';

/** Shows the opening state, today's intervals and today's temporary change. */
export function TodayRows({place, now}: {place: Place; now: Date}) {
  const today = dayOf(now);
  const {open, text} = openingState(place, now);
  const hours = hoursOn(place, today);
  const [change] = changesOn(place, today);
  return (
    <>
      <ValueRow
        label="Today"
        value={text}
        tone={open ? 'success' : 'foreground'}
      />
      {hours.length > 1 && (
        <ValueRow label="Hours" value={formatHours(hours, '\n')} />
      )}
      {change && (
        <Notice
          tone="warning"
          text={`Today only: ${formatHours(hours).toLowerCase()}. ${change.note}`.trim()}
        />
      )}
    </>
  );
}
