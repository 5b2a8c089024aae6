import type {Place} from '@domain/place/types';
import type {ReportedEvent} from '@domain/shipment/types';
import {addDays, dayOf} from '@domain/time/calendar';

export const SCAN_DESCRIPTIONS = {
  accepted: 'Accepted',
  inTransit: 'In transit',
  outForDelivery: 'Out for delivery',
  stored: 'Stored for pickup',
  delivered: 'Delivered',
  returned: 'Returned to the sender',
  cancelled: 'Cancelled by the sender',
};

export type ScanStatus = keyof typeof SCAN_DESCRIPTIONS;

/** Builds the operator event that sets `status` at `place`. */
export const createScanEvent = (
  status: ScanStatus,
  place: Pick<Place, 'id' | 'name'>,
  {time = new Date(), storageEndsAt = addDays(dayOf(new Date()), 7)} = {},
): ReportedEvent => ({
  time: time.toISOString(),
  code: status.toUpperCase(),
  description: SCAN_DESCRIPTIONS[status],
  placeName: place.name,
  status,
  ...(status === 'stored' && {placeId: place.id, storageEndsAt}),
});
