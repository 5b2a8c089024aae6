import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {initializeAuth, type Persistence} from 'firebase/auth';
import {getFirestore, setLogLevel} from 'firebase/firestore/lite';
import {getFunctions} from 'firebase/functions';
import {REGION} from '@domain/api/calls';

export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
) {
  // Firestore logs each failed request with its profile data. The caller gets
  // the error anyway.
  setLogLevel('silent');
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, {persistence}),
    firestore: getFirestore(app),
    functions: getFunctions(app, REGION),
    // A public callable rejects an expired token too, so this app instance has
    // no Auth.
    publicFunctions: getFunctions(initializeApp(options, 'public'), REGION),
  };
}

export type FirebaseClients = ReturnType<typeof createFirebaseClients>;
