import {Timestamp, type Firestore} from 'firebase-admin/firestore';
import {CODE_ALPHABET, CODE_LENGTH} from '@domain/sending/handoverCode';
import type {OrderList, Submission} from '@domain/sending/types';
import {addDays, dayOf, endOfDay} from '@domain/time/calendar';
import type {Day} from '@domain/time/types';
import {collection, readAll, type Writer} from '../core/collection';
import {randomCode} from '../core/randomCode';
import {notFound} from '../core/refusal';
import type {UserContext} from '../core/services';

export const submissions = collection<Submission>('submissions');

export const orderLists = collection<{
  list: OrderList;
  userId: string;
  day: Day;
  deleteAt: Timestamp;
}>('orderLists');

export async function readTodaysOrderLists({db, uid, now}: UserContext) {
  const documents = await readAll(
    orderLists(db).where('userId', '==', uid).where('day', '==', dayOf(now)),
  );
  return documents.map(({list}) => list);
}

interface CounterCode {
  submissionIds: string[];
  validUntil: Day;
  /** Only for an order list, which works at one office. */
  place?: {id: string; name: string};
}

/** Handover and order-list codes share one collection, so no code can mean two things. */
export const counterCodes = collection<CounterCode & {deleteAt: Timestamp}>(
  'counterCodes',
);

// A dead code is kept for a while, so that the counter can tell why it doesn't work.
export const cleanUpAfter = (day: Day) =>
  Timestamp.fromDate(new Date(endOfDay(addDays(day, 30))));

/** A code that is taken makes the write conflict, and the work starts over. */
export function issueCode(writer: Writer, db: Firestore, meaning: CounterCode) {
  const code = randomCode(CODE_ALPHABET, CODE_LENGTH);
  writer.create(counterCodes(db).doc(code), {
    ...meaning,
    deleteAt: cleanUpAfter(meaning.validUntil),
  });
  return code;
}

/** Anyone else's submission is as good as missing. */
export function requireOwn(submission: Submission | undefined, uid: string) {
  if (submission?.userId !== uid) {
    throw notFound('submissionNotFound', 'This shipment is not one of yours.');
  }
  return submission;
}
