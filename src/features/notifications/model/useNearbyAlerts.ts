import {useEffect, useEffectEvent, useRef} from 'react';
import {isNearby} from '@domain/place/distance';
import type {Position} from '@domain/place/types';
import {awaitsPickup} from '@domain/shipment/status';
import {dayOf} from '@domain/time/calendar';
import {usePlaceStore} from '@/entities/place/model/store';
import {useProfileStore} from '@/entities/profile/model/store';
import {shipmentStore} from '@/entities/shipment/model/store';
import {usePermission} from '@/shared/lib/usePermission';
import {useServices} from '@/shared/services/context';

/**
 * Watches the position only while an alert is possible. The position is never
 * uploaded.
 */
export function useNearbyAlerts() {
  const {backend, location, push, now} = useServices();
  const enabled = useProfileStore(store => store.prefs.nearby);
  const permitted = usePermission('locationAlways').state === 'granted';
  const storedShipments = shipmentStore.useItems().filter(awaitsPickup);
  const reportedKeys = useRef(new Set<string>());

  const reportNearbyShipments = useEffectEvent((position: Position) => {
    const {places} = usePlaceStore.getState();
    for (const {id: shipmentId, storedAtPlaceId} of storedShipments) {
      const place = places.find(({id}) => id === storedAtPlaceId);
      const reportKey = `${shipmentId} ${dayOf(now())}`;
      if (
        place &&
        isNearby(position, place) &&
        !reportedKeys.current.has(reportKey)
      ) {
        reportedKeys.current.add(reportKey);
        backend
          .call('reportNearby', {shipmentId})
          .catch(() => reportedKeys.current.delete(reportKey));
      }
    }
  });

  const shouldWatch =
    push !== undefined && enabled && permitted && storedShipments.length > 0;
  useEffect(
    () =>
      shouldWatch
        ? location.watchPosition(position => reportNearbyShipments(position))
        : undefined,
    [shouldWatch, location],
  );
}
