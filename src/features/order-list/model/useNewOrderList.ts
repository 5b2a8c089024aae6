import {useState} from 'react';
import {MAX_ORDER_LIST_ITEMS} from '@domain/sending/limits';
import {priceItem} from '@domain/sending/price';
import {contentOf} from '@domain/sending/submission';
import {
  cacheOrderList,
  submissionStore,
  useSubmissions,
} from '@/entities/submission/model/store';
import {
  submitShipment,
  useSubmissionsSync,
} from '@/entities/submission/model/sync';
import {useTariff} from '@/entities/submission/model/tariff';
import {useAction} from '@/shared/api/useAction';
import {useRequestId} from '@/shared/api/useRequestId';
import {useExitScreen} from '@/shared/navigation/useExitScreen';

export function useNewOrderList() {
  const exitScreen = useExitScreen();
  const tariff = useTariff();
  const requestIds = useRequestId();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const availableItems = useSubmissions()
    .filter(({state}) => state === 'draft' || state === 'submitted')
    // A draft has no fixed price, so it is repriced with the current tariff.
    .map(item =>
      item.state === 'draft' && tariff
        ? {...item, priceEur: priceItem(tariff, item).priceEur}
        : item,
    );
  const selectedItems = availableItems.filter(({id}) =>
    selectedIds.includes(id),
  );

  const create = useAction(
    async (backend, placeId: string) => {
      for (const draft of selectedItems.filter(
        ({state}) => state === 'draft',
      )) {
        await submitShipment(backend, {
          ...contentOf(draft),
          submissionId: draft.id,
          expectedPriceEur: draft.priceEur,
        });
      }
      const list = {
        placeId,
        submissionIds: selectedItems.map(({id}) => id).sort(),
      };
      const {orderList} = await backend.call('createOrderList', {
        ...list,
        requestId: requestIds.getId(list),
      });
      cacheOrderList(orderList);
      exitScreen(navigation =>
        navigation.replace('OrderList', {orderListId: orderList.id}),
      );
    },
    {invalidates: ['submissions', 'shipments', 'tariff']},
  );

  return {
    availableItems,
    selectedItems,
    create,
    sync: useSubmissionsSync(),
    loaded: submissionStore.useSyncedAt() !== undefined,
    limitReached: selectedItems.length >= MAX_ORDER_LIST_ITEMS,
    toggleItem: (id: string) =>
      setSelectedIds(ids =>
        ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
      ),
    selectAll: () =>
      setSelectedIds(
        availableItems.slice(0, MAX_ORDER_LIST_ITEMS).map(({id}) => id),
      ),
  };
}

export type NewOrderList = ReturnType<typeof useNewOrderList>;
