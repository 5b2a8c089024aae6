import type {Address} from '../address';
import type {Day, Instant} from '../time/types';

export const SHIPMENT_STATUSES = [
  'pending',
  'accepted',
  'inTransit',
  'stored',
  'outForDelivery',
  'delivered',
  'returned',
  'cancelled',
] as const;
export type ShipmentStatus = (typeof SHIPMENT_STATUSES)[number];

export const CARRIER_SCOPES = ['domestic', 'foreign'] as const;
export type CarrierScope = (typeof CARRIER_SCOPES)[number];

export const CHANGE_TYPES = [
  'redirect',
  'changeDate',
  'extendStorage',
] as const;
export type ChangeType = (typeof CHANGE_TYPES)[number];

export type Direction = 'incoming' | 'outgoing';
export type ShipmentSource = 'auto' | 'manual' | 'submitted';
export type ShipmentRole = 'recipient' | 'sender' | 'follower';
export type ShipmentAction =
  | 'redirectOffice'
  | 'redirectLocker'
  | 'redirectAddress'
  | 'changeDate'
  | 'extendStorage';

export interface TrackingEvent {
  id: string;
  shipmentId: string;
  time: Instant;
  code: string;
  description: string;
  placeName?: string;
}

/** A parcel as one user may see it. */
export interface Shipment {
  id: string;
  userId: string;
  trackingNumber: string;
  direction: Direction;
  source: ShipmentSource;
  role: ShipmentRole;
  nickname?: string;
  carrierScope: CarrierScope;
  status: ShipmentStatus;
  storedAtPlaceId?: string;
  storageEndsAt?: Day;
  /** Only for the recipient, and only while the item is stored. */
  deliveryNumber?: string;
  deliveryDate?: Day;
  /** Only for the recipient. */
  codAmountEur?: number;
  /** Only for the sender. */
  submissionId?: string;
  notifyOnDelivery: boolean;
  lastSyncedAt: Instant;
  allowedActions: ShipmentAction[];
  allowedDates: Day[];
  /** Newest first. */
  events: TrackingEvent[];
}

export interface ChangeTarget {
  type: ChangeType;
  targetPlaceId?: string;
  targetAddress?: Address;
  newDate?: Day;
}

export interface ChangeRequest extends ChangeTarget {
  id: string;
  shipmentId: string;
  state: 'requested' | 'accepted' | 'rejected';
  reason?: string;
  createdAt: Instant;
}

/** A scan or notice from the operator. `stored` needs the place and the end date. */
export interface ReportedEvent {
  time: Instant;
  code: string;
  description: string;
  placeName?: string;
  status?: ShipmentStatus;
  placeId?: string;
  storageEndsAt?: Day;
}

export interface ParcelFacts {
  trackingNumber: string;
  carrierScope?: CarrierScope;
  recipientName?: string;
  recipientPhone?: string;
  recipientEmail?: string;
  codAmountEur?: number;
}

export interface ParcelReport extends ParcelFacts {
  events: ReportedEvent[];
}

export interface PickupQuery {
  placeId: string;
  deliveryNumber?: string;
  trackingNumber?: string;
}

export type Pickup = Pick<
  ParcelFacts,
  'trackingNumber' | 'recipientName' | 'codAmountEur'
>;
