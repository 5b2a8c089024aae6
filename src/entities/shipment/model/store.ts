import type {Shipment} from '@domain/shipment/types';
import type {Instant} from '@domain/time/types';
import {createCachedStore} from '@/shared/cache/cachedStore';
import {createPagedStore} from '@/shared/cache/pagedStore';

/** `deliveryNumber` is a credential, so it is stored separately in the keychain. */
export type CachedShipment = Omit<Shipment, 'deliveryNumber'>;

export const shipmentStore = createPagedStore<CachedShipment>('shipments');

const useDeliveryNumberStore = createCachedStore<{
  byShipmentId: Record<string, string | undefined>;
}>('deliveryNumbers', {byShipmentId: {}}, {storageName: 'keychain'});

export const omitDeliveryNumber = (shipment: Shipment) => ({
  ...shipment,
  deliveryNumber: undefined,
});

function cacheDeliveryNumber(shipmentId: string, deliveryNumber?: string) {
  const {byShipmentId} = useDeliveryNumberStore.getState();
  if (byShipmentId[shipmentId] !== deliveryNumber) {
    useDeliveryNumberStore.setState({
      byShipmentId: {...byShipmentId, [shipmentId]: deliveryNumber},
    });
  }
}

export function cacheShipmentList(
  shipments: Shipment[],
  cursor: string | undefined,
  syncedAt: Instant,
) {
  useDeliveryNumberStore.setState({
    byShipmentId: Object.fromEntries(
      shipments.map(({id, deliveryNumber}) => [id, deliveryNumber]),
    ),
  });
  shipmentStore.setFirstPage(
    shipments.map(omitDeliveryNumber),
    cursor,
    syncedAt,
  );
}

export function cacheShipment(shipment: Shipment) {
  cacheDeliveryNumber(shipment.id, shipment.deliveryNumber);
  shipmentStore.upsertItem(omitDeliveryNumber(shipment));
}

export function evictShipment(shipmentId: string) {
  cacheDeliveryNumber(shipmentId, undefined);
  shipmentStore.removeItem(shipmentId);
}

export const useDeliveryNumber = (shipment?: CachedShipment) =>
  useDeliveryNumberStore(({byShipmentId}) =>
    shipment?.status === 'stored' ? byShipmentId[shipment.id] : undefined,
  );
