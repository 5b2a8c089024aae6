import {formatMoment} from '@domain/format';
import {statusLabel} from '@domain/shipment/status';
import {Badge} from '@/components/ui/Badge';
import {Text} from '@/components/ui/Text';
import {WrappingRow} from '@/shared/ui/WrappingRow';
import {getShipmentAppearance} from '../model/appearance';
import type {CachedShipment} from '../model/store';

export function StatusLine({
  shipment,
  now,
}: {
  shipment: CachedShipment;
  now: Date;
}) {
  const [lastEvent] = shipment.events;
  return (
    <WrappingRow>
      <Badge
        label={statusLabel(shipment)}
        tone={getShipmentAppearance(shipment).tone}
      />
      {lastEvent && (
        <Text variant="small" tone="muted">
          {formatMoment(lastEvent.time, now)}
        </Text>
      )}
    </WrappingRow>
  );
}
