import type {Address} from '../address';

/** The document `users/{uid}`, which its owner writes. */
export interface Profile {
  name?: string;
  defaultSenderAddress?: Address;
  codIban?: string;
}

/** The document `notificationPrefs/{uid}`, which its owner writes. */
export interface NotificationPrefs {
  statusChange: boolean;
  storageEnd: boolean;
  nearby: boolean;
  delivery: boolean;
}

export const DEFAULT_NOTIFICATION_PREFS: NotificationPrefs = {
  statusChange: true,
  storageEnd: true,
  nearby: false,
  delivery: true,
};

/** The only documents that the app reads and writes itself, by collection. */
export interface OwnDocuments {
  users: Profile;
  notificationPrefs: Partial<NotificationPrefs>;
}
