import config from '../firebase.dev.json';

export const PROJECT_ID = 'demo-holub';
export const HOST = '127.0.0.1';

export const PORTS = {
  auth: config.emulators.auth.port,
  firestore: config.emulators.firestore.port,
  functions: config.emulators.functions.port,
  web: 5173,
};

/** Keeps the Admin SDK and the CLI off the internet. */
export const OFFLINE_ENV = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

/** Points the Admin SDK at the emulators. */
export const EMULATOR_ENV = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  ...OFFLINE_ENV,
};

export const WEB_URL = `http://${HOST}:${PORTS.web}`;

export const clearFirestore = (projectId: string) =>
  fetch(
    `http://${HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    {method: 'DELETE'},
  );
