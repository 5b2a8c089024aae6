import type {App} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {Services} from './services';

export function connectFirebase(app: App): Pick<Services, 'db' | 'auth'> {
  const db = getFirestore(app);
  // An absent optional field is left out of its document.
  db.settings({ignoreUndefinedProperties: true});
  return {db, auth: getAuth(app)};
}
