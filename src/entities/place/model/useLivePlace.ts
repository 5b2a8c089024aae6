import {MINUTE_MS} from '@domain/time/durations';
import {useSync} from '@/shared/api/useSync';
import {cachePlaces, usePlace} from './store';

/** Returns the cached place and polls its queue while the screen has focus. */
export function useLivePlace(placeId: string) {
  const place = usePlace(placeId);
  const sync = useSync({
    queryKey: ['places', 'detail', placeId],
    fetchData: backend => backend.call('getPlace', {placeId}),
    storeData: (data, syncedAt) => cachePlaces([data.place], syncedAt),
    intervalMs: place?.hasCallingSystem ? MINUTE_MS : undefined,
  });
  // Only `getPlace` returns the queue fields; other calls overwrite the cached
  // place.
  return {place: place && {...sync.data?.place, ...place}, sync};
}
