import type {Contact} from '@domain/contact/types';
import {useSync, type SyncOptions} from '@/shared/api/useSync';
import {createCachedStore} from '@/shared/cache/cachedStore';

const useStore = createCachedStore<{contacts?: Contact[]}>('contacts', {});

const getContactsExcept = (contactId: string) =>
  (useStore.getState().contacts ?? []).filter(({id}) => id !== contactId);

export const useContacts = () => useStore(store => store.contacts);

export const cacheContact = (contact: Contact) =>
  useStore.setState({contacts: [...getContactsExcept(contact.id), contact]});

export const evictContact = (contactId: string) =>
  useStore.setState({contacts: getContactsExcept(contactId)});

export const useContactsSync = (options?: SyncOptions) =>
  useSync({
    queryKey: ['contacts'],
    fetchData: backend => backend.call('getContacts', {}),
    storeData: ({contacts}) => useStore.setState({contacts}),
    ...options,
  });
