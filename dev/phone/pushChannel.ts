import notifee, {
  AndroidImportance,
  EventType,
  type Event,
} from 'react-native-notify-kit';
import type {Services} from '@/shared/services/types';
import {createLocalPushChannel} from '../push/localPushChannel';

export function createPhonePushChannel(services: Services) {
  const channel = createLocalPushChannel(services, {
    requestPermission: () => notifee.requestPermission(),
    async showNotification(message) {
      const channelId = await notifee.createChannel({
        id: 'shipments',
        name: 'Shipments',
        importance: AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        title: message.title,
        body: message.body,
        data: {message: JSON.stringify(message)},
        android: {channelId, smallIcon: 'ic_notification'},
      });
    },
  });

  async function openIfPressed({type, detail}: Event) {
    const message = detail.notification?.data?.message;
    if (type === EventType.PRESS && typeof message === 'string') {
      channel.open(JSON.parse(message));
    }
  }
  notifee.onForegroundEvent(openIfPressed);
  notifee.onBackgroundEvent(openIfPressed);
  return channel;
}
