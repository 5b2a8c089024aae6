import {Timestamp, type Firestore} from 'firebase-admin/firestore';
import pMap from 'p-map';
import {DEFAULT_NOTIFICATION_PREFS} from '@domain/account/types';
import type {PushMessage} from '@domain/notification/types';
import {DAY_MS} from '@domain/time/durations';
import {chunksOf} from '../core/chunks';
import {readAll, readByIds} from '../core/collection';
import {retryOnConflict} from '../core/conflicts';
import {digest} from '../core/digest';
import type {Context} from '../core/services';
import {devices, notificationPrefs, sentNotifications} from './store';

const REMEMBERED_MS = 7 * DAY_MS;
const VALUES_PER_IN_QUERY = 30;
const SENDS_AT_ONCE = 20;

/** The devices that should get a message: none when its switch is off. */
async function readAudience(db: Firestore, messages: PushMessage[]) {
  const userIds = [...new Set(messages.map(message => message.userId))];
  const [prefs, pages] = await Promise.all([
    readByIds(db, notificationPrefs(db), userIds),
    pMap(chunksOf(userIds, VALUES_PER_IN_QUERY), ids =>
      readAll(devices(db).where('userId', 'in', ids)),
    ),
  ]);
  const registered = pages.flat();
  return ({userId, kind}: PushMessage) =>
    (prefs.get(userId)?.[kind] ?? DEFAULT_NOTIFICATION_PREFS[kind])
      ? registered.filter(device => device.userId === userId)
      : [];
}

/** Marks messages as sent, and returns those that nobody had marked before. */
const claim = ({db, now}: Context, messages: PushMessage[]) =>
  retryOnConflict(async () => {
    const claimed = await readByIds(
      db,
      sentNotifications(db),
      messages.map(({key}) => digest(key)),
    );
    const fresh = messages.filter(({key}) => !claimed.has(digest(key)));
    if (fresh.length > 0) {
      const batch = db.batch();
      const deleteAt = Timestamp.fromMillis(now.getTime() + REMEMBERED_MS);
      for (const {key, userId} of fresh) {
        batch.create(sentNotifications(db).doc(digest(key)), {
          userId,
          deleteAt,
        });
      }
      await batch.commit();
    }
    return fresh;
  });

/**
 * Sends each message once, and returns how many went out. One that reached no device
 * doesn't stop the rest: it is freed for another try, and the failure is thrown at the end.
 */
export async function notify(context: Context, messages: PushMessage[]) {
  const {db, push} = context;
  if (!push) {
    return 0;
  }
  const devicesFor = await readAudience(db, messages);
  const due = await claim(
    context,
    messages.filter(message => devicesFor(message).length > 0),
  );
  await pMap(
    due,
    async message => {
      const sends = await Promise.allSettled(
        devicesFor(message).map(({pushToken, platform}) =>
          push.send({pushToken, platform}, message),
        ),
      );
      const failures = sends.flatMap(send =>
        send.status === 'rejected' ? [send.reason] : [],
      );
      if (failures.length === sends.length) {
        await sentNotifications(db).doc(digest(message.key)).delete();
        throw new AggregateError(failures, 'A notification reached no device');
      }
    },
    {concurrency: SENDS_AT_ONCE, stopOnError: false},
  );
  return due.length;
}
