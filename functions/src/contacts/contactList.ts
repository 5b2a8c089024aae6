import {contactRefSchema} from '@domain/contact/schemas';
import {noInput} from '@domain/input/fields';
import {readAll} from '../core/collection';
import {endpoint} from '../core/endpoint';
import {contactOwners, ownerRef, readOwners} from './owners';
import {contacts, requireContact, toContact, verificationCodes} from './store';

export const getContacts = endpoint(
  'getContacts',
  noInput,
  async (_input, {db, uid, now}) => {
    const [listed, owned] = await Promise.all([
      readAll(contacts(db).where('userId', '==', uid)),
      readAll(contactOwners(db).where('userId', '==', uid)),
    ]);
    const ownerOf = (value: string) =>
      owned.find(owner => owner.value === value)?.userId;
    return {
      contacts: listed.map(contact =>
        toContact(contact, ownerOf(contact.value), now),
      ),
    };
  },
);

export const removeContact = endpoint(
  'removeContact',
  contactRefSchema,
  async ({contactId}, context) => {
    const {db, uid} = context;
    const {stored, ref} = await requireContact(context, contactId);
    await db.runTransaction(async transaction => {
      const ownerOf = await readOwners(db, [stored.value], transaction);
      if (ownerOf(stored.value) === uid) {
        transaction.delete(ownerRef(db, stored.value));
      }
      transaction.delete(ref).delete(verificationCodes(db).doc(contactId));
    });
    return {};
  },
);
