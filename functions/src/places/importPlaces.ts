import {randomUUID} from 'node:crypto';
import type {Firestore} from 'firebase-admin/firestore';
import {importPlacesSchema} from '@domain/place/schemas';
import type {PlaceUpdate} from '@domain/place/types';
import {chunksOf} from '../core/chunks';
import {readByIds} from '../core/collection';
import {digest} from '../core/digest';
import {endpoint} from '../core/endpoint';
import {invalid} from '../core/refusal';
import {catalogueRef, places} from './store';

const PLACES_PER_WRITE = 250;
const NEEDED_WHEN_NEW = ['type', 'name', 'lat', 'lon', 'address'] as const;
const NEW_PLACE_DEFAULTS = {
  weeklyHours: [],
  temporaryChanges: [],
  services: [],
  hasCallingSystem: false,
};

function newPlace(update: PlaceUpdate): PlaceUpdate {
  const missing = NEEDED_WHEN_NEW.filter(field => update[field] === undefined);
  if (missing.length > 0) {
    throw invalid(
      'incompletePlace',
      `The new place ${update.id} needs: ${missing.join(', ')}.`,
      {field: 'places'},
    );
  }
  return {...NEW_PLACE_DEFAULTS, ...update};
}

/** Merges updates by id, and returns how many places differ afterwards. A refusal writes nothing. */
export async function mergePlaces(db: Firestore, updates: PlaceUpdate[]) {
  const byId = new Map<string, PlaceUpdate>();
  for (const update of updates) {
    byId.set(update.id, {...byId.get(update.id), ...update});
  }
  const known = await readByIds(db, places(db), [...byId.keys()]);
  const changes = [...byId.values()].flatMap(update => {
    const place = known.get(update.id);
    if (!place) {
      return newPlace(update);
    }
    return digest({...place, ...update}) === digest(place) ? [] : update;
  });

  for (const chunk of chunksOf(changes, PLACES_PER_WRITE)) {
    const batch = db.batch().set(catalogueRef(db), {revision: randomUUID()});
    for (const change of chunk) {
      batch.set(places(db).doc(change.id), change, {merge: true});
    }
    await batch.commit();
  }
  return changes.length;
}

export const importPlaces = endpoint(
  'importPlaces',
  importPlacesSchema,
  async (input, {db}) => {
    await mergePlaces(db, input.places);
    return {imported: input.places.length};
  },
  {memory: '1GiB', timeoutSeconds: 300},
);
