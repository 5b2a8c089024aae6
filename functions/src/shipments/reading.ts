import {pageInput} from '@domain/input/fields';
import {liveLinks} from '@domain/shipment/links';
import {byUrgency} from '@domain/shipment/order';
import type {Parcel} from '@domain/shipment/parcel';
import {shipmentRefSchema} from '@domain/shipment/schemas';
import {shipmentViewer} from '@domain/shipment/view';
import {readAll, readByIds} from '../core/collection';
import {endpoint} from '../core/endpoint';
import {readPage} from '../core/paging';
import type {Context, UserContext} from '../core/services';
import {places} from '../places/store';
import {parcels, requireShipment} from './store';

async function storagePlaces({db}: Context, stored: Parcel[]) {
  const ids = stored.flatMap(parcel => parcel.storedAtPlaceId ?? []);
  return [...(await readByIds(db, places(db), ids)).values()];
}

async function readUnderWay(context: UserContext) {
  const items = await readAll(
    parcels(context.db)
      .where('listedBy', 'array-contains', context.uid)
      .where('underWay', '==', true),
  );
  return {items, places: await storagePlaces(context, items)};
}

export const getShipments = endpoint(
  'getShipments',
  pageInput,
  async ({cursor}, context) => {
    const {db, uid, now} = context;
    const [underWay, finished] = await Promise.all([
      cursor ? {items: [], places: []} : readUnderWay(context),
      readPage(parcels(db), {
        where: all => all.where('listedBy', 'array-contains', uid),
        orderBy: ['finishedAt', 'desc'],
        cursor,
      }),
    ]);
    const view = shipmentViewer(now);
    const shipments = [...underWay.items, ...finished.items]
      .flatMap(parcel =>
        liveLinks(parcel)
          .filter(link => link.userId === uid)
          .map(link => view(parcel, link)),
      )
      .sort(byUrgency);
    return {shipments, places: underWay.places, cursor: finished.cursor};
  },
);

export const getShipment = endpoint(
  'getShipment',
  shipmentRefSchema,
  async ({shipmentId}, context) => {
    const {parcel, link} = await requireShipment(context, shipmentId);
    const [place] = await storagePlaces(context, [parcel]);
    return {shipment: shipmentViewer(context.now)(parcel, link), place};
  },
);
