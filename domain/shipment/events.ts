import {endOfDay} from '../time/calendar';
import type {Day} from '../time/types';
import type {Parcel} from './parcel';
import type {ParcelReport, ReportedEvent} from './types';

function withRow(
  parcel: Parcel,
  {time, code, description, placeName}: ReportedEvent,
  index: number,
): Parcel {
  const events = [...parcel.events];
  events.splice(index, 0, {
    serial: events.length + 1,
    time,
    code,
    description,
    placeName,
  });
  return {...parcel, events};
}

function withStatus(
  parcel: Parcel,
  {status, time, placeId, storageEndsAt}: ReportedEvent,
): Parcel {
  if (!status || parcel.released) {
    return parcel;
  }
  const stored = status === 'stored';
  const stillStored = stored && parcel.storedAtPlaceId === placeId;
  const keepsExtension =
    stillStored &&
    parcel.extended &&
    (parcel.storageEndsAt ?? '') > (storageEndsAt ?? '');
  return {
    ...parcel,
    status,
    statusAt: time,
    storedAtPlaceId: stored ? placeId : undefined,
    ...(!keepsExtension && {storageEndsAt: stored ? storageEndsAt : undefined}),
    deliveryNumber: stillStored ? parcel.deliveryNumber : undefined,
  };
}

/** Adds an event from the operator, which may be repeated, late or a mere notice. */
function withReportedEvent(parcel: Parcel, event: ReportedEvent) {
  if (
    parcel.events.some(
      ({time, code}) => time === event.time && code === event.code,
    )
  ) {
    return parcel;
  }
  const firstOlder = parcel.events.findIndex(({time}) => time <= event.time);
  const listed = withRow(
    parcel,
    event,
    firstOlder < 0 ? parcel.events.length : firstOlder,
  );
  return event.time >= (parcel.statusAt ?? '')
    ? withStatus(listed, event)
    : listed;
}

export const withReport = (parcel: Parcel, {events, ...facts}: ParcelReport) =>
  [...events]
    .sort((a, b) => Date.parse(a.time) - Date.parse(b.time))
    .reduce(withReportedEvent, {...parcel, ...facts});

/** Adds what the backend did itself, which outranks every event recorded before it. */
export const withOwnEvent = (parcel: Parcel, event: ReportedEvent) =>
  withStatus(withRow(parcel, event, 0), event);

/** Cancels a submitted parcel that was not handed over in time. */
export const withExpiry = (parcel: Parcel, today: Day) =>
  parcel.status === 'pending' && parcel.handOverBy && parcel.handOverBy < today
    ? withOwnEvent(parcel, {
        time: endOfDay(parcel.handOverBy),
        code: 'EXPIRED',
        description: 'Cancelled: not handed over in time',
        status: 'cancelled',
      })
    : parcel;
