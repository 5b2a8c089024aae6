import {formatDay} from '@domain/format';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import type {ScreenProps} from '@/shared/navigation/routes';
import {ValueRow} from '@/shared/ui/ValueRow';
import {useExtendStorage} from '../model/useExtendStorage';
import {ChangeScreen} from './ChangeScreen';

export function ExtendStorageScreen({
  route: {params},
}: ScreenProps<'ExtendStorage'>) {
  const {change, currentEndDate, newEndDate} = useExtendStorage(
    params.shipmentId,
  );
  return (
    <ChangeScreen
      title="Extend storage"
      change={change}
      onConfirm={() => change.run({type: 'extendStorage'})}
      result={{
        title: 'Storage extended',
        text: `Collect it by ${formatDay(newEndDate)}.`,
      }}>
      <Card title="Keep it 7 days longer">
        <Text tone="muted">
          Storage can be extended once for each shipment.
        </Text>
        <ValueRow label="Current end date" value={formatDay(currentEndDate)} />
        <ValueRow
          label="New end date"
          value={formatDay(newEndDate)}
          tone="success"
        />
      </Card>
    </ChangeScreen>
  );
}
