import {SECOND_MS} from '@domain/time/durations';
import {useAction} from '@/shared/api/useAction';
import {useSync, type SyncOptions} from '@/shared/api/useSync';
import {
  cachePlaces,
  cacheStoragePlaces,
  usePlace,
} from '../../place/model/store';
import {
  cacheShipment,
  cacheShipmentList,
  shipmentStore,
  useDeliveryNumber,
  omitDeliveryNumber,
} from './store';

const PICKUP_POLL_INTERVAL_MS = 10 * SECOND_MS;

export const useShipmentsSync = (options?: SyncOptions) =>
  useSync({
    queryKey: ['shipments', 'list'],
    fetchData: backend => backend.call('getShipments', {}),
    storeData({shipments, places, cursor}, syncedAt) {
      cacheStoragePlaces(places, syncedAt);
      cacheShipmentList(shipments, cursor, syncedAt);
    },
    ...options,
  });

export function useNextShipmentsPage() {
  const cursor = shipmentStore.useNextCursor();
  const loadPage = useAction(async backend => {
    const page = await backend.call('getShipments', {cursor});
    shipmentStore.appendPage(
      cursor,
      page.shipments.map(omitDeliveryNumber),
      page.cursor,
    );
  });
  return cursor ? loadPage : undefined;
}

/**
 * Returns the cached shipment and revalidates it. Polls while it has a delivery
 * number.
 */
export function useLiveShipment(shipmentId: string) {
  const shipment = shipmentStore.useItem(shipmentId);
  const deliveryNumber = useDeliveryNumber(shipment);
  const sync = useSync({
    queryKey: ['shipments', 'detail', shipmentId],
    fetchData: backend => backend.call('getShipment', {shipmentId}),
    storeData(data, syncedAt) {
      if (data.place) {
        cachePlaces([data.place], syncedAt);
      }
      cacheShipment(data.shipment);
    },
    intervalMs: deliveryNumber ? PICKUP_POLL_INTERVAL_MS : undefined,
  });
  return {
    // A shipment opened from a notification may be outside the cached pages.
    shipment: shipment ?? sync.data?.shipment,
    deliveryNumber,
    place: usePlace(shipment?.storedAtPlaceId),
    sync,
  };
}
