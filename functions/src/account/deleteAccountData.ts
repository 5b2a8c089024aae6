import type {Query} from 'firebase-admin/firestore';
import type {Profile} from '@domain/account/types';
import {noInput} from '@domain/input/fields';
import {contactOwners} from '../contacts/owners';
import {contacts, verificationCodes} from '../contacts/store';
import {chunksOf} from '../core/chunks';
import {collection} from '../core/collection';
import {endpoint} from '../core/endpoint';
import {requests} from '../core/once';
import {
  devices,
  notificationPrefs,
  sentNotifications,
} from '../notifications/store';
import {orderLists, submissions} from '../sending/store';
import {unlinkUser} from '../shipments/relinking';

const profiles = collection<Profile>('users');

// Submitted shipments stay: they are the operator's record of what it carries.
export const deleteAccountData = endpoint(
  'deleteAccountData',
  noInput,
  async (_input, context) => {
    const {db, uid} = context;
    const personal: Query[] = [
      ...[
        contactOwners,
        contacts,
        verificationCodes,
        devices,
        sentNotifications,
        orderLists,
        requests,
      ].map(of => of(db)),
      submissions(db).where('state', '==', 'draft'),
    ];
    const found = await Promise.all(
      personal.map(query => query.where('userId', '==', uid).select().get()),
    );
    const refs = [
      ...found.flatMap(({docs}) => docs.map(doc => doc.ref)),
      profiles(db).doc(uid),
      notificationPrefs(db).doc(uid),
    ];
    for (const chunk of chunksOf(refs, 500)) {
      await chunk
        .reduce((batch, ref) => batch.delete(ref), db.batch())
        .commit();
    }
    // Last, or a contact that the user still owned would link them again.
    await unlinkUser(context);
    return {};
  },
  {timeoutSeconds: 300},
);
