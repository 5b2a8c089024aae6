import {plural} from '../format';
import {daysBetween} from '../time/calendar';
import type {Day} from '../time/types';
import type {Shipment, ShipmentStatus} from './types';

export const isFinished = (status: ShipmentStatus) =>
  status === 'delivered' || status === 'returned' || status === 'cancelled';

const LABELS: Record<ShipmentStatus, string> = {
  pending: 'Pending',
  accepted: 'Accepted',
  inTransit: 'In transit',
  stored: 'Ready for pickup',
  outForDelivery: 'Out for delivery',
  delivered: 'Delivered',
  returned: 'Returned',
  cancelled: 'Cancelled',
};

const SENDER_LABELS = {
  ...LABELS,
  pending: 'Waiting for handover',
  stored: 'Waiting for the recipient',
};

export const statusLabel = ({
  status,
  direction,
}: Pick<Shipment, 'status' | 'direction'>) =>
  (direction === 'outgoing' ? SENDER_LABELS : LABELS)[status];

export const awaitsPickup = ({
  status,
  direction,
}: Pick<Shipment, 'status' | 'direction'>) =>
  status === 'stored' && direction === 'incoming';

/** The end date is the last day on which the item can be collected. */
export function storageCountdown(storageEndsAt: Day, today: Day) {
  const days = daysBetween(today, storageEndsAt);
  if (days < 0) {
    return 'Storage has ended';
  }
  return days === 0 ? 'Last day today' : `${plural(days, 'day')} left`;
}
