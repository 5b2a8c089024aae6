import {MINUTE_MS} from '@domain/time/durations';
import {PHONE, TRACKING_NUMBER} from '../support/parcels';
import {setUpScenario} from './support/scenario';

const {
  backend,
  user,
  sendCode,
  verifyContact,
  recordScan,
  listShipments,
  submitShipment,
} = setUpScenario();

const addShipment = async () =>
  (await user.call('addShipment', {trackingNumber: TRACKING_NUMBER})).shipment;

const COLLECTABLE_SHIPMENT = {
  trackingNumber: TRACKING_NUMBER,
  direction: 'incoming',
  deliveryNumber: expect.stringMatching(/^\d{8}$/),
};

test('links a parcel recorded after the verification', async () => {
  await verifyContact();
  await recordScan('stored', {recipientPhone: '0903 123 456'});
  expect(await listShipments()).toMatchObject([COLLECTABLE_SHIPMENT]);
});

test('links a parcel recorded before the verification', async () => {
  await recordScan('stored');
  await verifyContact();
  expect(await listShipments()).toMatchObject([COLLECTABLE_SHIPMENT]);
});

test('links a parcel recorded concurrently with the verification', async () => {
  const input = await sendCode();
  await Promise.all([recordScan('stored'), user.call('confirmCode', input)]);
  expect(await listShipments()).toMatchObject([COLLECTABLE_SHIPMENT]);
});

test('links by e-mail regardless of letter case', async () => {
  await verifyContact(user, 'jana@example.sk');
  await recordScan('stored', {
    recipientPhone: null,
    recipientEmail: 'Jana@Example.SK',
  });
  expect(await listShipments()).toMatchObject([COLLECTABLE_SHIPMENT]);
});

test('does not link by an unconfirmed contact or the sign-up e-mail', async () => {
  await sendCode();
  await recordScan('stored', {recipientEmail: user.email});
  expect(await listShipments()).toEqual([]);
});

test('verification does not link finished parcels', async () => {
  await recordScan('delivered');
  await verifyContact();
  expect(await listShipments()).toEqual([]);
});

test('verification upgrades a followed shipment in place', async () => {
  await recordScan('stored');
  const followedShipment = await addShipment();
  await verifyContact();
  expect(followedShipment.deliveryNumber).toBeUndefined();
  expect(await listShipments()).toMatchObject([
    {...COLLECTABLE_SHIPMENT, id: followedShipment.id},
  ]);
});

test('a parcel sent to oneself is both incoming and outgoing', async () => {
  await verifyContact();
  await submitShipment({recipientPhone: PHONE});
  expect(
    (await listShipments()).map(({direction}) => direction).sort(),
  ).toEqual(['incoming', 'outgoing']);
});

describe('with a linked, stored parcel', () => {
  let contact;
  let shipment;

  beforeEach(async () => {
    contact = await verifyContact();
    await recordScan('stored');
    [shipment] = await listShipments();
    backend.advanceClock(MINUTE_MS);
  });

  test('removing the contact keeps that shipment and links no new one', async () => {
    await user.call('removeContact', {contactId: contact.id});
    await recordScan('stored', {trackingNumber: '1234567890'});
    expect(await listShipments()).toMatchObject([
      {id: shipment.id, deliveryNumber: shipment.deliveryNumber},
    ]);
  });

  test('the previous owner of the contact becomes a follower', async () => {
    await verifyContact(await backend.createUser());
    const [followedShipment] = await listShipments();
    expect(followedShipment.role).toBe('follower');
    expect(followedShipment.deliveryNumber).toBeUndefined();
  });

  test('a new owner of the contact gets a new delivery number', async () => {
    const newOwner = await backend.createUser();
    await verifyContact(newOwner);
    const [newShipment] = await listShipments(newOwner);
    expect(newShipment).toMatchObject(COLLECTABLE_SHIPMENT);
    expect(newShipment.deliveryNumber).not.toBe(shipment.deliveryNumber);
  });

  test('a corrected recipient phone makes the user a follower', async () => {
    await recordScan('stored', {recipientPhone: '0905 000 111'});
    expect(await listShipments()).toMatchObject([{role: 'follower'}]);
  });

  test('a deleted shipment is not linked again automatically', async () => {
    await user.call('deleteShipment', {shipmentId: shipment.id});
    await recordScan('inTransit');
    expect(await listShipments()).toEqual([]);
  });

  test('a deleted shipment is restored by adding it manually', async () => {
    await user.call('deleteShipment', {shipmentId: shipment.id});
    expect(await addShipment()).toMatchObject(COLLECTABLE_SHIPMENT);
  });
});
