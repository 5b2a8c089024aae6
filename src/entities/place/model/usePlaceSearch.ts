import {useMemo, useState} from 'react';
import {useDebounce} from 'use-debounce';
import {indexPlaces, searchPlaces} from '@domain/place/search';
import type {PlaceQuery} from '@domain/place/types';
import {useSync} from '@/shared/api/useSync';
import {useNow} from '@/shared/lib/useNow';
import {cachePlaces, usePlaceStore} from './store';
import {useNearMe} from './useNearMe';

const DEBOUNCE_MS = 250;

/** Searches on the backend, or in the cached places when the request fails. */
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
  const fromCache =
    !sync.data &&
    sync.error &&
    sync.error.kind !== 'refused' &&
    cachedPlaces.length > 0;
  const index = useMemo(
    () => (fromCache ? indexPlaces(cachedPlaces) : undefined),
    [fromCache, cachedPlaces],
  );

  return {
    text,
    setText,
    nearMe,
    now,
    sync,
    syncedAt: cachedPlaces[0]?.syncedAt,
    places: index ? searchPlaces(index, request, now) : sync.data?.places,
  };
}

export type PlaceSearch = ReturnType<typeof usePlaceSearch>;
