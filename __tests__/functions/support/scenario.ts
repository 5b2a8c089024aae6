import {randomUUID} from 'node:crypto';
import {readCode} from '@domain/contact/schemas';
import {createScanEvent} from '../../../dev/client/scans';
import {PHONE, TRACKING_NUMBER} from '../../support/parcels';
import {buildPlace} from '../../support/places';
import {buildContent, PRICE_EUR, TARIFF} from '../../support/sending';
import {setUpBackend} from './backend';

export const OFFICE = buildPlace();
export const OTHER_OFFICE = buildPlace({
  id: 'zilina-8',
  name: 'Žilina 8',
  hasCallingSystem: false,
});

export const buildSubmitInput = (overrides = {}) =>
  buildContent({
    submissionId: randomUUID(),
    expectedPriceEur: PRICE_EUR,
    ...overrides,
  });

/** A backend with a tariff, two offices, an operator and one user. */
export function setUpScenario(serviceOverrides = {}) {
  const backend = setUpBackend(serviceOverrides);
  const operator: any = {};
  const user: any = {};

  beforeAll(async () => {
    Object.assign(operator, await backend.createUser('operator'));
    Object.assign(user, await backend.createUser());
  });

  beforeEach(() =>
    Promise.all([
      operator.call('setTariff', {tariff: TARIFF}),
      operator.call('importPlaces', {places: [OFFICE, OTHER_OFFICE]}),
    ]),
  );

  async function sendCode(account = user, value = PHONE) {
    const kind = value.includes('@') ? 'email' : 'phone';
    const {contact} = await account.call('sendCode', {kind, value});
    const sender = kind === 'email' ? backend.mail : backend.sms;
    return {
      contactId: contact.id,
      code: readCode(sender.send.mock.lastCall[0].text),
    };
  }

  return {
    backend,
    operator,
    user,
    sendCode,

    async verifyContact(account = user, value = PHONE) {
      const {contact} = await account.call(
        'confirmCode',
        await sendCode(account, value),
      );
      return contact;
    },

    /** Records a scan of the parcel addressed to `PHONE`, one second after the previous one. */
    recordScan(
      status,
      {place = OFFICE, storageEndsAt = '2027-01-10', ...fields}: any = {},
    ) {
      backend.advanceClock(1000);
      const event = createScanEvent(status, place, {
        time: backend.getTime(),
        storageEndsAt,
      });
      return operator.call('recordParcels', {
        parcels: [
          {
            trackingNumber: TRACKING_NUMBER,
            recipientPhone: PHONE,
            events: [event],
            ...fields,
          },
        ],
      });
    },

    listShipments: async (account = user) =>
      (await account.call('getShipments')).shipments,

    submitShipment: async (overrides = {}, account = user) =>
      (await account.call('submitShipment', buildSubmitInput(overrides)))
        .submission,

    acceptHandover: (code: string, overrides = {}) =>
      operator.call('acceptHandover', {
        placeId: OFFICE.id,
        code,
        requestId: randomUUID(),
        ...overrides,
      }),

    requestChange: (shipmentId: string, change: object, account = user) =>
      account.call('requestChange', {
        shipmentId,
        requestId: randomUUID(),
        ...change,
      }),

    registerDevice: (account = user, pushToken = 'token') =>
      account.call('registerDevice', {pushToken, platform: 'android'}),

    getPushMessages: (kind: string) =>
      backend.push.send.mock.calls
        .map(([, message]) => message)
        .filter(message => message.kind === kind),
  };
}
