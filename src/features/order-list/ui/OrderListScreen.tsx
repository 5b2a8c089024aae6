import ListChecks from 'lucide-react-native/icons/list-checks';
import {formatEur, plural} from '@domain/format';
import {totalOf} from '@domain/sending/price';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {useLivePlace} from '@/entities/place/model/useLivePlace';
import {QueueRow} from '@/entities/place/ui/QueueRow';
import {formatSubmissionSummary} from '@/entities/submission/model/appearance';
import {
  submissionStore,
  useOrderLists,
} from '@/entities/submission/model/store';
import {useSubmissionsSync} from '@/entities/submission/model/sync';
import {useNow} from '@/shared/lib/useNow';
import type {ScreenProps} from '@/shared/navigation/routes';
import {CopyButton} from '@/shared/ui/CopyButton';
import {CounterCode} from '@/shared/ui/CounterCode';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {WrappingRow} from '@/shared/ui/WrappingRow';
import {SyncBanner} from '@/shared/ui/SyncBanner';
import {ListItem} from '@/shared/ui/ListItem';
import {ValueRow} from '@/shared/ui/ValueRow';

function LiveQueue({placeId}: {placeId: string}) {
  const {place} = useLivePlace(placeId);
  const now = useNow();
  return place ? <QueueRow place={place} now={now} /> : null;
}

export function OrderListScreen({route, navigation}: ScreenProps<'OrderList'>) {
  const list = useOrderLists().find(({id}) => id === route.params.orderListId);
  const sync = useSubmissionsSync();
  const syncedAt = submissionStore.useSyncedAt();

  return (
    <Screen
      title="Order list"
      exit="close"
      banner={<SyncBanner sync={sync} syncedAt={syncedAt} />}>
      {list ? (
        <>
          <Card>
            <CounterCode
              name="List code"
              hint="show it at the counter"
              code={list.code}
            />
            <WrappingRow>
              <CopyButton text={list.code} />
            </WrappingRow>
          </Card>
          <Card title={list.placeName}>
            <LiveQueue placeId={list.placeId} />
            <ValueRow
              label="Pay at the counter"
              value={formatEur(totalOf(list.items))}
            />
            <ValueRow label="Valid until" value="The end of today" />
          </Card>
          <Card title={plural(list.items.length, 'shipment')}>
            {list.items.map(item => (
              <ListItem
                key={item.id}
                title={item.recipient.name}
                subtitle={formatSubmissionSummary(item)}
              />
            ))}
          </Card>
        </>
      ) : (
        <EmptyState
          icon={ListChecks}
          title="This list is closed"
          text="It was handed over, or its day has ended. Any shipment left on it keeps its own code.">
          <Button label="Done" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
