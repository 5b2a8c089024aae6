import {queueSchema} from '@domain/place/schemas';
import {endpoint} from '../core/endpoint';
import {notPossible} from '../core/refusal';
import {queues, requirePlace} from './store';

export const reportQueue = endpoint(
  'reportQueue',
  queueSchema,
  async ({placeId, count}, {db, now}) => {
    if (!(await requirePlace(db, placeId)).hasCallingSystem) {
      throw notPossible(
        'noCallingSystem',
        'This place has no calling system.',
        {field: 'placeId'},
      );
    }
    await queues(db)
      .doc(placeId)
      .set({queueCount: count, queueUpdatedAt: now.toISOString()});
    return {};
  },
);
