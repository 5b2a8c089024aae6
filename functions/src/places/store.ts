import type {Firestore} from 'firebase-admin/firestore';
import type {Place} from '@domain/place/types';
import {collection} from '../core/collection';
import {notFound} from '../core/refusal';

export const places = collection<Place>('places');

/** Apart from the places, since a count changes all day and the catalogue doesn't. */
export const queues =
  collection<Pick<Place, 'queueCount' | 'queueUpdatedAt'>>('queues');

/** Its `revision` changes with every write to the places. */
export const catalogueRef = (db: Firestore) =>
  collection<{revision: string}>('catalogues')(db).doc('places');

export const readPlace = async (db: Firestore, placeId: string) =>
  (await places(db).doc(placeId).get()).data();

export async function requirePlace(db: Firestore, placeId: string) {
  const place = await readPlace(db, placeId);
  if (!place) {
    throw notFound(
      'placeNotFound',
      'This post office or locker was not found.',
    );
  }
  return place;
}
