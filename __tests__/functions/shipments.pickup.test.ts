import {randomUUID} from 'node:crypto';
import {formatCode} from '@domain/format';
import {MINUTE_MS} from '@domain/time/durations';
import {TRACKING_NUMBER} from '../support/parcels';
import {expectError, getConcurrentOutcomes} from './support/backend';
import {OFFICE, OTHER_OFFICE, setUpScenario} from './support/scenario';

const PICKUP = {
  trackingNumber: TRACKING_NUMBER,
  recipientName: 'Mária',
  codAmountEur: 34.9,
};

const {backend, operator, verifyContact, recordScan, listShipments} =
  setUpScenario();

let deliveryNumber;

const releaseParcel = (overrides = {}) =>
  operator.call('releaseParcel', {
    placeId: OFFICE.id,
    deliveryNumber,
    requestId: randomUUID(),
    ...overrides,
  });

beforeEach(async () => {
  await verifyContact();
  await recordScan('stored', PICKUP);
  [{deliveryNumber}] = await listShipments();
});

test('findPickup accepts the number as displayed', async () => {
  expect(
    await operator.call('findPickup', {
      placeId: OFFICE.id,
      deliveryNumber: formatCode(deliveryNumber),
    }),
  ).toEqual(PICKUP);
});

test('a release delivers the parcel and removes its number', async () => {
  await releaseParcel();
  const [shipment] = await listShipments();
  expect(shipment.status).toBe('delivered');
  expect(shipment.deliveryNumber).toBeUndefined();
});

test('the counter can release by tracking number', async () => {
  expect(
    await releaseParcel({
      deliveryNumber: null,
      trackingNumber: TRACKING_NUMBER,
    }),
  ).toEqual(PICKUP);
});

test('a number works once, also under concurrent requests', async () => {
  const outcomes = await getConcurrentOutcomes(2, () => releaseParcel());
  expect(outcomes.sort()).toEqual(['ok', 'pickupNotFound']);
});

test('a retry with the same requestId returns the first result', async () => {
  const requestId = randomUUID();
  await releaseParcel({requestId});
  expect(await releaseParcel({requestId})).toEqual(PICKUP);
});

test('the number releases nothing at another place', () =>
  expectError(releaseParcel({placeId: OTHER_OFFICE.id}), 'pickupNotFound'));

test('the number releases nothing after the parcel is stored again', async () => {
  await recordScan('inTransit');
  await recordScan('stored');
  await expectError(releaseParcel(), 'pickupNotFound');
});

test('the number releases nothing after the contact changes owner', async () => {
  backend.advanceClock(MINUTE_MS);
  await verifyContact(await backend.createUser());
  await expectError(releaseParcel(), 'pickupNotFound');
});

test('no response to a follower contains the number', async () => {
  const follower = await backend.createUser();
  const {shipment} = await follower.call('addShipment', {
    trackingNumber: TRACKING_NUMBER,
  });
  const input = {
    shipmentId: shipment.id,
    nickname: 'Boots',
    type: 'extendStorage',
    requestId: randomUUID(),
  };
  const responses = [shipment];
  for (const name of [
    'getShipments',
    'getShipment',
    'updateShipment',
    'requestChange',
  ]) {
    responses.push(await follower.call(name, input));
  }
  expect(JSON.stringify(responses)).not.toContain(deliveryNumber);
});
