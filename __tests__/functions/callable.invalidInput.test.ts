import {randomUUID} from 'node:crypto';
import {ACCESS} from '@domain/api/calls';
import {TRACKING_NUMBER} from '../support/parcels';
import {RECIPIENT_ADDRESS, TARIFF} from '../support/sending';
import {buildSubmitInput, OFFICE, setUpScenario} from './support/scenario';

const {backend, operator, user} = setUpScenario();

const requestId = randomUUID();
const placeId = OFFICE.id;
const shipmentId = 'shipment';
const ITEM = {productType: 'parcel', weightGrams: 2500, sizeClass: 'M'};
const AMOUNTS = {declaredValueEur: 10, codAmountEur: 10};
const OPTIONAL_CONTENT = {
  ...AMOUNTS,
  recipientPhone: '0903123456',
  recipientEmail: 'a@example.sk',
  codIban: 'SK3112000000198742637541',
  notifyOnDelivery: true,
};
const DEVICE = {pushToken: 'token', platform: 'ios'};
const PAGE = {cursor: 'cursor'};

/** Well-formed input per call, as [required fields, optional fields]. */
const INPUTS = {
  getPlaces: [
    {},
    {
      query: 'a',
      lat: 49,
      lon: 18,
      types: ['office'],
      openNow: true,
      hasCallingSystem: true,
      limit: 5,
    },
  ],
  getPlace: [{placeId}, {lat: 49, lon: 18}],
  getShipments: [{}, PAGE],
  getShipment: [{shipmentId}],
  addShipment: [{trackingNumber: TRACKING_NUMBER}, {nickname: 'Boots'}],
  updateShipment: [{shipmentId}, {nickname: 'Boots', notifyOnDelivery: true}],
  deleteShipment: [{shipmentId}],
  requestChange: [
    {requestId, shipmentId, type: 'redirect', targetAddress: RECIPIENT_ADDRESS},
    {newDate: '2027-01-08'},
  ],
  getContacts: [{}],
  sendCode: [{kind: 'phone', value: '0903123456'}],
  confirmCode: [{contactId: 'contact', code: '123456'}],
  removeContact: [{contactId: 'contact'}],
  getTariff: [{}],
  quotePrice: [ITEM, AMOUNTS],
  saveDraft: [
    {
      ...ITEM,
      submissionId: requestId,
      recipient: RECIPIENT_ADDRESS,
      sender: RECIPIENT_ADDRESS,
    },
    OPTIONAL_CONTENT,
  ],
  submitShipment: [buildSubmitInput(), OPTIONAL_CONTENT],
  cancelSubmission: [{submissionId: requestId}],
  getSubmissions: [{}, PAGE],
  createOrderList: [{requestId, placeId, submissionIds: [requestId]}],
  registerDevice: [DEVICE],
  unregisterDevice: [DEVICE],
  reportNearby: [{shipmentId}],
  deleteAccountData: [{}],
  recordParcels: [{parcels: []}],
  findHandover: [{placeId, code: 'K7M4XQ29'}],
  acceptHandover: [{placeId, code: 'K7M4XQ29', requestId}],
  findPickup: [{placeId, deliveryNumber: '00482719'}],
  releaseParcel: [{placeId, trackingNumber: TRACKING_NUMBER, requestId}],
  getChangeRequests: [{}, PAGE],
  importPlaces: [{places: [OFFICE]}],
  reportQueue: [{placeId, count: 3}],
  setTariff: [{tariff: TARIFF}],
};

/** Values that are invalid for every field. */
const INVALID_VALUES = {
  'a negative number': -999.5,
  'a huge number': 1e300,
  'an object': {nested: {value: 1}},
  'an object with reserved keys': JSON.parse(
    '{"constructor": 1, "toString": 1, "__proto__": 1}',
  ),
  'an oversized string': 'x'.repeat(100_000),
  'an oversized array': Array(5001).fill('x'),
};

test('every call has an entry in INPUTS', () => {
  expect(Object.keys(INPUTS).sort()).toEqual(Object.keys(ACCESS).sort());
});

describe.each(Object.entries(INPUTS))('%s', (name, [required, optional]) => {
  const validInput = {...required, ...optional};
  const invalidInputs = [
    ...['text', 7, []].map(input => ({
      label: `the body ${JSON.stringify(input)}`,
      input,
    })),
    ...Object.keys(required).map(field => ({
      label: `${field} is missing`,
      input: {...validInput, [field]: null},
    })),
    ...Object.keys(validInput).flatMap(field =>
      Object.entries(INVALID_VALUES).map(([description, value]) => ({
        label: `${field} is ${description}`,
        input: {...validInput, [field]: value},
      })),
    ),
    ...Object.keys(validInput)
      .filter(field => /Id$|^cursor$/.test(field))
      .map(field => ({
        label: `${field} is a path`,
        input: {...validInput, [field]: 'a/b'},
      })),
  ];

  function getOutcome(input: unknown) {
    const account = ACCESS[name] === 'operator' ? operator : user;
    return account.call(name, input).then(
      () => 'ok',
      error => error.details?.code ?? `internal error: ${error.message}`,
    );
  }

  test('accepts the shape of the well-formed input', async () => {
    expect(await getOutcome(validInput)).not.toMatch(
      /invalidInput|internal error/,
    );
  });

  test('rejects each invalid input and writes nothing', async () => {
    const databaseBefore = await backend.dumpDatabase();
    for (const {label, input} of invalidInputs) {
      expect({label, outcome: await getOutcome(input)}).toEqual({
        label,
        outcome: 'invalidInput',
      });
    }
    expect(await backend.dumpDatabase()).toEqual(databaseBefore);
  });
});
