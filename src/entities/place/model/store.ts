import type {Place} from '@domain/place/types';
import type {Instant} from '@domain/time/types';
import {createCachedStore} from '@/shared/cache/cachedStore';

const MAX_CACHED_PLACES = 200;

interface CachedPlace extends Place {
  syncedAt: Instant;
}

/**
 * Most recently fetched first. `pinnedIds` are storage places, which are never
 * evicted.
 */
export const usePlaceStore = createCachedStore<{
  places: CachedPlace[];
  pinnedIds: string[];
}>('places', {
  places: [],
  pinnedIds: [],
});

export function cachePlaces(fetchedPlaces: Place[], syncedAt: Instant) {
  const ids = fetchedPlaces.map(place => place.id);
  usePlaceStore.setState(({places, pinnedIds}) => ({
    places: [
      ...fetchedPlaces.map(place => ({
        ...place,
        distanceMeters: undefined,
        syncedAt,
      })),
      ...places.filter(place => !ids.includes(place.id)),
    ].filter(
      (place, index) =>
        index < MAX_CACHED_PLACES || pinnedIds.includes(place.id),
    ),
  }));
}

export function cacheStoragePlaces(places: Place[], syncedAt: Instant) {
  usePlaceStore.setState({pinnedIds: places.map(place => place.id)});
  cachePlaces(places, syncedAt);
}

export const usePlace = (placeId?: string) =>
  usePlaceStore(({places}) => places.find(place => place.id === placeId));
