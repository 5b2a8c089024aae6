import {freshQueueCount} from '@domain/place/queue';
import type {Place} from '@domain/place/types';
import {ValueRow} from '@/shared/ui/ValueRow';

export function QueueRow({place, now}: {place: Place; now: Date}) {
  const count = freshQueueCount(place, now);
  return place.hasCallingSystem ? (
    <ValueRow
      label="People in line"
      value={String(count ?? 'unavailable')}
      tone={count === undefined ? 'muted' : 'foreground'}
    />
  ) : null;
}
