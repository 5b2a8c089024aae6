import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {withOwnEvent} from '@domain/shipment/events';
import {pickupSchema, releaseSchema} from '@domain/shipment/operatorSchemas';
import type {Parcel} from '@domain/shipment/parcel';
import type {Pickup, PickupQuery} from '@domain/shipment/types';
import {endpoint} from '../core/endpoint';
import {once} from '../core/once';
import {notFound} from '../core/refusal';
import {readPlace} from '../places/store';
import {editParcels} from './editParcels';
import {pickupRef, readParcel} from './store';

async function requireStored(
  db: Firestore,
  query: PickupQuery,
  transaction?: Transaction,
) {
  const {placeId, deliveryNumber} = query;
  const {trackingNumber} = deliveryNumber
    ? ((
        await pickupRef(db, {storedAtPlaceId: placeId, deliveryNumber}).get()
      ).data() ?? {})
    : query;
  const parcel = trackingNumber
    ? await readParcel(db, trackingNumber, transaction)
    : undefined;
  if (
    parcel?.storedAtPlaceId !== placeId ||
    (deliveryNumber && parcel.deliveryNumber !== deliveryNumber)
  ) {
    throw notFound(
      'pickupNotFound',
      'Nothing is stored here under this number.',
    );
  }
  return parcel;
}

const toPickup = ({
  trackingNumber,
  recipientName,
  codAmountEur,
}: Parcel): Pickup => ({
  trackingNumber,
  recipientName,
  codAmountEur,
});

export const findPickup = endpoint(
  'findPickup',
  pickupSchema,
  async (query, {db}) => toPickup(await requireStored(db, query)),
);

export const releaseParcel = endpoint(
  'releaseParcel',
  releaseSchema,
  (input, context) =>
    editParcels(context, (transaction, save) =>
      once(
        transaction,
        context,
        {call: 'releaseParcel', ...input},
        async () => {
          const [before, place] = await Promise.all([
            requireStored(context.db, input, transaction),
            readPlace(context.db, input.placeId),
          ]);
          const delivered = withOwnEvent(before, {
            time: context.now.toISOString(),
            code: 'RELEASED',
            description: 'Collected',
            placeName: place?.name,
            status: 'delivered',
          });
          await save({before, after: {...delivered, released: true}});
          return toPickup(before);
        },
      ),
    ),
);
