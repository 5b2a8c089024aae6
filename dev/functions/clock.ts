import type {Firestore} from 'firebase-admin/firestore';
import {collection} from '../../functions/src/core/collection';

const settings = collection<{now?: string}>('devSettings');

/** A clock that can be set. It lives in Firestore, since each function has its own process. */
export function createDevClock(db: Firestore) {
  const setting = settings(db).doc('clock');
  return {
    now: async () => new Date((await setting.get()).data()?.now ?? Date.now()),
    set: (now?: Date) => setting.set({now: now?.toISOString()}),
  };
}
