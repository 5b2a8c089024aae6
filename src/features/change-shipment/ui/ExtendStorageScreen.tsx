import {formatDay} from '@domain/format';
import {extendedEnd} from '@domain/shipment/changes';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import type {ScreenProps} from '@/shared/navigation/routes';
import {ValueRow} from '@/shared/ui/ValueRow';
import {useChange} from '../model/useChange';
import {ChangeScreen} from './ChangeScreen';
import {useState} from 'react';
import {shipmentStore} from '@/entities/shipment/model/store';

export function ExtendStorageScreen({
  route: {params},
}: ScreenProps<'ExtendStorage'>) {
  const change = useChange(params.shipmentId, 'extendStorage');
  const {storageEndsAt, allowedActions} =
    shipmentStore.useItem(params.shipmentId) ?? {};
  const [initialEndDate = ''] = useState(storageEndsAt);
  // After a successful extension `storageEndsAt` is already the new date.
  const currentEndDate =
    (allowedActions?.includes('extendStorage') && storageEndsAt) ||
    initialEndDate;
  const newEndDate = extendedEnd(currentEndDate);

  return (
    <ChangeScreen
      title="Extend storage"
      change={change}
      onConfirm={() => change.run({type: 'extendStorage'})}
      result={{
        title: 'Storage extended',
        text: `Collect it by ${formatDay(storageEndsAt ?? newEndDate)}.`,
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
