import {useMemo} from 'react';
import {byUrgency} from '@domain/shipment/order';
import type {Direction} from '@domain/shipment/types';
import {shipmentStore} from '@/entities/shipment/model/store';
import {
  useNextShipmentsPage,
  useShipmentsSync,
} from '@/entities/shipment/model/sync';

export function useShipmentList(direction: Direction) {
  const allShipments = shipmentStore.useItems();
  return {
    shipments: useMemo(
      () =>
        allShipments
          .filter(shipment => shipment.direction === direction)
          .sort(byUrgency),
      [allShipments, direction],
    ),
    syncedAt: shipmentStore.useSyncedAt(),
    sync: useShipmentsSync(),
    nextPage: useNextShipmentsPage(),
  };
}
