import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {collection, readByIds} from '../core/collection';
import {digest} from '../core/digest';

/** A contact has one owner, the last to prove it. Being that owner is what `verified` means. */
export const contactOwners = collection<{userId: string; value: string}>(
  'contactOwners',
);

export const ownerRef = (db: Firestore, value: string) =>
  contactOwners(db).doc(digest(value));

export type OwnerLookup = (value: string) => string | undefined;

export async function readOwners(
  db: Firestore,
  values: string[],
  transaction?: Transaction,
): Promise<OwnerLookup> {
  const owners = await readByIds(
    transaction ?? db,
    contactOwners(db),
    values.map(value => digest(value)),
  );
  return value => owners.get(digest(value))?.userId;
}
