import type {ReactNode} from 'react';
import type {Place, PlaceQuery} from '@domain/place/types';
import {SyncBanner} from '@/shared/ui/SyncBanner';
import {usePlaceSearch} from '../model/usePlaceSearch';
import {PlaceList} from './PlaceList';
import {PlaceSearchBar} from './PlaceSearchBar';

interface Props {
  filters: PlaceQuery;
  onSelect(place: Place): void;
  /** Rendered above the search field. */
  children: ReactNode;
}

export function PlacePicker({filters, onSelect, children}: Props) {
  const search = usePlaceSearch(filters);
  return (
    <>
      <SyncBanner sync={search.sync} syncedAt={search.syncedAt} />
      <PlaceList search={search} onSelect={onSelect}>
        {children}
        <PlaceSearchBar search={search} />
      </PlaceList>
    </>
  );
}
