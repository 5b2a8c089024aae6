import {orderListSchema} from '@domain/sending/schemas';
import {submissionAsOf} from '@domain/sending/submission';
import {dayOf, endOfDay} from '@domain/time/calendar';
import {readByIds} from '../core/collection';
import {retryOnConflict} from '../core/conflicts';
import {endpoint} from '../core/endpoint';
import {once} from '../core/once';
import {notPossible} from '../core/refusal';
import {requirePlace} from '../places/store';
import {
  cleanUpAfter,
  issueCode,
  orderLists,
  requireOwn,
  submissions,
} from './store';

export const createOrderList = endpoint(
  'createOrderList',
  orderListSchema,
  (input, context) => {
    const {db, uid, now} = context;
    const {requestId, placeId, submissionIds} = input;
    const today = dayOf(now);

    return retryOnConflict(() =>
      db.runTransaction(transaction =>
        once(
          transaction,
          context,
          {call: 'createOrderList', ...input},
          async () => {
            const [{name, hasCallingSystem}, found] = await Promise.all([
              requirePlace(db, placeId),
              readByIds(db, submissions(db), submissionIds),
            ]);
            if (!hasCallingSystem) {
              throw notPossible(
                'noCallingSystem',
                'This place doesn’t take order lists.',
                {field: 'placeId'},
              );
            }
            const unfit = submissionIds
              .map(id => submissionAsOf(requireOwn(found.get(id), uid), today))
              .find(submission => submission.state !== 'submitted');
            if (unfit) {
              throw notPossible(
                'notSubmitted',
                `The shipment to ${unfit.recipient.name} is not waiting for handover.`,
                {
                  field: 'submissionIds',
                },
              );
            }

            const code = issueCode(transaction, db, {
              submissionIds,
              validUntil: today,
              place: {id: placeId, name},
            });
            const list = {
              id: requestId,
              userId: uid,
              placeId,
              placeName: name,
              submissionIds,
              code,
              createdAt: now.toISOString(),
              expiresAt: endOfDay(today),
            };
            transaction.create(orderLists(db).doc(code), {
              list,
              userId: uid,
              day: today,
              deleteAt: cleanUpAfter(today),
            });
            return {orderList: list};
          },
        ),
      ),
    );
  },
);
