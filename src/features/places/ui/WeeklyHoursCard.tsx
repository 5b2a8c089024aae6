import {formatHours, usualHours} from '@domain/place/hours';
import type {Place} from '@domain/place/types';
import {Card} from '@/components/ui/Card';
import {ValueRow} from '@/shared/ui/ValueRow';

const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export function WeeklyHoursCard({place}: {place: Place}) {
  return (
    <Card title="Opening hours">
      {WEEKDAYS.map((weekday, index) => {
        const hours = usualHours(place, index + 1);
        return (
          <ValueRow
            key={weekday}
            label={weekday}
            value={formatHours(hours, '\n')}
            tone={hours.length > 0 ? 'foreground' : 'muted'}
          />
        );
      })}
    </Card>
  );
}
