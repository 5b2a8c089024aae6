import {getDistanceMeters, positionIn} from '@domain/place/distance';
import {placeQuerySchema, placeRefSchema} from '@domain/place/schemas';
import {searchPlaces} from '@domain/place/search';
import {endpoint} from '../core/endpoint';
import {readCatalogue} from './catalogue';
import {queues, requirePlace} from './store';

export const getPlaces = endpoint(
  'getPlaces',
  placeQuerySchema,
  async (query, {db, now}) => ({
    places: searchPlaces(await readCatalogue(db), query, now),
  }),
  {memory: '1GiB'},
);

export const getPlace = endpoint(
  'getPlace',
  placeRefSchema,
  async ({placeId, ...position}, {db}) => {
    const [place, queue] = await Promise.all([
      requirePlace(db, placeId),
      queues(db).doc(placeId).get(),
    ]);
    const from = positionIn(position);
    return {
      place: {
        ...place,
        ...(place.hasCallingSystem && queue.data()),
        distanceMeters: from && getDistanceMeters(from, place),
      },
    };
  },
);
