import config from '../firebase.dev.json';

export const PROJECT_ID = 'demo-holub';
export const HOST = '127.0.0.1';

export const PORTS = {
  auth: config.emulators.auth.port,
  firestore: config.emulators.firestore.port,
  functions: config.emulators.functions.port,
};

/** Points the Admin SDK at the emulators, and keeps it and the CLI off the internet. */
export const EMULATOR_ENV = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};
