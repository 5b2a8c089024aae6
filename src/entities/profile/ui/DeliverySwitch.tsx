import {SwitchRow} from '@/components/ui/SwitchRow';
import {useServices} from '@/shared/services/context';
import {useProfileStore} from '../model/store';

export const NO_PUSH_MESSAGE =
  'Notifications are unavailable in this version of the app.';

/** The per-shipment switch. Its hint explains why no notification would arrive. */
export function DeliverySwitch(props: {
  value: boolean;
  onChange(value: boolean): void;
}) {
  const {push} = useServices();
  const enabledInProfile = useProfileStore(store => store.prefs.delivery);
  const disabledHint =
    props.value && !enabledInProfile
      ? 'Delivery notifications are off in your profile.'
      : undefined;
  return (
    <SwitchRow
      label="Notify on delivery"
      hint={push ? disabledHint : NO_PUSH_MESSAGE}
      disabled={!push}
      {...props}
    />
  );
}
