import {randomInt, randomUUID} from 'node:crypto';
import {s10Number} from '@domain/shipment/trackingNumber';
import {addDays, dayOf} from '@domain/time/calendar';
import {signIn} from '../../../dev/client/accounts';
import {createCaller} from '../../../dev/client/call';
import {createScanEvent} from '../../../dev/client/scans';
import {LOGINS} from '../../../dev/sample/logins';
import {buildPlace} from '../../support/places';

/** The sample data has an office with this id and position. */
export const OFFICE = buildPlace();

export const getDayFromToday = (dayCount: number) =>
  addDays(dayOf(new Date()), dayCount);

export async function callAsOperator(name, input): Promise<any> {
  const {token} = await signIn(LOGINS.operator);
  return createCaller(token)(name, input);
}

/** Records one scan and returns the parcel's tracking number. */
export async function recordParcel(
  status,
  {
    place = OFFICE,
    storageEndsAt,
    trackingNumber = s10Number(
      'RR',
      String(randomInt(10_000_000, 100_000_000)),
    ),
    ...fields
  }: any = {},
) {
  const {refused} = await callAsOperator('recordParcels', {
    parcels: [
      {
        trackingNumber,
        events: [createScanEvent(status, place, {storageEndsAt})],
        ...fields,
      },
    ],
  });
  if (refused.length > 0) {
    throw new Error(
      `recordParcels rejected ${trackingNumber}: ${refused[0].reason}`,
    );
  }
  return trackingNumber;
}

/** Imports an office whose name is one unique, searchable word. */
export async function createOffice(overrides = {}) {
  const id = `Office${randomUUID().slice(0, 8)}`;
  const place = buildPlace({
    id,
    name: id,
    lat: 48.5,
    lon: 20,
    address: {...OFFICE.address, town: 'Tisovec', postcode: '98061'},
    ...overrides,
  });
  await callAsOperator('importPlaces', {places: [place]});
  return place;
}
