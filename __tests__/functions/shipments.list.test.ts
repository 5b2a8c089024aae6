import {createScanEvent} from '../../dev/client/scans';
import {PHONE, TRACKING_NUMBER} from '../support/parcels';
import {expectError} from './support/backend';
import {OFFICE, setUpScenario} from './support/scenario';

const {backend, operator, user, verifyContact, recordScan, listShipments} =
  setUpScenario();

const addShipment = (overrides = {}, account = user) =>
  account.call('addShipment', {trackingNumber: TRACKING_NUMBER, ...overrides});

test('an unknown number is saved as pending', async () => {
  expect(await addShipment({trackingNumber: 'rr123456785sk'})).toMatchObject({
    existed: false,
    shipment: {trackingNumber: TRACKING_NUMBER, status: 'pending'},
  });
});

test('a pending shipment is updated when its parcel is recorded', async () => {
  await addShipment({nickname: 'Boots'});
  await recordScan('inTransit');
  expect(await listShipments()).toMatchObject([
    {nickname: 'Boots', status: 'inTransit'},
  ]);
});

test('a duplicate returns the existing shipment', async () => {
  const {shipment} = await addShipment({nickname: 'Boots'});
  expect(await addShipment()).toEqual({shipment, existed: true});
});

test('a nickname over 60 characters is rejected', () =>
  expectError(addShipment({nickname: 'a'.repeat(61)}), 'invalidInput', {
    field: 'nickname',
  }));

test.each([
  ['Lamp', 'Lamp'],
  ['', undefined],
  [null, 'Boots'],
])('updating the nickname with %j gives %j', async (nickname, expected) => {
  const {shipment} = await addShipment({nickname: 'Boots'});
  await user.call('updateShipment', {shipmentId: shipment.id, nickname});
  expect((await listShipments())[0].nickname).toBe(expected);
});

test("deleting affects only the caller's list", async () => {
  const otherUser = await backend.createUser();
  await addShipment({}, otherUser);
  const {shipment} = await addShipment();
  await user.call('deleteShipment', {shipmentId: shipment.id});
  expect(await listShipments()).toHaveLength(0);
  expect(await listShipments(otherUser)).toHaveLength(1);
});

test('the list includes the storage places', async () => {
  await verifyContact();
  await recordScan('stored');
  expect((await user.call('getShipments')).places).toEqual([OFFICE]);
});

test('the first page has all active and 50 finished shipments; the cursor returns the rest', async () => {
  await verifyContact();
  await operator.call('recordParcels', {
    parcels: Array.from({length: 130}, (_, index) => ({
      trackingNumber: String(1_000_000_000 + index),
      recipientPhone: PHONE,
      events: [
        createScanEvent(index < 60 ? 'inTransit' : 'delivered', OFFICE, {
          time: backend.getTime(),
        }),
      ],
    })),
  });

  const firstPage = await user.call('getShipments');
  const lastPage = await user.call('getShipments', {cursor: firstPage.cursor});

  expect([firstPage.shipments.length, lastPage.shipments.length]).toEqual([
    110, 20,
  ]);
  expect(
    new Set([...firstPage.shipments, ...lastPage.shipments].map(({id}) => id))
      .size,
  ).toBe(130);
  expect(lastPage.cursor).toBeUndefined();
});
