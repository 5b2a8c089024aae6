import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {
  liveLinks,
  shipmentIdOf,
  trackingNumberIn,
} from '@domain/shipment/links';
import {unknownParcel, type Parcel} from '@domain/shipment/parcel';
import {isFinished} from '@domain/shipment/status';
import type {Instant} from '@domain/time/types';
import {collection, readByIds} from '../core/collection';
import {digest} from '../core/digest';
import {notFound} from '../core/refusal';
import type {UserContext} from '../core/services';

/** A parcel with the fields that it is queried by. */
export interface IndexedParcel extends Parcel {
  /** Who has it in their list. */
  listedBy: string[];
  /** The same, and who has deleted it. */
  linkedBy: string[];
  underWay: boolean;
  finishedAt?: Instant;
}

export const parcels = collection<IndexedParcel>('parcels');

export const indexed = (parcel: Parcel): IndexedParcel => ({
  ...parcel,
  listedBy: liveLinks(parcel).map(link => link.userId),
  linkedBy: parcel.links.map(link => link.userId),
  underWay: !isFinished(parcel.status),
  finishedAt: isFinished(parcel.status) ? parcel.statusAt : undefined,
});

const pickups = collection<{trackingNumber: string}>('pickups');

/** One document per live delivery number keeps the numbers at a place unique. */
export const pickupRef = (
  db: Firestore,
  {
    storedAtPlaceId,
    deliveryNumber,
  }: Pick<Parcel, 'storedAtPlaceId' | 'deliveryNumber'>,
) => pickups(db).doc(digest(storedAtPlaceId, deliveryNumber));

/** Reads parcels in one round trip. A number that nobody has reported gives an empty parcel. */
export async function readParcels(
  db: Firestore,
  trackingNumbers: string[],
  transaction?: Transaction,
) {
  const found = await readByIds(
    transaction ?? db,
    parcels(db),
    trackingNumbers,
  );
  return (trackingNumber: string): Parcel =>
    found.get(trackingNumber) ?? unknownParcel(trackingNumber);
}

export const readParcel = async (
  db: Firestore,
  trackingNumber: string,
  transaction?: Transaction,
) => (await readParcels(db, [trackingNumber], transaction))(trackingNumber);

/** The caller's own shipment. Anyone else's is as good as missing. */
export async function requireShipment(
  {db, uid}: UserContext,
  shipmentId: string,
  transaction?: Transaction,
) {
  const parcel = await readParcel(
    db,
    trackingNumberIn(shipmentId),
    transaction,
  );
  const link = liveLinks(parcel).find(
    candidate =>
      candidate.userId === uid &&
      shipmentIdOf(parcel.trackingNumber, candidate) === shipmentId,
  );
  if (!link) {
    throw notFound('shipmentNotFound', 'This shipment is not in your list.');
  }
  return {parcel, link};
}
