import type {CallInput} from '@domain/api/calls';
import type {Backend} from '@/shared/api/backend';
import {useAction} from '@/shared/api/useAction';
import {useSync, type SyncOptions} from '@/shared/api/useSync';
import {cacheShipment} from '../../shipment/model/store';
import {submissionStore, useOrderListStore} from './store';

export const useSubmissionsSync = (options?: SyncOptions) =>
  useSync({
    queryKey: ['submissions'],
    fetchData: backend => backend.call('getSubmissions', {}),
    storeData({submissions, orderLists, cursor}, syncedAt) {
      submissionStore.setFirstPage(submissions, cursor, syncedAt);
      useOrderListStore.setState({orderLists});
    },
    ...options,
  });

export function useNextSubmissionsPage() {
  const cursor = submissionStore.useNextCursor();
  const loadPage = useAction(async backend => {
    const page = await backend.call('getSubmissions', {cursor});
    submissionStore.appendPage(cursor, page.submissions, page.cursor);
  });
  return cursor ? loadPage : undefined;
}

export async function submitShipment(
  backend: Backend,
  input: CallInput<'submitShipment'>,
) {
  const {submission, shipment} = await backend.call('submitShipment', input);
  submissionStore.upsertItem(submission);
  cacheShipment(shipment);
}
