import type {Transaction} from 'firebase-admin/firestore';
import type {CallInput} from '@domain/api/calls';
import {orderListSchema} from '@domain/sending/schemas';
import {submissionAsOf} from '@domain/sending/submission';
import {dayOf, endOfDay} from '@domain/time/calendar';
import {readByIds} from '../core/collection';
import {retryOnConflict} from '../core/conflicts';
import {endpoint} from '../core/endpoint';
import {once} from '../core/once';
import {notPossible} from '../core/refusal';
import type {UserContext} from '../core/services';
import {requirePlace} from '../places/store';
import {
  cleanUpAfter,
  issueCode,
  orderLists,
  readTodaysOrderLists,
  requireOwn,
  submissions,
} from './store';

type Input = CallInput<'createOrderList'>;

async function assertAllSubmitted(
  {db, uid, now}: UserContext,
  submissionIds: string[],
) {
  const submissionsById = await readByIds(db, submissions(db), submissionIds);
  for (const id of submissionIds) {
    const {state, recipient} = submissionAsOf(
      requireOwn(submissionsById.get(id), uid),
      dayOf(now),
    );
    if (state !== 'submitted') {
      throw notPossible(
        'notSubmitted',
        `The shipment to ${recipient.name} is not waiting for handover.`,
        {field: 'submissionIds'},
      );
    }
  }
}

async function findOrCreateOrderList(
  transaction: Transaction,
  context: UserContext,
  {requestId, placeId, submissionIds}: Input,
) {
  const {db, uid, now} = context;
  const [place, todaysLists] = await Promise.all([
    requirePlace(db, placeId),
    readTodaysOrderLists(context),
    assertAllSubmitted(context, submissionIds),
  ]);
  if (!place.hasCallingSystem) {
    throw notPossible(
      'noCallingSystem',
      'This place doesn’t take order lists.',
      {field: 'placeId'},
    );
  }
  // A retry after an app restart has a new requestId but the same content.
  const existingList = todaysLists.find(
    list =>
      list.placeId === placeId &&
      list.submissionIds.length === submissionIds.length &&
      list.submissionIds.every(id => submissionIds.includes(id)),
  );
  if (existingList) {
    return {orderList: existingList};
  }

  const today = dayOf(now);
  const code = issueCode(transaction, db, {
    submissionIds,
    validUntil: today,
    place: {id: placeId, name: place.name},
  });
  const orderList = {
    id: requestId,
    userId: uid,
    placeId,
    placeName: place.name,
    submissionIds,
    code,
    createdAt: now.toISOString(),
    expiresAt: endOfDay(today),
  };
  transaction.create(orderLists(db).doc(code), {
    list: orderList,
    userId: uid,
    day: today,
    deleteAt: cleanUpAfter(today),
  });
  return {orderList};
}

export const createOrderList = endpoint(
  'createOrderList',
  orderListSchema,
  (input, context) =>
    retryOnConflict(() =>
      context.db.runTransaction(transaction =>
        once(transaction, context, {call: 'createOrderList', ...input}, () =>
          findOrCreateOrderList(transaction, context, input),
        ),
      ),
    ),
);
