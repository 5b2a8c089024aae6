import {useMemo} from 'react';
import {submissionAsOf} from '@domain/sending/submission';
import type {OrderList, Submission} from '@domain/sending/types';
import {dayOf} from '@domain/time/calendar';
import {createCachedStore} from '@/shared/cache/cachedStore';
import {createPagedStore} from '@/shared/cache/pagedStore';
import {useNow} from '@/shared/lib/useNow';

export const submissionStore = createPagedStore<Submission>('submissions');

export const useOrderListStore = createCachedStore<{orderLists: OrderList[]}>(
  'orderLists',
  {orderLists: []},
);

export const cacheOrderList = (list: OrderList) =>
  useOrderListStore.setState(({orderLists}) => ({
    orderLists: [list, ...orderLists.filter(other => other.id !== list.id)],
  }));

// Expiry is evaluated on the client too, so it applies offline.
export function useSubmissions() {
  const submissions = submissionStore.useItems();
  const today = dayOf(useNow());
  return useMemo(
    () => submissions.map(submission => submissionAsOf(submission, today)),
    [submissions, today],
  );
}

/** Returns the unexpired order lists with their items in the `submitted` state. */
export function useOrderLists() {
  const lists = useOrderListStore(store => store.orderLists);
  const submittedItems = useSubmissions().filter(
    submission => submission.state === 'submitted',
  );
  const now = useNow().toISOString();
  return lists
    .map(list => ({
      ...list,
      items: submittedItems.filter(({id}) => list.submissionIds.includes(id)),
    }))
    .filter(list => list.expiresAt >= now && list.items.length > 0);
}
