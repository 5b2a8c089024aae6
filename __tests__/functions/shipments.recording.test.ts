import {TRACKING_NUMBER} from '../support/parcels';
import {expectError} from './support/backend';
import {setUpScenario} from './support/scenario';

const NOTICE = {
  time: '2027-01-08T09:00:00Z',
  code: 'SMS',
  description: 'SMS could not be delivered',
};

const {operator, verifyContact, recordScan, listShipments} = setUpScenario();

const recordParcels = parcels => operator.call('recordParcels', {parcels});

test('an invalid parcel is reported and does not stop the others', async () => {
  const result = await recordParcels([
    {trackingNumber: '1111111111', events: [{...NOTICE, status: 'stored'}]},
    null,
    {trackingNumber: '2222222222', events: [NOTICE]},
  ]);
  expect(result).toEqual({
    recorded: 1,
    refused: [
      {
        trackingNumber: '1111111111',
        reason: 'A stored event needs placeId and storageEndsAt.',
      },
      {trackingNumber: '', reason: expect.stringContaining('missing')},
    ],
  });
});

test('a notice keeps the status, the number and the omitted fields', async () => {
  await verifyContact();
  await recordScan('stored', {codAmountEur: 34.9});
  const [{deliveryNumber}] = await listShipments();

  await recordParcels([
    {trackingNumber: TRACKING_NUMBER, recipientPhone: null, events: [NOTICE]},
  ]);

  expect(await listShipments()).toMatchObject([
    {status: 'stored', deliveryNumber, codAmountEur: 34.9},
  ]);
});

test('the same instant in another time zone is the same event', async () => {
  await verifyContact();
  await recordScan('accepted', {
    events: [NOTICE, {...NOTICE, time: '2027-01-08T10:00:00+01:00'}],
  });
  expect((await listShipments())[0].events).toHaveLength(1);
});

test('more than 500 parcels are rejected', () =>
  expectError(recordParcels(Array(501).fill({})), 'invalidInput', {
    reason: expect.stringContaining('500'),
  }));
