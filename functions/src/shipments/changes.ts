import {FieldValue, type Timestamp} from 'firebase-admin/firestore';
import {pageInput} from '@domain/input/fields';
import {applyChange} from '@domain/shipment/changes';
import {roleOf} from '@domain/shipment/links';
import {changeSchema} from '@domain/shipment/schemas';
import type {ChangeRequest} from '@domain/shipment/types';
import {shipmentViewer} from '@domain/shipment/view';
import {collection} from '../core/collection';
import {endpoint} from '../core/endpoint';
import {once} from '../core/once';
import {readPage} from '../core/paging';
import {requirePlace} from '../places/store';
import {editParcels} from './editParcels';
import {requireShipment} from './store';

const acceptedChanges = collection<{
  change: ChangeRequest & {trackingNumber: string};
  /** The time of the write, so that a reader's cursor skips no slow request. */
  recordedAt: Timestamp;
}>('acceptedChanges');

export const requestChange = endpoint(
  'requestChange',
  changeSchema,
  async (input, context) => {
    const {db, now} = context;
    const {requestId, ...target} = input;
    const place = target.targetPlaceId
      ? await requirePlace(db, target.targetPlaceId)
      : undefined;
    const request = {...target, id: requestId, createdAt: now.toISOString()};

    return editParcels(context, async (transaction, save) => {
      const {parcel, link} = await requireShipment(
        context,
        input.shipmentId,
        transaction,
      );
      let after = parcel;
      // Only the verdict is remembered: a repeat must not replay a delivery number.
      const change = await once<ChangeRequest>(
        transaction,
        context,
        {call: 'requestChange', ...input},
        async () => {
          const outcome = applyChange(
            parcel,
            roleOf(parcel, link),
            {...target, place},
            now,
          );
          if ('reason' in outcome) {
            return {...request, state: 'rejected', reason: outcome.reason};
          }
          after = outcome.changed;
          await save({before: parcel, after});
          const accepted = {...request, state: 'accepted'} as const;
          transaction.create(acceptedChanges(db).doc(), {
            change: {...accepted, trackingNumber: parcel.trackingNumber},
            recordedAt: FieldValue.serverTimestamp(),
          });
          return accepted;
        },
      );
      return {change, shipment: shipmentViewer(now)(after, link)};
    });
  },
);

export const getChangeRequests = endpoint(
  'getChangeRequests',
  pageInput,
  async ({cursor}, {db}) => {
    const {items, lastId} = await readPage(acceptedChanges(db), {
      orderBy: ['recordedAt', 'asc'],
      cursor,
    });
    // The last page has a cursor too, from which the operator asks for what came since.
    return {changes: items.map(item => item.change), cursor: lastId};
  },
);
