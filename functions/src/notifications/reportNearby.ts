import {nearbyMessage} from '@domain/notification/messages';
import {shipmentRefSchema} from '@domain/shipment/schemas';
import {awaitsPickup} from '@domain/shipment/status';
import {dayOf} from '@domain/time/calendar';
import {endpoint} from '../core/endpoint';
import {requireShipment} from '../shipments/store';
import {notify} from './notify';

export const reportNearby = endpoint(
  'reportNearby',
  shipmentRefSchema,
  async ({shipmentId}, context) => {
    const {parcel, link} = await requireShipment(context, shipmentId);
    const messages = awaitsPickup({...link, status: parcel.status})
      ? [nearbyMessage(parcel, link, dayOf(context.now))]
      : [];
    return {sent: (await notify(context, messages)) > 0};
  },
);
