import {useMemo, useState} from 'react';
import {useDebounce} from 'use-debounce';
import {searchPlaces} from '@domain/place/search';
import {indexPlaces} from '@domain/place/textMatching';
import type {PlaceQuery} from '@domain/place/types';
import {useSync} from '@/shared/api/useSync';
import {useNow} from '@/shared/lib/useNow';
import {cachePlaces, usePlaceStore} from './store';
import {useNearMe} from './useNearMe';

const DEBOUNCE_MS = 250;

/** Searches on the backend, and in the cached places until it has responded. */
export function usePlaceSearch(filters: PlaceQuery) {
  const now = useNow();
  const nearMe = useNearMe();
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), DEBOUNCE_MS);
  const request = {...filters, ...nearMe.position, query};
  const sync = useSync({
    queryKey: ['places', 'search', request],
    fetchData: backend => backend.call('getPlaces', request),
    storeData: (data, syncedAt) => cachePlaces(data.places, syncedAt),
  });

  const cachedPlaces = usePlaceStore(store => store.places);
  // The cache is partial, so it could show the wrong nearest place while loading.
  const shouldSearchCache =
    !sync.data &&
    (sync.error ? sync.error.kind !== 'refused' : !nearMe.position);
  const cacheIndex = useMemo(
    () => indexPlaces(shouldSearchCache ? cachedPlaces : []),
    [shouldSearchCache, cachedPlaces],
  );
  const cachedMatches = searchPlaces(cacheIndex, request, now);

  return {
    text,
    setText,
    nearMe,
    now,
    sync,
    syncedAt: cachedPlaces[0]?.syncedAt,
    places:
      sync.data?.places ??
      (cachedMatches.length > 0 ? cachedMatches : undefined),
  };
}

export type PlaceSearch = ReturnType<typeof usePlaceSearch>;
