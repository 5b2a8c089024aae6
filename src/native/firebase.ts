import type {FirebaseOptions} from 'firebase/app';
import {getReactNativePersistence} from 'firebase/auth';
import Config from 'react-native-config';
import {createFirebaseClients} from '@/shared/api/firebaseClients';
import {keychain} from './keychain';

export const FIREBASE_OPTIONS: FirebaseOptions = {
  apiKey: Config.FIREBASE_API_KEY,
  projectId: Config.FIREBASE_PROJECT_ID,
  appId: Config.FIREBASE_APP_ID,
};

/** Persists the Auth state, including the refresh token, in the keychain. */
export const createNativeFirebaseClients = (options: FirebaseOptions) =>
  createFirebaseClients(options, getReactNativePersistence(keychain));
