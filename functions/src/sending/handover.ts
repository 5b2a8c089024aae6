import type {Transaction} from 'firebase-admin/firestore';
import type {CallInput} from '@domain/api/calls';
import {formatDay} from '@domain/format';
import {totalOf} from '@domain/sending/price';
import {acceptHandoverSchema, handoverSchema} from '@domain/sending/schemas';
import {closeSubmission, submissionAsOf} from '@domain/sending/submission';
import {withOwnEvent} from '@domain/shipment/events';
import {dayOf} from '@domain/time/calendar';
import {readByIds} from '../core/collection';
import {endpoint} from '../core/endpoint';
import {once} from '../core/once';
import {notFound, notPossible} from '../core/refusal';
import type {Context} from '../core/services';
import {requirePlace} from '../places/store';
import {editParcels} from '../shipments/editParcels';
import {readParcels} from '../shipments/store';
import {counterCodes, orderLists, submissions} from './store';

/** What a code can hand over now. Of a list, that is the items not yet handed over or cancelled. */
async function requireWaiting(
  {db, now}: Context,
  {placeId, code}: CallInput<'findHandover'>,
  transaction?: Transaction,
) {
  const today = dayOf(now);
  const [codeDoc, place] = await Promise.all([
    counterCodes(db).doc(code).get(),
    requirePlace(db, placeId),
  ]);
  const meaning = codeDoc.data();
  if (!meaning) {
    throw notFound('codeNotFound', 'There is no such code.', {field: 'code'});
  }
  if (meaning.validUntil < today) {
    throw notPossible(
      'codeExpired',
      `This code was valid until ${formatDay(meaning.validUntil)}.`,
    );
  }
  if (meaning.place && meaning.place.id !== placeId) {
    throw notPossible(
      'wrongPlace',
      `This order list is for ${meaning.place.name}.`,
    );
  }
  const found = await readByIds(
    transaction ?? db,
    submissions(db),
    meaning.submissionIds,
  );
  const all = [...found.values()].map(submission =>
    submissionAsOf(submission, today),
  );
  const waiting = all.filter(submission => submission.state === 'submitted');
  if (waiting.length === 0) {
    throw all.some(submission => submission.state === 'handedOver')
      ? notPossible('codeUsed', 'This code was already used.')
      : notPossible('codeCancelled', 'The sender has cancelled this code.');
  }
  return {waiting, place};
}

export const findHandover = endpoint(
  'findHandover',
  handoverSchema,
  async (input, context) => {
    const {waiting} = await requireWaiting(context, input);
    return {submissions: waiting, totalEur: totalOf(waiting)};
  },
);

export const acceptHandover = endpoint(
  'acceptHandover',
  acceptHandoverSchema,
  (input, context) =>
    editParcels(context, (transaction, save) =>
      once(
        transaction,
        context,
        {call: 'acceptHandover', ...input},
        async () => {
          const {db, now} = context;
          const time = now.toISOString();
          const {waiting, place} = await requireWaiting(
            context,
            input,
            transaction,
          );
          const numbers = waiting.flatMap(
            submission => submission.trackingNumber ?? [],
          );
          const parcelOf = await readParcels(db, numbers, transaction);
          await save(
            ...numbers.map(parcelOf).map(before => ({
              before,
              after: withOwnEvent(before, {
                time,
                code: 'HANDED_OVER',
                description: 'Accepted at the post office',
                placeName: place.name,
                status: 'accepted',
              }),
            })),
          );
          const accepted = waiting.map(submission =>
            closeSubmission(submission, 'handedOver', time),
          );
          for (const submission of accepted) {
            transaction.set(submissions(db).doc(submission.id), submission);
          }
          transaction.delete(orderLists(db).doc(input.code));
          return {submissions: accepted, totalEur: totalOf(accepted)};
        },
      ),
    ),
);
