import {useProfileSync} from '@/entities/profile/model/store';
import {useShipmentsSync} from '@/entities/shipment/model/sync';
import {useSubmissionsSync} from '@/entities/submission/model/sync';
import {useTariffSync} from '@/entities/submission/model/tariff';
import {useNearbyAlerts} from '@/features/notifications/model/useNearbyAlerts';
import {usePushMessages} from '@/features/notifications/model/usePushMessages';

const ALWAYS_ENABLED = {enabled: true};

/** Prefetches the data that pickup and the Send form need offline. */
export function BackgroundSync() {
  useShipmentsSync(ALWAYS_ENABLED);
  useSubmissionsSync(ALWAYS_ENABLED);
  useTariffSync(ALWAYS_ENABLED);
  useProfileSync(ALWAYS_ENABLED);
  usePushMessages();
  useNearbyAlerts();
  return null;
}
