import {
  FieldValue,
  type Firestore,
  type Timestamp,
} from 'firebase-admin/firestore';
import {collection} from '../../functions/src/core/collection';
import type {Services} from '../../functions/src/core/services';
import type {OutboxMessage} from './devCalls';

// `sentAt` follows the dev clock, which can stand still, so order has its own field.
const outbox = collection<OutboxMessage & {order: Timestamp}>('devOutbox');

/** Mail, SMS and push senders that write to a collection instead of sending. */
export function createOutboxSenders(
  db: Firestore,
  clock: Services['clock'],
): Pick<Services, 'mail' | 'sms' | 'push'> {
  async function record(message: Omit<OutboxMessage, 'sentAt'>) {
    await outbox(db).add({
      ...message,
      sentAt: (await clock.now()).toISOString(),
      order: FieldValue.serverTimestamp(),
    });
  }
  return {
    mail: {send: ({to, text}) => record({channel: 'mail', to, text})},
    sms: {send: ({to, text}) => record({channel: 'sms', to, text})},
    push: {
      send: ({pushToken}, push) =>
        record({
          channel: 'push',
          to: pushToken,
          text: `${push.title}: ${push.body}`,
          push,
        }),
    },
  };
}

export async function readOutbox(db: Firestore, to?: string) {
  const {docs} = await (to ? outbox(db).where('to', '==', to) : outbox(db))
    .orderBy('order', 'desc')
    .select('channel', 'to', 'text', 'sentAt', 'push')
    .limit(200)
    .get();
  return docs.map(doc => doc.data());
}
