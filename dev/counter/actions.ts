import type {Caller} from '@domain/api/calls';
import {formatEur} from '@domain/format';
import {compact} from '@domain/input/text';
import type {Place, TemporaryChange} from '@domain/place/types';
import type {Handover} from '@domain/sending/types';
import type {Pickup} from '@domain/shipment/types';
import {dayOf} from '@domain/time/calendar';
import {callDev} from '../client/call';
import {
  createScanEvent,
  SCAN_DESCRIPTIONS,
  type ScanStatus,
} from '../client/scans';

interface CounterContext {
  call: Caller;
  place: Pick<Place, 'id' | 'name'>;
  readField(name: string): string;
}

type Action = (
  counter: CounterContext,
) => Promise<{text: string; trackingNumber?: string}>;

const createRequestIdField = () => ({requestId: crypto.randomUUID()});

const readHandoverQuery = ({place, readField}: CounterContext) => ({
  placeId: place.id,
  code: readField('code'),
});

function readPickupQuery({place, readField}: CounterContext) {
  const number = compact(readField('number'));
  return {
    placeId: place.id,
    [number.length < 10 ? 'deliveryNumber' : 'trackingNumber']: number,
  };
}

const formatHandover = (verb: string, {submissions, totalEur}: Handover) => ({
  trackingNumber: submissions[0]?.trackingNumber,
  text: [
    ...submissions.map(
      item => `${verb} ${item.trackingNumber} for ${item.recipient.name}.`,
    ),
    `To pay: ${formatEur(totalEur)}`,
  ].join('\n'),
});

const formatPickup = (
  verb: string,
  {trackingNumber, recipientName = 'its recipient', codAmountEur = 0}: Pickup,
) => ({
  text: `${verb} ${trackingNumber} for ${recipientName}.\nTo pay: ${formatEur(codAmountEur)}`,
});

const createScanAction =
  (status: ScanStatus): Action =>
  async ({call, place, readField}) => {
    const {refused} = await call('recordParcels', {
      parcels: [
        {
          trackingNumber: readField('trackingNumber'),
          recipientPhone: readField('recipientPhone'),
          events: [createScanEvent(status, place)],
        },
      ],
    });
    if (refused[0]) {
      throw new Error(refused[0].reason);
    }
    return {text: `${SCAN_DESCRIPTIONS[status]} at ${place.name}.`};
  };

const createHoursAction =
  (text: string, changes: Omit<TemporaryChange, 'date'>[]): Action =>
  async ({call, place: {id}}) => {
    const date = dayOf(new Date());
    const {place} = await call('getPlace', {placeId: id});
    const temporaryChanges = [
      ...place.temporaryChanges.filter(change => change.date !== date),
      ...changes.map(change => ({...change, date})),
    ];
    await call('importPlaces', {places: [{id, temporaryChanges}]});
    return {text: `${place.name} ${text}.`};
  };

const createJobAction =
  (name: string): Action =>
  async () => {
    await callDev('devRunJob', {name});
    return {text: 'The job has run.'};
  };

/** Keyed by the `value` attribute of the submit button. */
export const ACTIONS: Record<string, Action> = {
  findHandover: async counter =>
    formatHandover(
      'Found',
      await counter.call('findHandover', readHandoverQuery(counter)),
    ),
  acceptHandover: async counter =>
    formatHandover(
      'Accepted',
      await counter.call('acceptHandover', {
        ...readHandoverQuery(counter),
        ...createRequestIdField(),
      }),
    ),
  findPickup: async counter =>
    formatPickup(
      'Found',
      await counter.call('findPickup', readPickupQuery(counter)),
    ),
  releaseParcel: async counter =>
    formatPickup(
      'Released',
      await counter.call('releaseParcel', {
        ...readPickupQuery(counter),
        ...createRequestIdField(),
      }),
    ),
  stored: createScanAction('stored'),
  inTransit: createScanAction('inTransit'),
  outForDelivery: createScanAction('outForDelivery'),
  delivered: createScanAction('delivered'),
  returned: createScanAction('returned'),
  async reportQueue({call, place, readField}) {
    const count = Number(readField('count'));
    await call('reportQueue', {placeId: place.id, count});
    return {text: `${count} in line at ${place.name}.`};
  },
  closeToday: createHoursAction('is closed for today', [
    {note: 'Technical maintenance.'},
  ]),
  reopen: createHoursAction('has its usual hours', []),
  storageReminders: createJobAction('storageReminders'),
  expireSubmissions: createJobAction('expireSubmissions'),
};
