import {findLink, withLink} from '@domain/shipment/links';
import type {Link, Parcel} from '@domain/shipment/parcel';
import {
  addShipmentSchema,
  shipmentRefSchema,
  updateShipmentSchema,
} from '@domain/shipment/schemas';
import {shipmentViewer} from '@domain/shipment/view';
import {endpoint} from '../core/endpoint';
import {readShipmentQuota} from '../core/quota';
import {overLimit} from '../core/refusal';
import type {UserContext} from '../core/services';
import {editParcels} from './editParcels';
import {readParcel, requireShipment} from './store';

// Links live in the parcel's document, which has a size limit. Recipients are linked regardless.
const FOLLOWER_LIMIT = 500;

const linksOf = (parcel: Parcel, uid: string) =>
  [findLink(parcel, uid, 'incoming'), findLink(parcel, uid, 'outgoing')].filter(
    link => link !== undefined,
  );

function newFollower(parcel: Parcel, userId: string): Link {
  if (parcel.links.length >= FOLLOWER_LIMIT) {
    throw overLimit(
      'tooManyFollowers',
      `At most ${FOLLOWER_LIMIT} people can follow one shipment.`,
    );
  }
  return {userId, direction: 'incoming', source: 'manual', provedContacts: []};
}

export const addShipment = endpoint(
  'addShipment',
  addShipmentSchema,
  ({trackingNumber, nickname}, context) =>
    editParcels(context, async (transaction, save) => {
      const {db, uid, now} = context;
      const view = shipmentViewer(now);
      const [quota, before] = await Promise.all([
        readShipmentQuota(context, 'add'),
        readParcel(db, trackingNumber, transaction),
      ]);
      const own = linksOf(before, uid);
      const listed = own.find(link => !link.deleted);
      if (listed) {
        return {shipment: view(before, listed), existed: true};
      }
      const link = {
        ...(own[0] ?? newFollower(before, uid)),
        nickname,
        deleted: undefined,
      };
      const after = withLink(before, link);
      const [saved = after] = await save({before, after});
      quota.count(transaction);
      return {
        shipment: view(saved, findLink(saved, uid, link.direction) ?? link),
        existed: false,
      };
    }),
);

const editLink = (
  context: UserContext,
  shipmentId: string,
  fields: Partial<Link>,
) =>
  editParcels(context, async (transaction, save) => {
    const {parcel, link} = await requireShipment(
      context,
      shipmentId,
      transaction,
    );
    const edited = {...link, ...fields};
    await save({before: parcel, after: withLink(parcel, edited)});
    return shipmentViewer(context.now)(parcel, edited);
  });

export const updateShipment = endpoint(
  'updateShipment',
  updateShipmentSchema,
  async ({shipmentId, nickname, ...switches}, context) => ({
    shipment: await editLink(context, shipmentId, {
      ...switches,
      ...(nickname !== undefined && {nickname: nickname || undefined}),
    }),
  }),
);

export const deleteShipment = endpoint(
  'deleteShipment',
  shipmentRefSchema,
  async ({shipmentId}, context) => {
    await editLink(context, shipmentId, {deleted: true, nickname: undefined});
    return {};
  },
);
