import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {KeyValueStore} from '@/shared/services/types';

/** A keychain service stores one secret, so each key maps to its own service. */
export const keychain: KeyValueStore = {
  async getItem(service) {
    const entry = await getGenericPassword({service});
    return entry ? entry.password : null;
  },
  async setItem(service, value) {
    await setGenericPassword('holub', value, {
      service,
      // Readable while the device is locked (nearby alerts) and excluded from
      // backups.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeItem(service) {
    await resetGenericPassword({service});
  },
};
