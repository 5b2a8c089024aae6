import {useIsFocused} from '@react-navigation/native';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import type {Instant} from '@domain/time/types';
import {useServices} from '../services/context';
import type {Backend} from './backend';
import {toBackendError, BackendError} from './BackendError';
import {refetchQueries, type QueryScope} from './queryClient';
import {useOnline} from './useOnline';

export interface SyncOptions {
  intervalMs?: number;
  /** Defaults to whether the screen has focus. */
  enabled?: boolean;
}

interface SyncConfig<Data> extends SyncOptions {
  queryKey: [QueryScope, ...unknown[]];
  fetchData(backend: Backend): Promise<Data>;
  storeData(data: Data, syncedAt: Instant): void;
}

export interface Sync {
  error?: BackendError;
  loading: boolean;
  refresh(): Promise<void>;
}

/**
 * Fetches into a store on screen focus, app resume, reconnect and after
 * mutations.
 */
export function useSync<Data>({
  queryKey,
  fetchData,
  storeData,
  intervalMs,
  enabled,
}: SyncConfig<Data>): Sync & {data?: Data} {
  const {backend, now} = useServices();
  const client = useQueryClient();
  const focused = useIsFocused();
  const online = useOnline();
  const query = useQuery({
    queryKey,
    async queryFn({signal}) {
      const data = await fetchData(backend);
      if (!signal.aborted) {
        storeData(data, now().toISOString());
      }
      return data;
    },
    enabled: enabled ?? focused,
    refetchInterval: intervalMs,
  });
  const queryError = query.error ? toBackendError(query.error) : undefined;

  return {
    data: query.data,
    error: online ? queryError : new BackendError('offline'),
    loading: query.isFetching,
    refresh: () => refetchQueries(client, queryKey),
  };
}
