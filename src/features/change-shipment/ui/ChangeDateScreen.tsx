import {useState} from 'react';
import {formatDay} from '@domain/format';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {shipmentStore} from '@/entities/shipment/model/store';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useServices} from '@/shared/services/context';
import {Notice} from '@/shared/ui/Notice';
import {ValueRow} from '@/shared/ui/ValueRow';
import {useChange} from '../model/useChange';
import {ChangeScreen} from './ChangeScreen';

export function ChangeDateScreen({route: {params}}: ScreenProps<'ChangeDate'>) {
  const {DatePicker} = useServices();
  const change = useChange(params.shipmentId, 'changeDate');
  const dates = shipmentStore.useItem(params.shipmentId)?.allowedDates ?? [];
  const [newDate = '', setNewDate] = useState(dates[0]);
  const allowed = dates.includes(newDate);

  return (
    <ChangeScreen
      title="Change date"
      change={change}
      disabled={!allowed}
      onConfirm={() => change.run({type: 'changeDate', newDate})}
      result={{
        title: 'Delivery date changed',
        text: `It will be delivered on ${formatDay(newDate)}.`,
      }}>
      <Card title="When should it come?">
        <Text tone="muted">Choose one of the next five working days.</Text>
        <DatePicker
          value={newDate}
          minDate={dates[0] ?? newDate}
          maxDate={dates.at(-1) ?? newDate}
          onChange={setNewDate}
        />
        {allowed && <ValueRow label="New date" value={formatDay(newDate)} />}
        {!allowed && dates.length > 0 && (
          <Notice
            tone="warning"
            text={`There is no delivery on ${formatDay(newDate)}. Choose from: ${dates.map(formatDay).join(', ')}.`}
          />
        )}
      </Card>
    </ChangeScreen>
  );
}
