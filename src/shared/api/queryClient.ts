import {QueryClient, type QueryFilters} from '@tanstack/react-query';

// `networkMode: 'always'` makes offline requests fail instead of being queued.
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false, refetchOnReconnect: true},
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });

/**
 * Cancels in-flight queries, whose responses may be stale, and refetches the
 * active ones.
 */
export async function refetchQueries(
  client: QueryClient,
  filters?: QueryFilters,
) {
  await client.cancelQueries(filters);
  await client.invalidateQueries(filters);
}
