import {useState} from 'react';
import {REDIRECTS} from '@domain/shipment/changes';
import {Button} from '@/components/ui/Button';
import type {CachedShipment} from '@/entities/shipment/model/store';
import {OFFLINE_MESSAGE} from '@/shared/api/BackendError';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Notice} from '@/shared/ui/Notice';
import {WrappingRow} from '@/shared/ui/WrappingRow';

const CHANGES = [
  {
    screen: 'ExtendStorage',
    label: 'Extend storage',
    actions: ['extendStorage'],
  },
  {screen: 'ChangeDate', label: 'Change date', actions: ['changeDate']},
  {screen: 'Redirect', label: 'Redirect', actions: REDIRECTS},
] as const;

export function ChangeButtons({
  shipment,
  offline,
}: {
  shipment: CachedShipment;
  offline: boolean;
}) {
  const navigation = useAppNavigation();
  const [blocked, setBlocked] = useState(false);
  const allowedChanges = CHANGES.filter(({actions}) =>
    actions.some(action => shipment.allowedActions.includes(action)),
  );
  if (allowedChanges.length === 0) {
    return null;
  }
  return (
    <>
      {blocked && offline && <Notice tone="danger" text={OFFLINE_MESSAGE} />}
      <WrappingRow>
        {allowedChanges.map(({screen, label}) => (
          <Button
            key={screen}
            halfWidth
            variant="outline"
            label={label}
            onPress={() =>
              offline
                ? setBlocked(true)
                : navigation.navigate(screen, {shipmentId: shipment.id})
            }
          />
        ))}
      </WrappingRow>
    </>
  );
}
