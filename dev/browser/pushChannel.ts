import type {Services} from '@/shared/services/types';
import {createLocalPushChannel} from '../push/localPushChannel';

export function createBrowserPushChannel(services: Services) {
  const channel = createLocalPushChannel(services, {
    requestPermission: () => Notification.requestPermission(),
    showNotification(message) {
      const notification = new Notification(message.title, {
        body: message.body,
        tag: message.key,
      });
      notification.addEventListener('click', () => {
        window.focus();
        channel.open(message);
      });
    },
  });
  // For tests and the console: `holubPush.inject(message)`.
  Object.assign(window, {holubPush: channel});
  return channel;
}
