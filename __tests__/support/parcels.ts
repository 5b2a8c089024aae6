import {unknownParcel} from '@domain/shipment/parcel';

export const TRACKING_NUMBER = 'RR123456785SK';
export const PHONE = '+421903123456';

export const LINKS = {
  recipient: {
    userId: 'recipient',
    direction: 'incoming',
    source: 'auto',
    provedContacts: [PHONE],
  },
  sender: {
    userId: 'sender',
    direction: 'outgoing',
    source: 'submitted',
    provedContacts: [],
  },
  follower: {
    userId: 'follower',
    direction: 'incoming',
    source: 'manual',
    provedContacts: [],
  },
} as any;

/** A parcel addressed to `PHONE`, stored at zilina-1 until 2027-01-10. */
export const buildParcel = (overrides = {}): any => ({
  ...unknownParcel(TRACKING_NUMBER),
  recipientPhone: PHONE,
  links: Object.values(LINKS),
  status: 'stored',
  statusAt: '2027-01-04T09:00:00.000Z',
  storedAtPlaceId: 'zilina-1',
  storageEndsAt: '2027-01-10',
  deliveryNumber: '00482719',
  ...overrides,
});
