import {AppState} from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from 'react-native-notify-kit';
import type {Cleanup} from '@/shared/services/types';

// The service only keeps the process alive, so its task never resolves.
notifee.registerForegroundService(() => new Promise(() => {}));

async function startService() {
  const channelId = await notifee.createChannel({
    id: 'nearby',
    name: 'Nearby alerts',
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: 'nearby',
    title: 'Nearby alerts are on',
    body: 'Holub will tell you when you are near a waiting shipment.',
    android: {
      channelId,
      smallIcon: 'ic_notification',
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
    },
  });
}

/** Android requires a foreground service for continuous background location. */
export function runLocationService(): Cleanup {
  let started: Promise<void> | undefined;
  // Android rejects starting the service while the app is in the background.
  const startInForeground = () => {
    if (AppState.currentState === 'active') {
      started ??= startService();
    }
  };
  const subscription = AppState.addEventListener('change', startInForeground);
  startInForeground();

  return () => {
    subscription.remove();
    started?.finally(() => notifee.stopForegroundService());
  };
}
