import type {NotificationPrefs} from '../account/types';

export const PLATFORMS = ['android', 'ios', 'web'] as const;

export interface Device {
  pushToken: string;
  platform: (typeof PLATFORMS)[number];
}

/** A kind of notification is named after its switch. */
export type NotificationKind = keyof NotificationPrefs;

export interface PushMessage {
  /** The same key is the same notification. */
  key: string;
  kind: NotificationKind;
  /** The app drops a message that is meant for another account. */
  userId: string;
  shipmentId: string;
  title: string;
  body: string;
}
