import pMap from 'p-map';
import {submissionRefSchema} from '@domain/sending/schemas';
import {closeSubmission} from '@domain/sending/submission';
import {withExpiry, withOwnEvent} from '@domain/shipment/events';
import {dayOf} from '@domain/time/calendar';
import {endpoint, type Job} from '../core/endpoint';
import {notPossible} from '../core/refusal';
import type {Context} from '../core/services';
import {sweep} from '../core/sweep';
import {editParcels} from '../shipments/editParcels';
import {readParcel} from '../shipments/store';
import {requireOwn, submissions} from './store';

/** Deletes a draft, or cancels a submission together with its parcel. */
const withdraw = (context: Context, userId: string, submissionId: string) =>
  editParcels(context, async (transaction, save) => {
    const {db, now} = context;
    const time = now.toISOString();
    const ref = submissions(db).doc(submissionId);
    const submission = requireOwn((await transaction.get(ref)).data(), userId);
    if (!submission.trackingNumber) {
      transaction.delete(ref);
      return closeSubmission(submission, 'cancelled', time);
    }
    if (submission.state !== 'submitted') {
      return submission;
    }

    const before = await readParcel(db, submission.trackingNumber, transaction);
    let after = withExpiry(before, dayOf(now));
    if (after.status === 'pending') {
      after = withOwnEvent(after, {
        time,
        code: 'CANCELLED',
        description: 'Cancelled by the sender',
        status: 'cancelled',
      });
    }
    await save({before, after});
    // A parcel that the operator has scanned was handed over, even if its code wasn't used.
    const closed = closeSubmission(
      submission,
      after.status === 'cancelled' ? 'cancelled' : 'handedOver',
      time,
    );
    transaction.set(ref, closed);
    return closed;
  });

export const cancelSubmission = endpoint(
  'cancelSubmission',
  submissionRefSchema,
  async ({submissionId}, context) => {
    const submission = await withdraw(context, context.uid, submissionId);
    if (submission.state === 'handedOver') {
      throw notPossible(
        'alreadyHandedOver',
        'This shipment was already handed over, so it can’t be cancelled.',
      );
    }
    return {submission};
  },
);

export const expireSubmissionsJob: Job = {
  name: 'expireSubmissions',
  // In the daytime, because senders are notified.
  schedule: '0 8 * * *',
  resources: {memory: '512MiB', timeoutSeconds: 1800},
  run: context =>
    sweep(
      submissions(context.db)
        .where('state', '==', 'submitted')
        .where('validUntil', '<', dayOf(context.now)),
      page =>
        pMap(page, ({userId, id}) => withdraw(context, userId, id), {
          concurrency: 10,
          stopOnError: false,
        }),
    ),
};
