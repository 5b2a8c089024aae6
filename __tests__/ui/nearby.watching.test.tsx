import {buildPlace} from '../support/places';
import {getCallInputs, renderApp} from './support/renderApp';
import {buildShipment, createPermission} from './support/services';

const {lat, lon} = buildPlace();
const METERS_PER_DEGREE_LATITUDE = 111_200;

test.each([
  ['the switch is off', {prefs: {nearby: false}}],
  [
    'permission is denied',
    {permissions: {locationAlways: createPermission('denied')}},
  ],
  [
    'nothing is stored',
    {
      calls: {
        getShipments: () => ({
          shipments: [buildShipment({status: 'inTransit'})],
          places: [],
        }),
      },
    },
  ],
])('the position is not watched when %s', async (_name, overrides) => {
  const {location} = await renderApp({prefs: {nearby: true}, ...overrides});
  expect(location.watchPosition).not.toHaveBeenCalled();
});

test.each([
  [290, [{shipmentId: buildShipment().id}]],
  [310, []],
])(
  'two positions %i m from the office report %j',
  async (meters, expectedInputs) => {
    const services = await renderApp({
      prefs: {nearby: true},
      calls: {reportNearby: () => ({sent: true})},
    });
    const [emitPosition] = services.location.watchPosition.mock.lastCall;
    const position = {lat: lat + meters / METERS_PER_DEGREE_LATITUDE, lon};

    emitPosition(position);
    emitPosition(position);

    expect(getCallInputs(services, 'reportNearby')).toEqual(expectedInputs);
  },
);
