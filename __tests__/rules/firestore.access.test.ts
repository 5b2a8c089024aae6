import {readFileSync} from 'node:fs';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {setLogLevel} from 'firebase/firestore';
import {HOST, PORTS} from '../../dev/emulators';
import {SENDER_ADDRESS} from '../support/sending';

const USER_DOCUMENTS = [
  [
    'users',
    {
      name: 'Mária',
      defaultSenderAddress: SENDER_ADDRESS,
      codIban: 'SK3112000000198742637541',
    },
  ],
  [
    'notificationPrefs',
    {statusChange: true, storageEnd: false, nearby: true, delivery: true},
  ],
] as const;

const SERVER_COLLECTIONS = [
  'acceptedChanges',
  'catalogues',
  'contactOwners',
  'contacts',
  'counterCodes',
  'devices',
  'devOutbox',
  'devSettings',
  'orderLists',
  'parcels',
  'pickups',
  'places',
  'queues',
  'quotas',
  'requests',
  'sentNotifications',
  'submissions',
  'tariffs',
  'verificationCodes',
];

let environment;
let clients;

const seedDocument = (path: string, data: object) =>
  environment.withSecurityRulesDisabled(context =>
    context.firestore().doc(path).set(data),
  );

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: {
      host: HOST,
      port: PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  clients = {
    owner: environment.authenticatedContext('owner').firestore(),
    stranger: environment.authenticatedContext('stranger').firestore(),
    operator: environment
      .authenticatedContext('operator', {role: 'operator'})
      .firestore(),
    anonymous: environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

describe.each(USER_DOCUMENTS)('%s', (collection, data) => {
  const path = `${collection}/owner`;

  beforeEach(() => seedDocument(path, {}));

  test('the owner can create the document', async () => {
    await environment.clearFirestore();
    await assertSucceeds(clients.owner.doc(path).set(data));
  });

  test('the owner can update the document', () =>
    assertSucceeds(clients.owner.doc(path).update(data)));

  test('the owner can read the document', () =>
    assertSucceeds(clients.owner.doc(path).get()));

  test('the owner cannot list the collection', () =>
    assertFails(clients.owner.collection(collection).get()));

  test('the owner cannot write to a subcollection', () =>
    assertFails(
      clients.owner.doc(`${path}/contacts/phone`).set({state: 'verified'}),
    ));

  test.each([
    {role: 'operator'},
    {priceEur: 0},
    {state: 'submitted'},
    {verifiedPhone: '+421903123456'},
  ])('the owner cannot write %j', fields =>
    assertFails(clients.owner.doc(path).set({...data, ...fields})),
  );

  describe.each(['stranger', 'operator', 'anonymous'])(
    'the %s client',
    client => {
      test('cannot read', () => assertFails(clients[client].doc(path).get()));
      test('cannot write', () =>
        assertFails(clients[client].doc(path).set(data)));
      test('cannot delete', () =>
        assertFails(clients[client].doc(path).delete()));
    },
  );
});

test('the owner can write a name of 100 accented characters', () =>
  assertSucceeds(
    clients.owner.doc('users/owner').set({name: 'ž'.repeat(100)}),
  ));

test.each([
  ['users', {name: 7}],
  ['users', {name: 'a'.repeat(101)}],
  ['users', {codIban: 'a'.repeat(35)}],
  ['users', {defaultSenderAddress: {...SENDER_ADDRESS, postcode: '010011'}}],
  ['users', {defaultSenderAddress: {...SENDER_ADDRESS, role: 'operator'}}],
  ['users', {defaultSenderAddress: {name: 'Incomplete'}}],
  ['notificationPrefs', {nearby: 'yes'}],
])('%s rejects the invalid fields %j', (collection, fields) =>
  assertFails(clients.owner.doc(`${collection}/owner`).set(fields)),
);

describe.each(SERVER_COLLECTIONS)('%s', collection => {
  const path = `${collection}/owner`;

  beforeAll(() => seedDocument(path, {userId: 'owner'}));

  describe.each(['owner', 'stranger', 'anonymous'])('the %s client', client => {
    test('cannot read', () => assertFails(clients[client].doc(path).get()));
    test('cannot create', () =>
      assertFails(
        clients[client].collection(collection).add({userId: client}),
      ));
    test('cannot update', () =>
      assertFails(
        clients[client].doc(path).update({state: 'verified', priceEur: 0}),
      ));
    test('cannot delete', () =>
      assertFails(clients[client].doc(path).delete()));
  });
});
