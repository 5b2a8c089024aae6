import {s10Number} from '@domain/shipment/trackingNumber';
import type {ParcelReport} from '@domain/shipment/types';
import {addDays, dayOf} from '@domain/time/calendar';
import {HOUR_MS} from '@domain/time/durations';
import {createScanEvent, type ScanStatus} from '../client/scans';
import {LOGINS} from './logins';

const ORIGIN = {id: 'kosice-1', name: 'Košice 1'};
const SORTING_CENTRE = {id: 'sorting', name: 'Sorting centre'};
const DESTINATION = {id: 'zilina-1', name: 'Žilina 1'};
const SCAN_PLACES: Partial<Record<ScanStatus, typeof DESTINATION>> = {
  accepted: ORIGIN,
  cancelled: ORIGIN,
  inTransit: SORTING_CENTRE,
};

const TRANSIT_STATUSES: ScanStatus[] = ['accepted', 'inTransit'];

interface Sample extends Partial<ParcelReport> {
  nickname: string;
  statuses: ScanStatus[];
  hoursAgo: number;
  daysLeft?: number;
}

const SAMPLES: Sample[] = [
  {
    nickname: 'Winter boots',
    statuses: [...TRANSIT_STATUSES, 'stored'],
    hoursAgo: 76,
    daysLeft: 3,
    codAmountEur: 34.9,
  },
  {
    nickname: 'Letter from the bank',
    statuses: [...TRANSIT_STATUSES, 'stored'],
    hoursAgo: 29,
    daysLeft: 6,
    recipientPhone: undefined,
  },
  {
    nickname: 'Books',
    statuses: [...TRANSIT_STATUSES, 'outForDelivery'],
    hoursAgo: 1.4,
  },
  {
    nickname: 'Phone case',
    statuses: ['inTransit'],
    hoursAgo: 15.2,
    trackingNumber: 'RR318550921DE',
  },
  {nickname: 'Garden seeds', statuses: ['accepted'], hoursAgo: 20.7},
  {nickname: 'Birthday present', statuses: [], hoursAgo: 0},
  {
    nickname: 'Coffee',
    statuses: [...TRANSIT_STATUSES, 'outForDelivery', 'delivered'],
    hoursAgo: 122.5,
  },
  {
    nickname: 'Lamp',
    statuses: [...TRANSIT_STATUSES, 'stored', 'returned'],
    hoursAgo: 270.1,
  },
  {nickname: 'Headphones', statuses: ['cancelled'], hoursAgo: 340.8},
];

/** Returns at least one parcel per status, with times relative to `now`. */
export const createSampleParcels = (now: Date) =>
  SAMPLES.map(
    ({nickname, statuses, hoursAgo, daysLeft = 0, ...overrides}, index) => ({
      nickname,
      report: {
        trackingNumber: s10Number('BA', String(40211873 + index * 1370113)),
        recipientName: 'Mária Kováčová',
        recipientPhone: LOGINS.recipient.phone,
        ...overrides,
        events: statuses.map((status, step) =>
          createScanEvent(status, SCAN_PLACES[status] ?? DESTINATION, {
            time: new Date(
              now.getTime() -
                (hoursAgo + (statuses.length - 1 - step) * 13.3) * HOUR_MS,
            ),
            storageEndsAt: addDays(dayOf(now), daysLeft),
          }),
        ),
      },
    }),
  );
