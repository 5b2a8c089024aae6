import {dayOf} from '../time/calendar';
import {deliveryDates, recipientActions} from './changes';
import {withExpiry} from './events';
import {roleOf, shipmentIdOf} from './links';
import type {Link, Parcel} from './parcel';
import type {Shipment} from './types';

/** The one place that decides what a user sees of a parcel at a given time. */
export function shipmentViewer(now: Date) {
  const today = dayOf(now);
  const dates = deliveryDates(today);
  const lastSyncedAt = now.toISOString();

  return (stored: Parcel, link: Link): Shipment => {
    const parcel = withExpiry(stored, today);
    const id = shipmentIdOf(parcel.trackingNumber, link);
    const role = roleOf(parcel, link);
    const allowedActions =
      role === 'recipient' ? recipientActions(parcel, today) : [];
    return {
      id,
      userId: link.userId,
      trackingNumber: parcel.trackingNumber,
      direction: link.direction,
      source: link.source,
      role,
      nickname: link.nickname,
      submissionId: link.submissionId,
      notifyOnDelivery: link.notifyOnDelivery ?? false,
      carrierScope: parcel.carrierScope,
      status: parcel.status,
      storedAtPlaceId: parcel.storedAtPlaceId,
      storageEndsAt: parcel.storageEndsAt,
      deliveryDate: parcel.deliveryDate,
      ...(role === 'recipient' && {
        codAmountEur: parcel.codAmountEur,
        deliveryNumber:
          parcel.status === 'stored' ? parcel.deliveryNumber : undefined,
      }),
      lastSyncedAt,
      allowedActions,
      allowedDates: allowedActions.includes('changeDate') ? dates : [],
      events: parcel.events.map(({serial, ...event}) => ({
        id: String(serial),
        shipmentId: id,
        ...event,
      })),
    };
  };
}
