import {endOfDay} from '../time/calendar';
import type {Day, Instant} from '../time/types';
import {contentSchema} from './schemas';
import type {Submission, SubmissionContent} from './types';

/** What the sender filled in, without what the server added. */
export const contentOf = (submission: SubmissionContent): SubmissionContent =>
  contentSchema.cast(submission, {stripUnknown: true});

export const closeSubmission = (
  submission: Submission,
  state: 'handedOver' | 'cancelled',
  updatedAt: Instant,
): Submission => ({...submission, state, updatedAt, handoverCode: undefined});

/** A submission past its last day is cancelled, whether or not the daily job has run. */
export const submissionAsOf = (submission: Submission, today: Day) =>
  submission.state === 'submitted' &&
  submission.validUntil &&
  submission.validUntil < today
    ? closeSubmission(submission, 'cancelled', endOfDay(submission.validUntil))
    : submission;
