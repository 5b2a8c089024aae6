import {Timestamp, type Transaction} from 'firebase-admin/firestore';
import type {CallName} from '@domain/api/calls';
import {DAY_MS} from '@domain/time/durations';
import {collection} from './collection';
import {digest} from './digest';
import {conflict} from './refusal';
import type {UserContext} from './services';

const REMEMBERED_MS = 30 * DAY_MS;

export const requests = collection<{
  userId: string;
  fingerprint: string;
  resultJson: string;
  deleteAt: Timestamp;
}>('requests');

/**
 * Does `work` once per `requestId`. The same request again gets the first result;
 * the same id with other content is refused.
 */
export async function once<Result extends object>(
  transaction: Transaction,
  {db, uid, now}: UserContext,
  request: {call: CallName; requestId: string},
  work: () => Promise<Result>,
): Promise<Result> {
  const ref = requests(db).doc(digest(uid, request.requestId));
  const fingerprint = digest(request);
  const earlier = (await transaction.get(ref)).data();
  if (earlier?.fingerprint === fingerprint) {
    return JSON.parse(earlier.resultJson);
  }
  if (earlier) {
    throw conflict(
      'requestIdReused',
      'This request was already made with other details.',
      {field: 'requestId'},
    );
  }
  const result = await work();
  transaction.set(ref, {
    userId: uid,
    fingerprint,
    resultJson: JSON.stringify(result),
    deleteAt: Timestamp.fromMillis(now.getTime() + REMEMBERED_MS),
  });
  return result;
}
