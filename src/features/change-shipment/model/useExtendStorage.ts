import {useState} from 'react';
import {extendedEnd} from '@domain/shipment/changes';
import {shipmentStore} from '@/entities/shipment/model/store';
import {useChange} from './useChange';

export function useExtendStorage(shipmentId: string) {
  const change = useChange(shipmentId, 'extendStorage');
  const shipment = shipmentStore.useItem(shipmentId);
  const liveEndDate = shipment?.storageEndsAt ?? '';
  const [initialEndDate] = useState(liveEndDate);
  // Once the extension is applied, `liveEndDate` is already the new date.
  const currentEndDate = shipment?.allowedActions.includes('extendStorage')
    ? liveEndDate
    : initialEndDate;
  const newEndDate =
    change.succeeded && liveEndDate ? liveEndDate : extendedEnd(currentEndDate);

  return {change, currentEndDate, newEndDate};
}
