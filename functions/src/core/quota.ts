import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import {formatCount} from '@domain/format';
import {HOUR_MS} from '@domain/time/durations';
import {collection, type Writer} from './collection';
import {digest} from './digest';
import {readDocument} from './readDocument';
import {overLimit} from './refusal';
import type {Context, UserContext} from './services';

export interface Limit {
  count: number;
  windowMs: number;
  code: string;
  reason: string;
}

const quotas = collection<{uses: number[]; deleteAt: Timestamp}>('quotas');

/**
 * Reads how much of its sliding limits `key` has used. `count` refuses past a limit; otherwise
 * it adds this use to a write, which conflicts if another use was counted meanwhile.
 */
export async function readQuota(
  {db, now}: Context,
  key: string[],
  limits: Limit[],
) {
  const ref = quotas(db).doc(digest(key));
  const quota = await readDocument(ref);
  const uses = quota.data()?.uses ?? [];
  const usesWithin = (windowMs: number) =>
    uses.filter(time => time > now.getTime() - windowMs);

  const longestMs = Math.max(...limits.map(limit => limit.windowMs));
  const counted = {
    uses: [...usesWithin(longestMs), now.getTime()],
    deleteAt: Timestamp.fromMillis(now.getTime() + longestMs),
  };
  return {
    count(writer: Writer) {
      const reached = limits.find(
        limit => usesWithin(limit.windowMs).length >= limit.count,
      );
      if (reached) {
        throw overLimit(reached.code, reached.reason);
      }
      return quota.exists
        ? writer.update(ref, counted, {lastUpdateTime: quota.updateTime})
        : writer.create(ref, counted);
    },
    giveBack: () => ref.update({uses: FieldValue.arrayRemove(now.getTime())}),
  };
}

const SHIPMENTS_AN_HOUR = 300;

export const readShipmentQuota = (
  context: UserContext,
  verb: 'add' | 'submit',
) =>
  readQuota(
    context,
    [verb, context.uid],
    [
      {
        count: SHIPMENTS_AN_HOUR,
        windowMs: HOUR_MS,
        code: 'hourlyLimit',
        reason: `You can ${verb} at most ${formatCount(SHIPMENTS_AN_HOUR)} shipments an hour. Please try again later.`,
      },
    ],
  );
