import {deviceSchema} from '@domain/notification/schemas';
import {digest} from '../core/digest';
import {endpoint} from '../core/endpoint';
import {devices} from './store';

export const registerDevice = endpoint(
  'registerDevice',
  deviceSchema,
  async (device, {db, uid}) => {
    await devices(db)
      .doc(digest(device.pushToken))
      .set({...device, userId: uid});
    return {};
  },
);

export const unregisterDevice = endpoint(
  'unregisterDevice',
  deviceSchema,
  async ({pushToken}, {db, uid}) => {
    const ref = devices(db).doc(digest(pushToken));
    await db.runTransaction(async transaction => {
      if ((await transaction.get(ref)).data()?.userId === uid) {
        transaction.delete(ref);
      }
    });
    return {};
  },
);
