import {onSchedule} from 'firebase-functions/scheduler';
import {REGION} from '@domain/api/calls';
import {TIME_ZONE} from '@domain/time/calendar';
import type {Job} from './endpoint';
import type {Services} from './services';

export const runJob = async (job: Job, {clock, ...services}: Services) =>
  job.run({...services, now: await clock.now()});

export const toScheduled = (job: Job, services: Services) =>
  onSchedule(
    {
      region: REGION,
      schedule: job.schedule,
      timeZone: TIME_ZONE,
      // Every job can run twice without doing anything twice.
      retryCount: 3,
      ...job.resources,
    },
    () => runJob(job, services),
  );
