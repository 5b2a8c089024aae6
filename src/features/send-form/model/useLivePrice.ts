import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useDebounce} from 'use-debounce';
import {priceItem} from '@domain/sending/price';
import type {Item, Quote} from '@domain/sending/types';
import {useTariff} from '@/entities/submission/model/tariff';
import {refetchQueries} from '@/shared/api/queryClient';
import {useServices} from '@/shared/services/context';

const DEBOUNCE_MS = 400;

/**
 * Prices `item` synchronously from the cached tariff and confirms it with a
 * debounced `quotePrice`.
 */
export function useLivePrice(item?: Item) {
  const {backend} = useServices();
  const client = useQueryClient();
  const tariff = useTariff();
  const itemKey = JSON.stringify(item);
  const [debouncedItemKey] = useDebounce(itemKey, DEBOUNCE_MS);
  // The key contains the item, so a late response cannot apply to newer input.
  const queryKey = ['quote', itemKey];
  const {
    data: serverQuote,
    error,
    refetch,
  } = useQuery({
    queryKey,
    queryFn: item ? () => backend.call('quotePrice', item) : skipToken,
    enabled: debouncedItemKey === itemKey,
  });

  const tariffIsStale =
    serverQuote !== undefined &&
    serverQuote.tariffVersion > (tariff?.version ?? 0);
  useEffect(() => {
    if (tariffIsStale) {
      refetchQueries(client, ['tariff']);
    }
  }, [tariffIsStale, client]);

  const quote = tariffIsStale
    ? serverQuote
    : item && tariff && priceItem(tariff, item);
  return {
    quote,
    /** Set when a valid item could not be priced. */
    error: (!quote && error) || undefined,
    retry: () => refetch(),
    setQuote: (newQuote: Quote) => client.setQueryData(queryKey, newQuote),
  };
}
