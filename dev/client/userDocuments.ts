import {deleteApp, initializeApp} from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setDoc,
} from 'firebase/firestore/lite';
import type {OwnDocuments} from '@domain/account/types';
import {HOST, PORTS, PROJECT_ID} from '../emulators';
import type {Account} from './accounts';

/** Writes with the account's own token, so the security rules apply. */
export async function writeUserDocument<Name extends keyof OwnDocuments>(
  {uid, token}: Account,
  name: Name,
  fields: OwnDocuments[Name],
) {
  const app = initializeApp({projectId: PROJECT_ID}, crypto.randomUUID());
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, HOST, PORTS.firestore, {
    mockUserToken: token,
  });
  await setDoc(doc(firestore, name, uid), fields, {merge: true});
  await deleteApp(app);
}
