import {useEffect, useMemo, useRef} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {Marker, type Region} from 'react-native-maps';
import type {Place} from '@domain/place/types';
import {PALETTES} from '@/components/ui/theme';
import type {PlaceMapProps} from '@/shared/services/types';

const PIN_COLORS = {office: PALETTES.light.brand, locker: PALETTES.light.amber};

function getCenterAndDelta(degrees: number[]) {
  const [min, max] = [Math.min(...degrees), Math.max(...degrees)];
  // Adds 30% padding, and a minimum delta for a single marker.
  return [(min + max) / 2, (max - min) * 1.3 + 0.01] as const;
}

function getBoundingRegion(places: Place[]): Region {
  const [latitude, latitudeDelta] = getCenterAndDelta(
    places.map(place => place.lat),
  );
  const [longitude, longitudeDelta] = getCenterAndDelta(
    places.map(place => place.lon),
  );
  return {latitude, latitudeDelta, longitude, longitudeDelta};
}

export function PlaceMap({places, onSelect}: PlaceMapProps) {
  const mapRef = useRef<MapView>(null);
  const {latitude, latitudeDelta, longitude, longitudeDelta} =
    getBoundingRegion(places);
  // Memoized by value: cached results are a new `places` array on every render.
  const region = useMemo(
    () => ({latitude, latitudeDelta, longitude, longitudeDelta}),
    [latitude, latitudeDelta, longitude, longitudeDelta],
  );
  useEffect(() => mapRef.current?.animateToRegion(region), [region]);

  return (
    <MapView
      ref={mapRef}
      style={styles.map}
      initialRegion={region}
      toolbarEnabled={false}
      moveOnMarkerPress={false}>
      {places.map(place => (
        <Marker
          key={place.id}
          accessibilityLabel={place.name}
          coordinate={{latitude: place.lat, longitude: place.lon}}
          pinColor={PIN_COLORS[place.type]}
          onPress={() => onSelect(place)}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({map: {flex: 1}});
