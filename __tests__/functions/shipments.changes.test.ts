import {randomUUID} from 'node:crypto';
import {TRACKING_NUMBER} from '../support/parcels';
import {RECIPIENT_ADDRESS} from '../support/sending';
import {OTHER_OFFICE, setUpScenario} from './support/scenario';

const EXTENSION = {type: 'extendStorage'};
const REDIRECT = {type: 'redirect', targetPlaceId: OTHER_OFFICE.id};

const {
  backend,
  operator,
  user,
  verifyContact,
  recordScan,
  listShipments,
  requestChange,
} = setUpScenario();

let shipmentId;

beforeEach(async () => {
  await verifyContact();
  await recordScan('stored');
  [{id: shipmentId}] = await listShipments();
});

describe('extendStorage', () => {
  test('adds 7 days', async () => {
    expect(
      (await requestChange(shipmentId, EXTENSION)).shipment.storageEndsAt,
    ).toBe('2027-01-17');
  });

  test('two concurrent requests give one extension', async () => {
    const results = await Promise.all([
      requestChange(shipmentId, EXTENSION),
      requestChange(shipmentId, EXTENSION),
    ]);
    expect(results.map(({change}) => change.state).sort()).toEqual([
      'accepted',
      'rejected',
    ]);
    expect(await listShipments()).toMatchObject([
      {storageEndsAt: '2027-01-17'},
    ]);
  });

  test('a retry with the same requestId returns the first result', async () => {
    const request = {...EXTENSION, requestId: randomUUID()};
    const firstResult = await requestChange(shipmentId, request);
    expect(await requestChange(shipmentId, request)).toEqual(firstResult);
  });

  test('deleting and adding the shipment does not allow a second extension', async () => {
    await requestChange(shipmentId, EXTENSION);
    await user.call('deleteShipment', {shipmentId});
    await user.call('addShipment', {trackingNumber: TRACKING_NUMBER});
    expect((await requestChange(shipmentId, EXTENSION)).change).toMatchObject({
      state: 'rejected',
      reason: 'Storage can be extended only once.',
    });
  });
});

describe('redirect', () => {
  test('puts a stored item in transit and removes its number', async () => {
    const {shipment} = await requestChange(shipmentId, REDIRECT);
    expect(shipment.status).toBe('inTransit');
    expect(shipment.deliveryNumber).toBeUndefined();
  });

  test('does not expose the address in the timeline', async () => {
    const {shipment} = await requestChange(shipmentId, {
      type: 'redirect',
      targetAddress: RECIPIENT_ADDRESS,
    });
    expect(shipment.events[0].description).toBe(
      'Redirected to another address',
    );
  });

  test('is rejected for a follower', async () => {
    const follower = await backend.createUser();
    const {shipment} = await follower.call('addShipment', {
      trackingNumber: TRACKING_NUMBER,
    });
    expect(await requestChange(shipment.id, REDIRECT, follower)).toMatchObject({
      change: {state: 'rejected'},
      shipment,
    });
  });

  test('is rejected while the item is out for delivery', async () => {
    await recordScan('outForDelivery');
    expect((await requestChange(shipmentId, REDIRECT)).change.state).toBe(
      'rejected',
    );
  });
});

test.each([
  ['2027-01-07', 'rejected'],
  ['2027-01-08', 'accepted'],
  ['2027-01-09', 'rejected'],
  ['2027-01-14', 'accepted'],
  ['2027-01-15', 'rejected'],
])('changeDate to %s is %s', async (newDate, expectedState) => {
  await recordScan('inTransit');
  expect(
    (await requestChange(shipmentId, {type: 'changeDate', newDate})).change
      .state,
  ).toBe(expectedState);
});

describe('getChangeRequests', () => {
  test('returns only accepted changes', async () => {
    await requestChange(shipmentId, EXTENSION);
    await requestChange(shipmentId, EXTENSION);
    expect((await operator.call('getChangeRequests')).changes).toMatchObject([
      {...EXTENSION, trackingNumber: TRACKING_NUMBER},
    ]);
  });

  test('returns the changes made after the cursor', async () => {
    await requestChange(shipmentId, EXTENSION);
    const {cursor} = await operator.call('getChangeRequests');
    await requestChange(shipmentId, REDIRECT);
    expect(
      (await operator.call('getChangeRequests', {cursor})).changes,
    ).toMatchObject([REDIRECT]);
  });
});
