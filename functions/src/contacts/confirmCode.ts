import {FieldValue} from 'firebase-admin/firestore';
import {attemptsLeft} from '@domain/contact/rules';
import {confirmCodeSchema} from '@domain/contact/schemas';
import type {Contact} from '@domain/contact/types';
import {plural} from '@domain/format';
import {retryOnConflict} from '../core/conflicts';
import {digest} from '../core/digest';
import {endpoint} from '../core/endpoint';
import {invalid, notPossible} from '../core/refusal';
import type {UserContext} from '../core/services';
import {linkContact} from '../shipments/relinking';
import {ownerRef, readOwners} from './owners';
import {requireContact, toContact, verificationCodes} from './store';

const wrongCode = (contact: Contact) =>
  invalid(
    'wrongCode',
    contact.state === 'expired'
      ? 'Wrong code, and no attempts are left. Ask for a new code.'
      : `Wrong code. ${plural(attemptsLeft(contact), 'attempt')} left.`,
    {field: 'code', contact},
  );

// A guess gets its answer only once its write has won, so parallel guesses count one by one.
async function tryCode(context: UserContext, contactId: string, code: string) {
  const {db, uid, now} = context;
  const {stored, ref, unchanged} = await requireContact(context, contactId);
  const codeRef = verificationCodes(db).doc(contactId);
  const [codeDoc, ownerOf] = await Promise.all([
    codeRef.get(),
    readOwners(db, [stored.value]),
  ]);
  const contact = toContact(stored, ownerOf(stored.value), now);
  const sent = codeDoc.data();

  if (contact.state === 'verified') {
    return contact;
  }
  if (contact.state !== 'codeSent' || !sent) {
    throw notPossible(
      'codeExpired',
      'This code has expired. Ask for a new one.',
      {contact},
    );
  }
  if (sent.hash !== digest(sent.salt, code)) {
    const attempts = stored.attempts + 1;
    await ref.update({attempts}, unchanged);
    throw wrongCode(toContact({...stored, attempts}, undefined, now));
  }
  const proved = {...stored, attempts: 0, codeSentAt: undefined};
  await db
    .batch()
    .update(ref, {attempts: 0, codeSentAt: FieldValue.delete()}, unchanged)
    .delete(codeRef)
    .set(ownerRef(db, stored.value), {userId: uid, value: stored.value})
    .commit();
  return toContact(proved, uid, now);
}

export const confirmCode = endpoint(
  'confirmCode',
  confirmCodeSchema,
  async ({contactId, code}, context) => {
    const contact = await retryOnConflict(() =>
      tryCode(context, contactId, code),
    );
    await linkContact(context, contact);
    return {contact};
  },
);
