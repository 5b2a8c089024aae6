import {formatDay} from '../format';
import type {Place} from '../place/types';
import {addDays, dayOf} from '../time/calendar';
import type {Day} from '../time/types';
import {nextWorkingDays} from '../time/workingDays';
import {withOwnEvent} from './events';
import type {Parcel} from './parcel';
import type {
  ChangeTarget,
  ReportedEvent,
  ShipmentAction,
  ShipmentRole,
} from './types';

export const REDIRECTS = [
  'redirectOffice',
  'redirectLocker',
  'redirectAddress',
] as const;

export const extendedEnd = (storageEndsAt: Day) => addDays(storageEndsAt, 7);

export const deliveryDates = (today: Day) => nextWorkingDays(today, 5);

/** What the parcel's recipient may do with it today. */
export function recipientActions(
  {status, extended, storageEndsAt = ''}: Parcel,
  today: Day,
): ShipmentAction[] {
  if (status === 'accepted' || status === 'inTransit') {
    return [...REDIRECTS, 'changeDate'];
  }
  if (status === 'stored') {
    return !extended && storageEndsAt >= today
      ? [...REDIRECTS, 'extendStorage']
      : [...REDIRECTS];
  }
  return [];
}

type Verdict =
  | {reason: string}
  | {event: Omit<ReportedEvent, 'time'>; fields?: Partial<Parcel>};

function judgeExtension(parcel: Parcel, today: Day): Verdict {
  if (parcel.extended) {
    return {reason: 'Storage can be extended only once.'};
  }
  if (
    !parcel.storageEndsAt ||
    !recipientActions(parcel, today).includes('extendStorage')
  ) {
    return {
      reason:
        'Storage can be extended only while the shipment is stored, up to its last day.',
    };
  }
  const storageEndsAt = extendedEnd(parcel.storageEndsAt);
  return {
    event: {
      code: 'STORAGE_EXTENDED',
      description: `Storage extended to ${formatDay(storageEndsAt)}`,
    },
    fields: {storageEndsAt, extended: true},
  };
}

function judgeDate(parcel: Parcel, today: Day, newDate?: Day): Verdict {
  if (!recipientActions(parcel, today).includes('changeDate')) {
    return {
      reason:
        'The delivery date can be changed only while the shipment is on its way.',
    };
  }
  if (!newDate || !deliveryDates(today).includes(newDate)) {
    return {reason: 'Choose one of the next five working days.'};
  }
  return {
    event: {
      code: 'DATE_CHANGED',
      description: `Delivery moved to ${formatDay(newDate)}`,
    },
    fields: {deliveryDate: newDate},
  };
}

function judgeRedirect(parcel: Parcel, today: Day, place?: Place): Verdict {
  if (!recipientActions(parcel, today).includes('redirectAddress')) {
    return {
      reason:
        'A shipment can be redirected only while it is on its way or stored.',
    };
  }
  if (place && place.id === parcel.storedAtPlaceId) {
    return {reason: 'The shipment is already stored there.'};
  }
  return {
    event: {
      code: 'REDIRECTED',
      // Followers read the timeline too, so it never holds an address.
      description: `Redirected to ${place?.name ?? 'another address'}`,
      status: parcel.status === 'stored' ? 'inTransit' : parcel.status,
    },
  };
}

/** The changed parcel, or the reason why it stays as it is. */
export function applyChange(
  parcel: Parcel,
  role: ShipmentRole,
  {type, newDate, place}: ChangeTarget & {place?: Place},
  now: Date,
): {changed: Parcel} | {reason: string} {
  if (role !== 'recipient') {
    return {reason: 'Only the verified recipient can change this shipment.'};
  }
  const today = dayOf(now);
  const verdict = {
    extendStorage: () => judgeExtension(parcel, today),
    changeDate: () => judgeDate(parcel, today, newDate),
    redirect: () => judgeRedirect(parcel, today, place),
  }[type]();
  return 'reason' in verdict
    ? verdict
    : {
        changed: withOwnEvent(
          {...parcel, ...verdict.fields},
          {...verdict.event, time: now.toISOString()},
        ),
      };
}
