import {createScanEvent} from '../../dev/client/scans';
import {OFFICE, setUpScenario} from './support/scenario';

const {
  backend,
  user,
  verifyContact,
  registerDevice,
  recordScan,
  listShipments,
  submitShipment,
  getPushMessages,
} = setUpScenario();

const setPrefs = prefs =>
  backend.db.doc(`notificationPrefs/${user.uid}`).set(prefs);

beforeEach(async () => {
  await verifyContact();
  await registerDevice();
});

test('the same event three times sends one notification', async () => {
  const events = [createScanEvent('stored', OFFICE)];
  for (let count = 0; count < 3; count++) {
    await recordScan('stored', {events});
  }
  expect(getPushMessages('statusChange')).toMatchObject([
    {title: 'Ready for pickup', userId: user.uid},
  ]);
});

test('a notification does not contain the delivery number', async () => {
  await recordScan('stored');
  const [{deliveryNumber}] = await listShipments();
  expect(JSON.stringify(getPushMessages('statusChange')[0])).not.toContain(
    deliveryNumber,
  );
});

test('status notifications obey their switch', async () => {
  await setPrefs({statusChange: false});
  await recordScan('stored');
  expect(backend.push.send).not.toHaveBeenCalled();
});

test.each([
  [true, true, 1],
  [false, true, 0],
  [true, false, 0],
])(
  'notifyOnDelivery=%s with the delivery switch %s sends %i',
  async (notifyOnDelivery, delivery, expectedCount) => {
    await setPrefs({delivery});
    const {trackingNumber} = await submitShipment({notifyOnDelivery});
    await recordScan('delivered', {trackingNumber, recipientPhone: null});
    expect(getPushMessages('delivery')).toHaveLength(expectedCount);
  },
);

test('a token belongs to the last user who registered it', async () => {
  await registerDevice(await backend.createUser());
  await recordScan('stored');
  expect(backend.push.send).not.toHaveBeenCalled();
});

test('an unregistered device receives nothing', async () => {
  await user.call('unregisterDevice', {
    pushToken: 'token',
    platform: 'android',
  });
  await recordScan('stored');
  expect(backend.push.send).not.toHaveBeenCalled();
});

test("a user cannot unregister another user's device", async () => {
  const otherUser = await backend.createUser();
  await otherUser.call('unregisterDevice', {
    pushToken: 'token',
    platform: 'android',
  });
  await recordScan('stored');
  expect(backend.push.send).toHaveBeenCalledTimes(1);
});

describe('reportNearby', () => {
  async function reportNearby() {
    const [{id: shipmentId}] = await listShipments();
    return (await user.call('reportNearby', {shipmentId})).sent;
  }

  beforeEach(() => recordScan('stored'));

  test('is off by default', async () => {
    expect(await reportNearby()).toBe(false);
  });

  test('sends once per Bratislava day', async () => {
    await setPrefs({nearby: true});
    expect(await reportNearby()).toBe(true);
    backend.setClock('2027-01-07T22:59:00Z');
    expect(await reportNearby()).toBe(false);
    backend.setClock('2027-01-07T23:00:00Z');
    expect(await reportNearby()).toBe(true);
  });

  test('sends nothing for an item that is not stored', async () => {
    await setPrefs({nearby: true});
    await recordScan('inTransit');
    expect(await reportNearby()).toBe(false);
  });
});
