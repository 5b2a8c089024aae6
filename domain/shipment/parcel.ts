import type {Day, Instant} from '../time/types';
import {scopeOf} from './trackingNumber';
import type {
  CarrierScope,
  Direction,
  ParcelFacts,
  ReportedEvent,
  ShipmentSource,
  ShipmentStatus,
} from './types';

export interface ParcelEvent extends Pick<
  ReportedEvent,
  'time' | 'code' | 'description' | 'placeName'
> {
  /** Its place in the order of arrival, from 1. */
  serial: number;
}

/** Puts a parcel in one tab of one user. */
export interface Link {
  userId: string;
  direction: Direction;
  source: ShipmentSource;
  /** The parcel's contacts that this user has proved to be theirs. */
  provedContacts: string[];
  nickname?: string;
  notifyOnDelivery?: boolean;
  submissionId?: string;
  /** A deleted link is kept, so that the parcel isn't linked again by itself. */
  deleted?: boolean;
}

/** All that is known of a parcel. Users get only what `shipmentViewer` makes of it. */
export interface Parcel extends ParcelFacts {
  carrierScope: CarrierScope;
  /** Newest first. */
  events: ParcelEvent[];
  links: Link[];
  status: ShipmentStatus;
  /** The time of the event that set the status. */
  statusAt?: Instant;
  storedAtPlaceId?: string;
  storageEndsAt?: Day;
  deliveryNumber?: string;
  deliveryDate?: Day;
  /** For a parcel submitted in the app: the last day to hand it over. */
  handOverBy?: Day;
  extended?: boolean;
  released?: boolean;
}

export const unknownParcel = (trackingNumber: string): Parcel => ({
  trackingNumber,
  carrierScope: scopeOf(trackingNumber),
  events: [],
  links: [],
  status: 'pending',
});

export const contactsOf = ({
  recipientPhone,
  recipientEmail,
}: Partial<ParcelFacts>) =>
  [recipientPhone, recipientEmail].filter(contact => contact !== undefined);
