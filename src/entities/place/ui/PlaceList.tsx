import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Place} from '@domain/place/types';
import {EmptyState} from '@/shared/ui/EmptyState';
import {SyncedList} from '@/shared/ui/SyncedList';
import type {PlaceSearch} from '../model/usePlaceSearch';
import {PlaceCard} from './PlaceCard';

interface Props {
  search: PlaceSearch;
  onSelect(place: Place): void;
  /** Rendered as the list header. */
  children?: ReactNode;
}

export function PlaceList({
  search: {places, sync, now},
  onSelect,
  children,
}: Props) {
  return (
    <SyncedList
      data={places}
      sync={sync}
      loaded={places !== undefined}
      renderItem={({item}) => (
        <PlaceCard place={item} now={now} onSelect={onSelect} />
      )}
      ListHeaderComponent={
        children ? <View className="mb-3 gap-3">{children}</View> : null
      }
      emptyState={
        <EmptyState
          icon={SearchX}
          tone="muted"
          title="No places found"
          text="Try the town’s name or its postcode, or turn a filter off."
        />
      }
    />
  );
}
