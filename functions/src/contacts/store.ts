import type {Timestamp} from 'firebase-admin/firestore';
import {isCodeExpired} from '@domain/contact/rules';
import type {Contact} from '@domain/contact/types';
import {collection} from '../core/collection';
import {notFound} from '../core/refusal';
import type {UserContext} from '../core/services';

type StoredContact = Omit<Contact, 'state'>;

export const contacts = collection<StoredContact>('contacts');

/** A contact's current code, under the contact's id. */
export const verificationCodes = collection<{
  userId: string;
  salt: string;
  hash: string;
  deleteAt: Timestamp;
}>('verificationCodes');

function stateOf(
  contact: StoredContact,
  ownerId: string | undefined,
  now: Date,
): Contact['state'] {
  if (ownerId === contact.userId) {
    return 'verified';
  }
  if (!contact.codeSentAt) {
    return 'unverified';
  }
  return isCodeExpired(contact, now) ? 'expired' : 'codeSent';
}

export const toContact = (
  contact: StoredContact,
  ownerId: string | undefined,
  now: Date,
): Contact => ({
  ...contact,
  state: stateOf(contact, ownerId, now),
});

export async function requireContact(
  {db, uid}: UserContext,
  contactId: string,
) {
  const doc = await contacts(db).doc(contactId).get();
  const stored = doc.data();
  if (stored?.userId !== uid) {
    throw notFound('contactNotFound', 'This contact is not in your profile.');
  }
  return {stored, ref: doc.ref, unchanged: {lastUpdateTime: doc.updateTime}};
}
