import {expectError} from './support/backend';
import {OFFICE, OTHER_OFFICE, setUpScenario} from './support/scenario';

const {backend, operator} = setUpScenario();
const callAsVisitor = backend.createCaller();

const getPlace = async (position = {}) =>
  (await callAsVisitor('getPlace', {placeId: OFFICE.id, ...position})).place;
const getPlaceNames = async (query = {}) =>
  (await callAsVisitor('getPlaces', query)).places.map(({name}) => name);

test('importPlaces keeps the omitted fields', async () => {
  await operator.call('importPlaces', {
    places: [{id: OFFICE.id, name: 'Renamed'}],
  });
  expect(await getPlace()).toEqual({...OFFICE, name: 'Renamed'});
});

test('an incomplete new place fails the whole import', async () => {
  await expectError(
    operator.call('importPlaces', {
      places: [
        {id: OFFICE.id, name: 'Renamed'},
        {id: 'new', name: 'New'},
      ],
    }),
    'incompletePlace',
  );
  expect(await getPlace()).toEqual(OFFICE);
});

test('a warm getPlaces does not read the collection again', async () => {
  await getPlaceNames();
  await backend.db.doc(`places/${OFFICE.id}`).delete();
  expect(await getPlaceNames()).toContain(OFFICE.name);
});

test('a warm getPlaces reflects an import', async () => {
  await getPlaceNames();
  await operator.call('importPlaces', {
    places: [{id: OFFICE.id, temporaryChanges: [{date: '2027-01-07'}]}],
  });
  expect(await getPlaceNames({openNow: true})).toEqual([OTHER_OFFICE.name]);
});

test('getPlace returns the distance from a position', async () => {
  const {distanceMeters} = await getPlace({
    lat: OFFICE.lat + 0.01,
    lon: OFFICE.lon,
  });
  expect(distanceMeters).toBeCloseTo(1112, -1);
});

test('getPlace returns the reported queue', async () => {
  await operator.call('reportQueue', {placeId: OFFICE.id, count: 0});
  expect(await getPlace()).toMatchObject({
    queueCount: 0,
    queueUpdatedAt: '2027-01-07T09:00:00.000Z',
  });
});

test('reportQueue is rejected without a calling system', () =>
  expectError(
    operator.call('reportQueue', {placeId: OTHER_OFFICE.id, count: 3}),
    'noCallingSystem',
  ));
