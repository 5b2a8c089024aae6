import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {Services} from '../services/types';

/**
 * Incrementing it requires a `migrate` option below, or zustand discards stored
 * data.
 */
const FORMAT_VERSION = 1;

type Storages = Pick<Services, 'storage' | 'keychain'>;

interface Options {
  storageName?: keyof Storages;
  /** When true, the data survives a forced sign-out. */
  containsUserInput?: boolean;
}

interface Cache {
  open(storages: Storages, ownerId: string): Promise<void> | void;
  close(): void;
  erase(storages: Storages, ownerId: string): Promise<void>;
  containsUserInput?: boolean;
}

const caches: Cache[] = [];

const noopStorage = {getItem: () => null, setItem() {}, removeItem() {}};

/** Creates a zustand store that is persisted under a separate key per user. */
export function createCachedStore<State extends object>(
  name: string,
  initialState: State,
  {storageName = 'storage', containsUserInput}: Options = {},
) {
  const getStorageKey = (ownerId: string) => `holub.${name}.${ownerId}`;
  const store = create<State>()(
    persist<State>(() => initialState, {
      name,
      storage: noopStorage,
      version: FORMAT_VERSION,
      skipHydration: true,
    }),
  );
  caches.push({
    containsUserInput,
    open(storages, ownerId) {
      store.persist.setOptions({
        name: getStorageKey(ownerId),
        storage: createJSONStorage(() => storages[storageName]),
      });
      return store.persist.rehydrate();
    },
    close() {
      store.persist.setOptions({storage: noopStorage});
      store.setState(initialState, true);
    },
    erase: (storages, ownerId) =>
      storages[storageName].removeItem(getStorageKey(ownerId)),
  });
  return store;
}

export const closeCaches = () => caches.forEach(cache => cache.close());

export function openCaches(storages: Storages, ownerId: string) {
  closeCaches();
  return Promise.all(caches.map(cache => cache.open(storages, ownerId)));
}

export const eraseCaches = (
  storages: Storages,
  ownerId: string,
  {preserveUserInput}: {preserveUserInput: boolean},
) =>
  Promise.allSettled(
    caches
      .filter(cache => !(preserveUserInput && cache.containsUserInput))
      .map(cache => cache.erase(storages, ownerId)),
  );
