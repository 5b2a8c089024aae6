import {ACCESS} from '@domain/api/calls';
import {expectError, setUpBackend} from './support/backend';

const OPERATOR_CALLS = [
  'recordParcels',
  'findHandover',
  'acceptHandover',
  'findPickup',
  'releaseParcel',
  'getChangeRequests',
  'importPlaces',
  'reportQueue',
  'setTariff',
];
const AUTHENTICATED_CALLS = Object.keys(ACCESS).filter(
  name => !['getPlaces', 'getPlace'].includes(name),
);

const backend = setUpBackend();

test.each(AUTHENTICATED_CALLS)('%s requires a token', name =>
  expectError(backend.createCaller()(name), 'unauthenticated'),
);

test.each(OPERATOR_CALLS)('%s requires the operator role', async name => {
  const user = await backend.createUser();
  await expectError(user.call(name), 'operatorOnly');
});

test('getPlaces needs no token', async () => {
  expect(await backend.createCaller()('getPlaces')).toEqual({places: []});
});

test('a malformed token is rejected', () =>
  expectError(
    backend.createCaller('not-a-token')('getShipments'),
    'unauthenticated',
  ));

test('the user id comes from the verified token, not from the input', async () => {
  const user = await backend.createUser();
  const {shipment} = await user.call('addShipment', {
    trackingNumber: '1234567890',
    userId: 'other',
  });
  expect(shipment.userId).toBe(user.uid);
});
