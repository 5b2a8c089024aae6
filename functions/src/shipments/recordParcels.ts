import {HttpsError} from 'firebase-functions/https';
import pMap from 'p-map';
import type {CallOutput} from '@domain/api/calls';
import {withReport} from '@domain/shipment/events';
import {
  EVENT_LIMIT,
  parcelBatchSchema,
  parcelReportSchema,
} from '@domain/shipment/operatorSchemas';
import type {ParcelReport} from '@domain/shipment/types';
import {chunksOf} from '../core/chunks';
import {endpoint} from '../core/endpoint';
import {parseInput} from '../core/parseInput';
import type {Context} from '../core/services';
import {editParcels} from './editParcels';
import {readParcels} from './store';

const PARCELS_PER_TRANSACTION = 100;

type Refused = CallOutput<'recordParcels'>['refused'];

/** Groups the valid reports by parcel, in their order of arrival. */
function sortOut(entries: ({trackingNumber?: unknown} | null | undefined)[]) {
  const reports = new Map<string, ParcelReport[]>();
  const refused: Refused = [];
  for (const entry of entries) {
    try {
      const report = parseInput(parcelReportSchema, entry);
      reports.set(report.trackingNumber, [
        ...(reports.get(report.trackingNumber) ?? []),
        report,
      ]);
    } catch (error) {
      if (!(error instanceof HttpsError)) {
        throw error;
      }
      const given = entry?.trackingNumber;
      refused.push({
        trackingNumber: typeof given === 'string' ? given.slice(0, 100) : '',
        reason: error.message,
      });
    }
  }
  return {reports, refused};
}

const recordChunk = (context: Context, chunk: [string, ParcelReport[]][]) =>
  editParcels(context, async (transaction, save) => {
    const parcelOf = await readParcels(
      context.db,
      chunk.map(([trackingNumber]) => trackingNumber),
      transaction,
    );
    const refused: Refused = [];
    const edits = chunk.map(([trackingNumber, reports]) => {
      const before = parcelOf(trackingNumber);
      const after = reports.reduce((parcel, report) => {
        const next = withReport(parcel, report);
        if (next.events.length > Math.max(EVENT_LIMIT, parcel.events.length)) {
          refused.push({
            trackingNumber,
            reason: `A parcel can have at most ${EVENT_LIMIT} events.`,
          });
          return parcel;
        }
        return next;
      }, before);
      return {before, after};
    });
    await save(...edits);
    return refused;
  });

export const recordParcels = endpoint(
  'recordParcels',
  parcelBatchSchema,
  async ({parcels}, context) => {
    const {reports, refused: malformed} = sortOut(parcels);
    const overfull = await pMap(
      chunksOf([...reports], PARCELS_PER_TRANSACTION),
      chunk => recordChunk(context, chunk),
    );
    const refused = [...malformed, ...overfull.flat()];
    return {recorded: parcels.length - refused.length, refused};
  },
  {memory: '512MiB', timeoutSeconds: 120},
);
