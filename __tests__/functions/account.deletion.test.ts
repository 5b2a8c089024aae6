import {randomUUID} from 'node:crypto';
import {TRACKING_NUMBER} from '../support/parcels';
import {expectError} from './support/backend';
import {buildSubmitInput, OFFICE, setUpScenario} from './support/scenario';

const {
  backend,
  user,
  sendCode,
  verifyContact,
  registerDevice,
  recordScan,
  submitShipment,
  acceptHandover,
} = setUpScenario();

let submission;

async function findPathsContaining(text: string) {
  const entries = Object.entries(await backend.dumpDatabase());
  return entries
    .filter(entry => JSON.stringify(entry).includes(text))
    .map(([path]) => path);
}

beforeEach(async () => {
  await backend.db.doc(`users/${user.uid}`).set({name: 'Mária'});
  await backend.db.doc(`notificationPrefs/${user.uid}`).set({nearby: true});
  await verifyContact();
  await sendCode(user, 'unconfirmed@example.sk');
  await registerDevice(user, 'push-token');
  await recordScan('stored');
  await user.call('addShipment', {
    trackingNumber: '1234567890',
    nickname: 'Private nickname',
  });
  await user.call(
    'saveDraft',
    buildSubmitInput({recipientEmail: 'draft@example.sk'}),
  );
  submission = await submitShipment();
  await user.call('createOrderList', {
    requestId: randomUUID(),
    placeId: OFFICE.id,
    submissionIds: [submission.id],
  });

  await user.call('deleteAccountData');
});

test('only the submitted shipment still refers to the user', async () => {
  expect(await findPathsContaining(user.uid)).toEqual([
    `submissions/${submission.id}`,
  ]);
});

test.each([
  'Mária',
  'unconfirmed@example.sk',
  'draft@example.sk',
  'push-token',
  'Private nickname',
])('no document contains %j', async text => {
  expect(await findPathsContaining(text)).toEqual([]);
});

test('a later scan does not link the user again', async () => {
  await recordScan('inTransit');
  expect(await findPathsContaining(user.uid)).not.toContain(
    `parcels/${TRACKING_NUMBER}`,
  );
});

test('the submitted shipment can still be handed over', async () => {
  expect(
    (await acceptHandover(submission.handoverCode)).submissions,
  ).toHaveLength(1);
});

test('the token of a deleted Auth user is rejected', async () => {
  const deletedUser = await backend.createUser();
  await backend.auth.deleteUser(deletedUser.uid);
  await expectError(deletedUser.call('getShipments'), 'unauthenticated');
});
