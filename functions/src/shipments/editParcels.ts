import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions/logger';
import {statusMessages} from '@domain/notification/messages';
import type {PushMessage} from '@domain/notification/types';
import {contactsOf, type Parcel} from '@domain/shipment/parcel';
import {readOwners} from '../contacts/owners';
import {retryOnConflict} from '../core/conflicts';
import {digest} from '../core/digest';
import type {Context} from '../core/services';
import {notify} from '../notifications/notify';
import {settle, type ParcelEdit} from './settle';
import {indexed, parcels, pickupRef} from './store';

/** Reads before it writes, so it comes after a transaction's other reads and before its other writes. */
export type SaveParcels = (...edits: ParcelEdit[]) => Promise<Parcel[]>;

function write(
  transaction: Transaction,
  db: Firestore,
  {before, after}: ParcelEdit,
) {
  if (digest(before) === digest(after)) {
    return;
  }
  transaction.set(parcels(db).doc(after.trackingNumber), indexed(after));
  const [oldPickup, newPickup] = [pickupRef(db, before), pickupRef(db, after)];
  if (oldPickup.isEqual(newPickup)) {
    return;
  }
  if (before.deliveryNumber) {
    transaction.delete(oldPickup);
  }
  if (after.deliveryNumber) {
    transaction.create(newPickup, {trackingNumber: after.trackingNumber});
  }
}

/** The one way to change parcels: in a transaction, with notifications once it has committed. */
export async function editParcels<Result>(
  context: Context,
  work: (transaction: Transaction, save: SaveParcels) => Promise<Result>,
) {
  const {db} = context;

  async function attempt(transaction: Transaction) {
    const messages: PushMessage[] = [];
    const result = await work(transaction, async (...edits) => {
      const ownerOf = await readOwners(
        db,
        edits.flatMap(edit => contactsOf(edit.after)),
        transaction,
      );
      return edits.map(edit => {
        const after = settle(edit, ownerOf);
        write(transaction, db, {before: edit.before, after});
        messages.push(...statusMessages(edit.before, after));
        return after;
      });
    });
    return {result, messages};
  }

  const {result, messages} = await retryOnConflict(() =>
    db.runTransaction(attempt),
  );
  // The change stands even if nobody could be told of it.
  await notify(context, messages).catch(error =>
    logger.error('Status notifications failed', error),
  );
  return result;
}
