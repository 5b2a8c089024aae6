import {getDistanceMeters, positionIn} from './distance';
import {isOpenAt} from './hours';
import {matchPlaces, type PlaceIndex} from './textMatching';
import type {Place, PlaceQuery} from './types';

const DEFAULT_LIMIT = 50;

/** Returns up to `request.limit` places, by match score and then by distance. */
export function searchPlaces(
  index: PlaceIndex,
  request: PlaceQuery,
  now: Date,
): Place[] {
  const {
    query = '',
    types = [],
    openNow,
    hasCallingSystem,
    limit = DEFAULT_LIMIT,
  } = request;
  const origin = positionIn(request);
  const candidates = matchPlaces(index, query)
    .filter(({place}) => types.length === 0 || types.includes(place.type))
    .filter(({place}) => !hasCallingSystem || place.hasCallingSystem)
    .map(({place, score}) => ({
      place,
      score,
      meters: origin ? getDistanceMeters(origin, place) : 0,
    }))
    .sort((a, b) => b.score - a.score || a.meters - b.meters);

  // Opening hours are the slowest filter, so it runs only until `limit` is reached.
  const isOpen = isOpenAt(now);
  const places: Place[] = [];
  for (const {place, meters} of candidates) {
    if (places.length === limit) {
      break;
    }
    if (!openNow || isOpen(place)) {
      places.push({...place, distanceMeters: origin && meters});
    }
  }
  return places;
}
