import type {Query} from 'firebase-admin/firestore';
import type {Contact} from '@domain/contact/types';
import type {Parcel} from '@domain/shipment/parcel';
import type {Context, UserContext} from '../core/services';
import {sweep} from '../core/sweep';
import {editParcels} from './editParcels';
import {parcels, readParcels, type IndexedParcel} from './store';

const editMatching = (
  context: Context,
  query: Query<IndexedParcel, IndexedParcel>,
  edit: (parcel: Parcel) => Parcel,
) =>
  sweep(query, page =>
    editParcels(context, async (transaction, save) => {
      const numbers = page.map(parcel => parcel.trackingNumber);
      const parcelOf = await readParcels(context.db, numbers, transaction);
      await save(
        ...numbers.map(parcelOf).map(before => ({before, after: edit(before)})),
      );
    }),
  );

const PARCEL_FIELD = {phone: 'recipientPhone', email: 'recipientEmail'};

/** Links the parcels under way to a contact's new owner. Saving a parcel is what links it. */
export const linkContact = (
  context: Context,
  {kind, value}: Pick<Contact, 'kind' | 'value'>,
) =>
  editMatching(
    context,
    parcels(context.db)
      .where(PARCEL_FIELD[kind], '==', value)
      .where('underWay', '==', true),
    parcel => parcel,
  );

export const unlinkUser = (context: UserContext) =>
  editMatching(
    context,
    parcels(context.db).where('linkedBy', 'array-contains', context.uid),
    parcel => ({
      ...parcel,
      links: parcel.links.filter(link => link.userId !== context.uid),
    }),
  );
