import type {Caller} from '@domain/api/calls';
import {
  createAccount,
  signIn,
  type Account,
  type Login,
} from '../client/accounts';
import {createCaller} from '../client/call';
import {writeUserDocument} from '../client/userDocuments';
import {submitAtQuotedPrice} from '../client/sending';
import {verifyPhone} from '../client/verifyContact';
import {LOGINS} from './logins';
import {createSampleParcels} from './parcels';
import {SAMPLE_PLACES} from './places';
import {SAMPLE_SUBMISSIONS, SHOP_ADDRESS} from './submissions';
import tariff from './tariff.json';

const ensureAccount = (login: Login, role?: 'operator') =>
  signIn(login).catch(() => createAccount(login, role));

/** Seeds the operator, tariff, places and queues. Existing data is preserved. */
async function seedOperatorData() {
  const callAsOperator = createCaller(
    (await ensureAccount(LOGINS.operator, 'operator')).token,
  );
  await Promise.all([
    callAsOperator('getTariff', {}).catch(() =>
      callAsOperator('setTariff', {tariff}),
    ),
    callAsOperator('getPlace', {placeId: 'zilina-1'}).catch(() =>
      callAsOperator('importPlaces', {places: SAMPLE_PLACES}),
    ),
  ]);
  const {places} = await callAsOperator('getPlaces', {hasCallingSystem: true});
  for (const [index, {id}] of places.entries()) {
    await callAsOperator('reportQueue', {placeId: id, count: (index * 5) % 13});
  }
  return callAsOperator;
}

async function seedRecipient(account: Account, callAsOperator: Caller) {
  const call = createCaller(account.token);
  const [{shipments}, {contacts}] = await Promise.all([
    call('getShipments', {}),
    call('getContacts', {}),
  ]);
  if (shipments.length + contacts.length > 0) {
    return;
  }
  const parcels = createSampleParcels(new Date());
  await Promise.all([
    writeUserDocument(account, 'users', {name: 'Mária Kováčová'}),
    callAsOperator('recordParcels', {
      parcels: parcels.map(parcel => parcel.report),
    }),
    verifyPhone(call, LOGINS.recipient.phone),
  ]);
  for (const {nickname, report} of parcels) {
    const {shipment} = await call('addShipment', {
      trackingNumber: report.trackingNumber,
    });
    await call('updateShipment', {shipmentId: shipment.id, nickname});
  }
}

async function seedShop(account: Account, callAsOperator: Caller) {
  const call = createCaller(account.token);
  if ((await call('getSubmissions', {})).submissions.length > 0) {
    return;
  }
  const {handedOver, waiting, draft} = SAMPLE_SUBMISSIONS;
  await writeUserDocument(account, 'users', {
    name: SHOP_ADDRESS.name,
    defaultSenderAddress: SHOP_ADDRESS,
  });
  const {submission} = await submitAtQuotedPrice(call, handedOver);
  await Promise.all([
    callAsOperator('acceptHandover', {
      placeId: 'zilina-1',
      code: submission.handoverCode ?? '',
      requestId: crypto.randomUUID(),
    }),
    submitAtQuotedPrice(call, waiting),
    call('saveDraft', {...draft, submissionId: crypto.randomUUID()}),
  ]);
}

/** Seeds through the public calls, which also warms their emulator workers. */
export async function seedSampleData() {
  const callAsOperator = await seedOperatorData();
  await Promise.all([
    seedRecipient(await ensureAccount(LOGINS.recipient), callAsOperator),
    seedShop(await ensureAccount(LOGINS.shop), callAsOperator),
  ]);
}
