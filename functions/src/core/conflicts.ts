import {GrpcStatus} from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import {busy} from './refusal';

const CONFLICTS: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

const isConflict = (error: Error) =>
  'code' in error && CONFLICTS.includes(error.code);

/**
 * Starts `work` over when its write loses a race: a `create` met a twin call or a random
 * code that is taken, or a document changed after it was read.
 */
export const retryOnConflict = <Result>(work: () => Promise<Result>) =>
  pRetry(work, {
    shouldRetry: ({error}) => isConflict(error),
    retries: Infinity,
    maxRetryTime: 12_000,
    minTimeout: 5,
    maxTimeout: 400,
    randomize: true,
  }).catch((error: Error) => {
    throw isConflict(error)
      ? busy('busy', 'Too much is happening at once. Please try again.')
      : error;
  });
