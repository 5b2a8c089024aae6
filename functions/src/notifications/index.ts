import type {Subject} from '../core/endpoint';
import {registerDevice, unregisterDevice} from './devices';
import {reportNearby} from './reportNearby';
import {storageRemindersJob} from './storageReminders';

export const notificationsSubject: Subject = {
  endpoints: [registerDevice, unregisterDevice, reportNearby],
  jobs: [storageRemindersJob],
};
