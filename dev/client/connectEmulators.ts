import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore/lite';
import {connectFunctionsEmulator} from 'firebase/functions';
import type {FirebaseClients} from '@/shared/api/firebaseClients';
import {HOST, PORTS, PROJECT_ID} from '../emulators';

export const EMULATOR_FIREBASE_OPTIONS = {
  projectId: PROJECT_ID,
  apiKey: PROJECT_ID,
};

export function connectEmulators(clients: FirebaseClients) {
  connectAuthEmulator(clients.auth, `http://${HOST}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, HOST, PORTS.firestore);
  connectFunctionsEmulator(clients.functions, HOST, PORTS.functions);
  connectFunctionsEmulator(clients.publicFunctions, HOST, PORTS.functions);
  return clients;
}
