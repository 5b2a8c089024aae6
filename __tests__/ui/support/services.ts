import {randomUUID} from 'node:crypto';
import {shipmentViewer} from '@domain/shipment/view';
import {buildParcel, LINKS} from '../../support/parcels';
import {buildPlace} from '../../support/places';
import {TARIFF} from '../../support/sending';

export const NOW = new Date('2027-01-07T09:00:00Z');
export const USER = {uid: 'recipient', email: 'maria@example.sk'};

export const buildShipment = (parcelOverrides = {}) =>
  shipmentViewer(NOW)(buildParcel(parcelOverrides), LINKS.recipient);

export function createMemoryStore(entries = {}) {
  const values = new Map<string, string>(Object.entries(entries));
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
  };
}

export const createPermission = (state: string) => ({
  check: async () => state,
  request: async () => state,
});

/** In-memory services for a signed-in user. `calls` overrides backend responses. */
export function createTestServices({
  calls = {},
  prefs = {},
  ...overrides
}: any = {}): any {
  const handlers = {
    getShipments: () => ({
      shipments: [buildShipment()],
      places: [buildPlace()],
    }),
    getShipment: () => ({shipment: buildShipment(), place: buildPlace()}),
    getSubmissions: () => ({submissions: [], orderLists: []}),
    getTariff: () => ({tariff: TARIFF}),
    getContacts: () => ({contacts: []}),
    getPlaces: () => ({places: [buildPlace()]}),
    registerDevice: () => ({}),
    ...calls,
  };
  return {
    backend: {
      call: jest.fn(async (name, input) => handlers[name](input)),
      readUserDocument: async name =>
        name === 'notificationPrefs' ? prefs : {},
      subscribeToUser: jest.fn(listener => {
        listener(USER);
        return () => {};
      }),
    },
    storage: createMemoryStore(),
    keychain: createMemoryStore(),
    now: () => NOW,
    generateUuid: randomUUID,
    subscribeToNetwork: () => () => {},
    maximizeBrightness: () => () => {},
    permissions: {
      camera: createPermission('granted'),
      location: createPermission('granted'),
      locationAlways: createPermission('granted'),
    },
    location: {watchPosition: jest.fn(() => () => {})},
    push: {
      register: async () => 'token',
      onMessage: () => () => {},
      onOpen: () => () => {},
    },
    Scanner: jest.fn(() => null),
    ...overrides,
  };
}
