import 'leaflet/dist/leaflet.css';
import Leaflet from 'leaflet';
import {useEffect, useRef} from 'react';
import {feature} from 'topojson-client';
import atlasUrl from 'world-atlas/countries-50m.json?url';
import type {PlaceMapProps} from '@/shared/services/types';

const SLOVAKIA_ID = '703';

async function loadOutline() {
  const atlas = await (await fetch(atlasUrl)).json();
  return feature(
    atlas,
    atlas.objects.countries.geometries.find(
      ({id}: {id: string}) => id === SLOVAKIA_ID,
    ),
  );
}

/** Renders markers on the country outline, so no tile service is needed. */
export function PlaceMap({places, onSelect}: PlaceMapProps) {
  const container = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const map = Leaflet.map(container.current as HTMLElement, {
      attributionControl: false,
      zoomAnimation: false,
      zoomSnap: 0.1,
    });
    const country = Leaflet.geoJSON(undefined, {
      style: {className: 'country'},
      interactive: false,
    }).addTo(map);
    loadOutline().then(outline => country.addData(outline));
    const pins = places.map(place =>
      Leaflet.marker([place.lat, place.lon], {
        title: place.name,
        icon: Leaflet.divIcon({
          className: `pin ${place.type}`,
          iconSize: [28, 28],
        }),
      }).on('click', () => onSelect(place)),
    );
    map.fitBounds(Leaflet.featureGroup(pins).addTo(map).getBounds(), {
      padding: [32, 32],
      maxZoom: 12,
    });
    return () => {
      map.remove();
    };
  }, [places, onSelect]);

  return (
    <div ref={container} className="place-map" role="group" aria-label="Map" />
  );
}
