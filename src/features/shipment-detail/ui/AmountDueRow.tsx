import {formatEur} from '@domain/format';
import {isFinished} from '@domain/shipment/status';
import type {CachedShipment} from '@/entities/shipment/model/store';
import {ValueRow} from '@/shared/ui/ValueRow';

export function AmountDueRow({
  shipment: {role, status, codAmountEur},
}: {
  shipment: CachedShipment;
}) {
  return role === 'recipient' && !isFinished(status) ? (
    <ValueRow
      label="To pay"
      value={codAmountEur ? formatEur(codAmountEur) : 'Nothing'}
    />
  ) : null;
}
