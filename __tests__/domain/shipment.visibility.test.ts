import {SHIPMENT_STATUSES} from '@domain/shipment/types';
import {shipmentViewer} from '@domain/shipment/view';
import {buildParcel, LINKS, PHONE} from '../support/parcels';

const REDIRECTS = ['redirectOffice', 'redirectLocker', 'redirectAddress'];

const viewShipment = shipmentViewer(new Date('2027-01-07T09:00:00Z'));

test('of 8 statuses and 3 roles, only the recipient of a stored item gets the number', () => {
  const cases = SHIPMENT_STATUSES.flatMap(status =>
    Object.keys(LINKS).map(role => ({status, role})),
  );
  const casesWithNumber = cases.filter(({status, role}) =>
    JSON.stringify(viewShipment(buildParcel({status}), LINKS[role])).includes(
      '00482719',
    ),
  );

  expect(cases).toHaveLength(24);
  expect(casesWithNumber).toEqual([{status: 'stored', role: 'recipient'}]);
});

test.each([
  ['pending', []],
  ['accepted', [...REDIRECTS, 'changeDate']],
  ['inTransit', [...REDIRECTS, 'changeDate']],
  ['stored', [...REDIRECTS, 'extendStorage']],
  ['outForDelivery', []],
  ['delivered', []],
  ['returned', []],
  ['cancelled', []],
])('status %s allows the recipient %j', (status, expectedActions) => {
  expect(
    viewShipment(buildParcel({status}), LINKS.recipient).allowedActions,
  ).toEqual(expectedActions);
});

test.each([
  ['2027-01-06', false],
  ['2027-01-07', true],
])(
  'with storage ending %s, extension is allowed: %s',
  (storageEndsAt, expected) => {
    const {allowedActions} = viewShipment(
      buildParcel({storageEndsAt}),
      LINKS.recipient,
    );
    expect(allowedActions.includes('extendStorage')).toBe(expected);
  },
);

describe.each(['sender', 'follower'])('the %s', role => {
  const shipment = viewShipment(
    buildParcel({codAmountEur: 34.9, recipientName: 'Mária'}),
    LINKS[role],
  );

  test('gets no actions', () => {
    expect(shipment.allowedActions).toEqual([]);
  });

  test.each(['34.9', 'Mária', PHONE])('does not get the value %s', value => {
    expect(JSON.stringify(shipment)).not.toContain(value);
  });

  test('gets the place and the end date', () => {
    expect(shipment).toMatchObject({
      storedAtPlaceId: 'zilina-1',
      storageEndsAt: '2027-01-10',
    });
  });
});
