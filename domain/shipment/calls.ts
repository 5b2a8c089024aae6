import type {Call, Nothing, Page} from '../api/call';
import type {Place} from '../place/types';
import type {
  ChangeRequest,
  ChangeTarget,
  ParcelReport,
  Pickup,
  PickupQuery,
  Shipment,
} from './types';

export interface ShipmentCalls {
  getShipments: Call<Page, Page & {shipments: Shipment[]; places: Place[]}>;
  getShipment: Call<{shipmentId: string}, {shipment: Shipment; place?: Place}>;
  addShipment: Call<
    {trackingNumber: string; nickname?: string},
    {shipment: Shipment; existed: boolean}
  >;
  updateShipment: Call<
    {shipmentId: string; nickname?: string; notifyOnDelivery?: boolean},
    {shipment: Shipment}
  >;
  deleteShipment: Call<{shipmentId: string}, Nothing>;
  requestChange: Call<
    ChangeTarget & {requestId: string; shipmentId: string},
    {change: ChangeRequest; shipment: Shipment}
  >;
  recordParcels: Call<
    {parcels: ParcelReport[]},
    {recorded: number; refused: {trackingNumber: string; reason: string}[]}
  >;
  findPickup: Call<PickupQuery, Pickup>;
  releaseParcel: Call<PickupQuery & {requestId: string}, Pickup>;
  getChangeRequests: Call<
    Page,
    Page & {changes: (ChangeRequest & {trackingNumber: string})[]}
  >;
}
