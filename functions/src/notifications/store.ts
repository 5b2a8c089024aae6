import type {Timestamp} from 'firebase-admin/firestore';
import type {OwnDocuments} from '@domain/account/types';
import type {Device} from '@domain/notification/types';
import {collection} from '../core/collection';

/** By the token's digest, so a token belongs to the last account that registered it. */
export const devices = collection<Device & {userId: string}>('devices');

export const notificationPrefs =
  collection<OwnDocuments['notificationPrefs']>('notificationPrefs');

/** By the digest of a notification's key. */
export const sentNotifications = collection<{
  userId: string;
  deleteAt: Timestamp;
}>('sentNotifications');
