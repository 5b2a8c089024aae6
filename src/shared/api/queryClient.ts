import {QueryClient} from '@tanstack/react-query';

/** The first element of a synced query's key. */
export type QueryScope =
  'contacts' | 'places' | 'profile' | 'shipments' | 'submissions' | 'tariff';

// `networkMode: 'always'` makes offline requests fail instead of being queued.
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false, refetchOnReconnect: true},
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });

/**
 * Refetches the active queries under `queryKey`. In-flight requests are
 * cancelled first, because their responses may be stale.
 */
export async function refetchQueries(
  client: QueryClient,
  queryKey: [QueryScope, ...unknown[]],
) {
  await client.cancelQueries({queryKey});
  await client.invalidateQueries({queryKey});
}
