import {formatDay} from '../format';
import {liveLinks, shipmentIdOf} from '../shipment/links';
import type {Link, Parcel} from '../shipment/parcel';
import {statusLabel} from '../shipment/status';
import {addDays} from '../time/calendar';
import type {Day} from '../time/types';
import type {NotificationKind, PushMessage} from './types';

// Notifications show on a locked screen, so none holds the delivery number.
function message(
  parcel: Parcel,
  link: Link,
  {
    kind,
    occasion,
    title,
    text,
  }: {kind: NotificationKind; occasion: string; title: string; text: string},
): PushMessage {
  const shipmentId = shipmentIdOf(parcel.trackingNumber, link);
  return {
    key: `${kind}/${shipmentId}/${occasion}`,
    kind,
    userId: link.userId,
    shipmentId,
    title,
    body: `${link.nickname ?? parcel.trackingNumber}: ${text}`,
  };
}

const deadline = ({storageEndsAt}: Parcel) =>
  storageEndsAt ? `collect it by ${formatDay(storageEndsAt)}.` : '';

const incomingLinks = (parcel: Parcel) =>
  liveLinks(parcel).filter(link => link.direction === 'incoming');

/** What to tell whom when a parcel has moved from one state to another. */
export function statusMessages(before: Parcel, after: Parcel): PushMessage[] {
  if (
    before.status === after.status &&
    before.storedAtPlaceId === after.storedAtPlaceId
  ) {
    return [];
  }
  const occasion = String(after.events.length);
  const receivers = incomingLinks(after).map(link => link.userId);

  return liveLinks(after).flatMap(link => {
    const title = statusLabel({...link, status: after.status});
    const sent = link.direction === 'outgoing';
    if (sent && after.status === 'delivered') {
      return link.notifyOnDelivery
        ? message(after, link, {
            kind: 'delivery',
            occasion,
            title,
            text: 'the recipient has it.',
          })
        : [];
    }
    // A parcel sent to oneself is announced once.
    if (sent && receivers.includes(link.userId)) {
      return [];
    }
    const text = (!sent && deadline(after)) || 'open it for the details.';
    return message(after, link, {kind: 'statusChange', occasion, title, text});
  });
}

/** The storage end dates that get a reminder today. */
export const remindedEnds = (today: Day) => [
  addDays(today, 1),
  addDays(today, 2),
];

export const storageReminders = (parcel: Parcel, today: Day) =>
  incomingLinks(parcel).map(link =>
    message(parcel, link, {
      kind: 'storageEnd',
      occasion: today,
      title:
        parcel.storageEndsAt === addDays(today, 1)
          ? 'Storage ends tomorrow'
          : 'Storage ends in 2 days',
      text: deadline(parcel),
    }),
  );

export const nearbyMessage = (parcel: Parcel, link: Link, today: Day) =>
  message(parcel, link, {
    kind: 'nearby',
    occasion: today,
    title: 'Your shipment is nearby',
    text: deadline(parcel),
  });
