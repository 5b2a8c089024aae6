import type {NotificationKind} from '@domain/notification/types';
import {Card} from '@/components/ui/Card';
import {SwitchRow} from '@/components/ui/SwitchRow';
import {NO_PUSH_MESSAGE} from '@/entities/profile/ui/DeliverySwitch';
import {useServices} from '@/shared/services/context';
import {ErrorNotice, Notice} from '@/shared/ui/Notice';
import {SettingsNotice} from '@/shared/ui/SettingsNotice';
import {useNotificationSwitch} from '../model/useNotificationSwitch';

function NotificationSwitch({
  kind,
  ...texts
}: {
  kind: NotificationKind;
  label: string;
  hint: string;
}) {
  const {push} = useServices();
  const {enabled, setEnabled, locationDenied, error} =
    useNotificationSwitch(kind);
  return (
    <>
      <SwitchRow
        {...texts}
        value={enabled}
        onChange={setEnabled}
        disabled={!push || locationDenied}
      />
      {push && locationDenied && (
        <SettingsNotice text="Nearby alerts need location access set to “Always”. Your position stays on this phone." />
      )}
      <ErrorNotice error={error} />
    </>
  );
}

export function NotificationsCard() {
  return (
    <Card title="Notifications">
      {!useServices().push && <Notice text={NO_PUSH_MESSAGE} />}
      <NotificationSwitch
        kind="statusChange"
        label="Status changes"
        hint="When a shipment moves on"
      />
      <NotificationSwitch
        kind="storageEnd"
        label="Storage ending"
        hint="Two days and one day before"
      />
      <NotificationSwitch
        kind="nearby"
        label="Nearby"
        hint="When you pass a waiting shipment. Uses your location, also in the background."
      />
      <NotificationSwitch
        kind="delivery"
        label="Delivery"
        hint="When something that you sent arrives"
      />
    </Card>
  );
}
