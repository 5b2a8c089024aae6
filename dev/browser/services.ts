import {browserLocalPersistence} from 'firebase/auth';
import {createFirebaseBackend} from '@/shared/api/firebaseBackend';
import {createFirebaseClients} from '@/shared/api/firebaseClients';
import type {KeyValueStore, Services} from '@/shared/services/types';
import {
  connectEmulators,
  EMULATOR_FIREBASE_OPTIONS,
} from '../client/connectEmulators';
import {DatePicker} from './DatePicker';
import {getBrowserPosition, permissions} from './permissions';
import {PlaceMap} from './PlaceMap';
import {createBrowserPushChannel} from './pushChannel';
import {Scanner} from './Scanner';

const createLocalStore = (prefix: string): KeyValueStore => ({
  getItem: async key => localStorage.getItem(prefix + key),
  setItem: async (key, value) => localStorage.setItem(prefix + key, value),
  removeItem: async key => localStorage.removeItem(prefix + key),
});

const toPosition = ({coords}: GeolocationPosition) => ({
  lat: coords.latitude,
  lon: coords.longitude,
});

const describeNativeAction = (description: string) =>
  // eslint-disable-next-line no-alert
  window.alert(`On a phone, this ${description}`);

export function createBrowserServices(): Services {
  const services: Services = {
    backend: createFirebaseBackend(
      connectEmulators(
        createFirebaseClients(
          EMULATOR_FIREBASE_OPTIONS,
          browserLocalPersistence,
        ),
      ),
    ),
    storage: createLocalStore('storage:'),
    keychain: createLocalStore('keychain:'),
    now: () => new Date(),
    generateUuid: () => crypto.randomUUID(),
    subscribeToNetwork(listener) {
      const controller = new AbortController();
      for (const event of ['online', 'offline']) {
        window.addEventListener(event, () => listener(navigator.onLine), {
          signal: controller.signal,
        });
      }
      listener(navigator.onLine);
      return () => controller.abort();
    },
    copyText: text => navigator.clipboard.writeText(text),
    shareText: text => describeNativeAction(`shares: ${text}`),
    openDirections: ({lat, lon}) =>
      describeNativeAction(`opens the maps at ${lat}, ${lon}.`),
    openSettings: () =>
      describeNativeAction(
        'opens the settings. Here, use the icon in the address bar.',
      ),
    maximizeBrightness() {
      document.body.dataset.bright = 'true';
      return () => {
        delete document.body.dataset.bright;
      };
    },
    permissions,
    location: {
      getCurrentPosition: () => getBrowserPosition().then(toPosition),
      watchPosition(listener) {
        const watchId = navigator.geolocation.watchPosition(position =>
          listener(toPosition(position)),
        );
        return () => navigator.geolocation.clearWatch(watchId);
      },
    },
    Scanner,
    DatePicker,
    PlaceMap,
  };
  return {...services, push: createBrowserPushChannel(services)};
}
