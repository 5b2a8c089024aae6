import {
  DEFAULT_NOTIFICATION_PREFS,
  type NotificationPrefs,
  type Profile,
} from '@domain/account/types';
import type {Device} from '@domain/notification/types';
import type {Instant} from '@domain/time/types';
import type {Backend} from '@/shared/api/backend';
import {useSync, type SyncOptions} from '@/shared/api/useSync';
import {createCachedStore} from '@/shared/cache/cachedStore';

interface ProfileState {
  profile: Profile;
  prefs: NotificationPrefs;
  /** Set once the device is registered for push. */
  device?: Device;
  syncedAt?: Instant;
}

export const useProfileStore = createCachedStore<ProfileState>('profile', {
  profile: {},
  prefs: DEFAULT_NOTIFICATION_PREFS,
});

export const useProfileSync = (options?: SyncOptions) =>
  useSync({
    queryKey: ['profile'],
    fetchData: backend =>
      Promise.all([
        backend.readUserDocument('users'),
        backend.readUserDocument('notificationPrefs'),
      ]),
    storeData: ([profile, prefs], syncedAt) =>
      useProfileStore.setState({
        profile,
        prefs: {...DEFAULT_NOTIFICATION_PREFS, ...prefs},
        syncedAt,
      }),
    ...options,
  });

export async function saveProfile(backend: Backend, fields: Profile) {
  await backend.writeUserDocument('users', fields);
  useProfileStore.setState(({profile}) => ({profile: {...profile, ...fields}}));
}

export async function savePrefs(
  backend: Backend,
  fields: Partial<NotificationPrefs>,
) {
  await backend.writeUserDocument('notificationPrefs', fields);
  useProfileStore.setState(({prefs}) => ({prefs: {...prefs, ...fields}}));
}
