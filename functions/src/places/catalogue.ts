import type {Firestore} from 'firebase-admin/firestore';
import {indexPlaces, type PlaceIndex} from '@domain/place/textMatching';
import {readAll} from '../core/collection';
import {catalogueRef, places} from './store';

let cached: {revision?: string; index: Promise<PlaceIndex>} | undefined;

/** Every place, ready to search. A warm instance reads one document to know that it is current. */
export async function readCatalogue(db: Firestore) {
  const revision = (await catalogueRef(db).get()).data()?.revision;
  if (!cached || cached.revision !== revision) {
    const index = readAll(places(db)).then(indexPlaces, error => {
      cached = undefined;
      throw error;
    });
    cached = {revision, index};
  }
  return cached.index;
}
