import Package from 'lucide-react-native/icons/package';
import {View} from 'react-native';
import {formatEur} from '@domain/format';
import {MAX_ORDER_LIST_ITEMS} from '@domain/sending/limits';
import {totalOf} from '@domain/sending/price';
import {Button} from '@/components/ui/Button';
import {Heading} from '@/components/ui/Heading';
import {Text} from '@/components/ui/Text';
import {useLivePlace} from '@/entities/place/model/useLivePlace';
import {SelectedPlaceCard} from '@/entities/place/ui/SelectedPlaceCard';
import {QueueRow} from '@/entities/place/ui/QueueRow';
import {TodayRows} from '@/entities/place/ui/TodayRows';
import {useNow} from '@/shared/lib/useNow';
import {useAppNavigation} from '@/shared/navigation/routes';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorNotice} from '@/shared/ui/Notice';
import {ScreenFrame} from '@/shared/ui/Screen';
import {WrappingRow} from '@/shared/ui/WrappingRow';
import {SyncedList} from '@/shared/ui/SyncedList';
import type {NewOrderList} from '../model/useNewOrderList';
import {ItemCheckbox} from './ItemCheckbox';

interface Props {
  list: NewOrderList;
  placeId: string;
  onChangePlace(): void;
}

function CreateBar({
  list: {selectedItems, create},
  placeId,
}: Omit<Props, 'onChangePlace'>) {
  return (
    <>
      <ErrorNotice error={create.error} />
      <WrappingRow>
        <Text variant="small" tone="muted">
          {selectedItems.length} of at most {MAX_ORDER_LIST_ITEMS}
        </Text>
        <Text variant="strong">Total {formatEur(totalOf(selectedItems))}</Text>
      </WrappingRow>
      <Button
        label={
          selectedItems.some(({state}) => state === 'draft')
            ? 'Submit drafts and create list'
            : 'Create list'
        }
        disabled={selectedItems.length === 0}
        loading={create.loading}
        onPress={() => create.run(placeId)}
      />
    </>
  );
}

export function ItemSelector({list, placeId, onChangePlace}: Props) {
  const navigation = useAppNavigation();
  const {place} = useLivePlace(placeId);
  const now = useNow();
  const {availableItems, selectedItems, limitReached, create} = list;

  return (
    <ScreenFrame
      title="New order list"
      footer={
        availableItems.length > 0 && <CreateBar list={list} placeId={placeId} />
      }>
      <SyncedList
        data={availableItems}
        sync={list.sync}
        loaded={list.loaded}
        renderItem={({item}) => (
          <ItemCheckbox
            item={item}
            checked={selectedItems.includes(item)}
            disabled={
              create.loading || (limitReached && !selectedItems.includes(item))
            }
            onToggle={() => list.toggleItem(item.id)}
          />
        )}
        ListHeaderComponent={
          <View className="mb-1 gap-2">
            {place && (
              <SelectedPlaceCard place={place} onChange={onChangePlace}>
                <TodayRows place={place} now={now} />
                <QueueRow place={place} now={now} />
              </SelectedPlaceCard>
            )}
            {availableItems.length > 0 && (
              <WrappingRow>
                <Heading>Shipments</Heading>
                <Button
                  variant="link"
                  label={
                    availableItems.length > MAX_ORDER_LIST_ITEMS
                      ? `Select the first ${MAX_ORDER_LIST_ITEMS}`
                      : 'Select all'
                  }
                  onPress={list.selectAll}
                />
              </WrappingRow>
            )}
          </View>
        }
        emptyState={
          <EmptyState
            icon={Package}
            title="Nothing to hand over"
            text="An order list holds drafts and shipments that wait for handover.">
            <Button
              label="New shipment"
              onPress={() => navigation.navigate('SendForm', {})}
            />
          </EmptyState>
        }
      />
    </ScreenFrame>
  );
}
