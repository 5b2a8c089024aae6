import {withOwnEvent, withReport} from '@domain/shipment/events';
import {buildParcel, TRACKING_NUMBER} from '../support/parcels';

const buildEvent = (overrides = {}) => ({
  time: '2027-01-05T09:00:00.000Z',
  code: 'SCAN',
  description: 'Scanned',
  ...overrides,
});

const STORED_EVENT = buildEvent({
  status: 'stored',
  placeId: 'zilina-1',
  storageEndsAt: '2027-01-10',
});

const applyEvents = (parcel, ...events) =>
  withReport(parcel, {trackingNumber: TRACKING_NUMBER, events});

test('the same event three times adds one row', () => {
  expect(
    applyEvents(buildParcel(), buildEvent(), buildEvent(), buildEvent()).events,
  ).toHaveLength(1);
});

test('an event without a status keeps the status and the number', () => {
  expect(applyEvents(buildParcel(), buildEvent())).toMatchObject({
    status: 'stored',
    deliveryNumber: '00482719',
  });
});

test('a late, older event does not change the status', () => {
  const lateEvent = buildEvent({
    time: '2027-01-03T09:00:00.000Z',
    status: 'inTransit',
  });
  expect(applyEvents(buildParcel(), lateEvent).status).toBe('stored');
});

test('a late event is listed by its time', () => {
  const parcel = applyEvents(buildParcel(), buildEvent({code: 'NEWER'}));
  const {events} = applyEvents(
    parcel,
    buildEvent({code: 'OLDER', time: '2027-01-03T09:00:00.000Z'}),
  );
  expect(events.map(event => event.code)).toEqual(['NEWER', 'OLDER']);
});

test('of two events with the same time, the later arrival sets the status', () => {
  const parcel = applyEvents(
    buildParcel(),
    buildEvent({code: 'A', status: 'inTransit'}),
    buildEvent({code: 'B', status: 'outForDelivery'}),
  );
  expect(parcel.status).toBe('outForDelivery');
});

test('a repeated stored scan keeps the extension and the number', () => {
  const extendedParcel = buildParcel({
    extended: true,
    storageEndsAt: '2027-01-17',
  });
  expect(applyEvents(extendedParcel, STORED_EVENT)).toMatchObject({
    storageEndsAt: '2027-01-17',
    deliveryNumber: '00482719',
  });
});

test('a stored scan at another place invalidates the number', () => {
  expect(
    applyEvents(buildParcel(), {...STORED_EVENT, placeId: 'kosice-1'})
      .deliveryNumber,
  ).toBeUndefined();
});

test('a backend event overrides an operator event with a future time', () => {
  const parcel = buildParcel({statusAt: '2027-02-01T00:00:00.000Z'});
  expect(withOwnEvent(parcel, buildEvent({status: 'inTransit'})).status).toBe(
    'inTransit',
  );
});

test('no event changes the status after a release', () => {
  const releasedParcel = buildParcel({status: 'delivered', released: true});
  expect(applyEvents(releasedParcel, STORED_EVENT).status).toBe('delivered');
});
