import {useCallback, useState} from 'react';
import {PLACE_TYPES, type Place} from '@domain/place/types';
import {usePlaceSearch} from '@/entities/place/model/usePlaceSearch';
import {useAppNavigation} from '@/shared/navigation/routes';

export function usePlaceFinder() {
  const navigation = useAppNavigation();
  const [filters, setFilters] = useState({
    office: false,
    locker: false,
    openNow: false,
  });

  return {
    filters,
    toggleFilter: (filter: keyof typeof filters) =>
      setFilters({...filters, [filter]: !filters[filter]}),
    search: usePlaceSearch({
      types: PLACE_TYPES.filter(type => filters[type]),
      openNow: filters.openNow,
    }),
    openPlace: useCallback(
      ({id, distanceMeters}: Place) =>
        navigation.navigate('Place', {placeId: id, distanceMeters}),
      [navigation],
    ),
  };
}
