import {MINUTE_MS} from '../time/durations';
import type {Place} from './types';

const FRESH_MS = 10 * MINUTE_MS;

/** The people in line, unless the count is too old to trust. */
export const freshQueueCount = (
  {queueCount, queueUpdatedAt}: Place,
  now: Date,
) =>
  queueUpdatedAt && now.getTime() - Date.parse(queueUpdatedAt) <= FRESH_MS
    ? queueCount
    : undefined;
