import {remindedEnds, storageReminders} from '@domain/notification/messages';
import {dayOf} from '@domain/time/calendar';
import type {Job} from '../core/endpoint';
import {sweep} from '../core/sweep';
import {parcels} from '../shipments/store';
import {notify} from './notify';

export const storageRemindersJob: Job = {
  name: 'storageReminders',
  schedule: '0 9 * * *',
  resources: {memory: '512MiB', timeoutSeconds: 1800},
  run(context) {
    const today = dayOf(context.now);
    // Only a stored parcel has an end date.
    return sweep(
      parcels(context.db).where('storageEndsAt', 'in', remindedEnds(today)),
      page =>
        notify(
          context,
          page.flatMap(parcel => storageReminders(parcel, today)),
        ),
    );
  },
};
