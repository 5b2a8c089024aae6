import type {Tariff} from '@domain/sending/types';
import {useSync, type SyncOptions} from '@/shared/api/useSync';
import {createCachedStore} from '@/shared/cache/cachedStore';

const useTariffStore = createCachedStore<{tariff?: Tariff}>('tariff', {});

export const useTariff = () => useTariffStore(store => store.tariff);

export const useTariffSync = (options?: SyncOptions) =>
  useSync({
    queryKey: ['tariff'],
    fetchData: backend => backend.call('getTariff', {}),
    storeData: ({tariff}) => useTariffStore.setState({tariff}),
    ...options,
  });
