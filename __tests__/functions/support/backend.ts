import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {createUser} from '../../../dev/client/testUser';
import {clearFirestore, EMULATOR_ENV, PROJECT_ID} from '../../../dev/emulators';
import {connectFirebase} from '../../../functions/src/core/firebase';
import {createFunctions} from '../../../functions/src/createFunctions';

Object.assign(process.env, EMULATOR_ENV);

/** A Thursday, 10:00 in Bratislava. */
const START_TIME = '2027-01-07T09:00:00.000Z';

/**
 * Runs the real functions in this process against the Auth and Firestore
 * emulators. Each test starts with an empty database and the clock at START_TIME.
 */
export function setUpBackend(serviceOverrides = {}) {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const dataApp = initializeApp({projectId}, projectId);
  const authApp = initializeApp({projectId: PROJECT_ID}, `${projectId}-auth`);
  const {db} = connectFirebase(dataApp);
  const senders = {
    mail: {send: jest.fn()},
    sms: {send: jest.fn()},
    push: {send: jest.fn()},
  };
  let now = new Date(START_TIME);

  const services = {
    db,
    auth: getAuth(authApp),
    clock: {now: async () => now},
    ...senders,
    ...serviceOverrides,
  };
  const functions: any = createFunctions(services);

  const createCaller =
    (rawToken?: string) =>
    (name: string, data: unknown = {}): Promise<any> =>
      functions[name].run({
        data,
        auth: rawToken && {uid: 'unverified', rawToken},
      });

  beforeEach(() => {
    now = new Date(START_TIME);
    for (const {send} of Object.values(senders)) {
      send.mockReset().mockResolvedValue(undefined);
    }
  });

  afterEach(() => clearFirestore(projectId));

  afterAll(async () => {
    await db.terminate();
    await Promise.all([dataApp, authApp].map(deleteApp));
  });

  return {
    ...services,
    projectId,
    functions,
    createCaller,
    async createUser(role?: 'operator') {
      const account = await createUser(role);
      return {...account, call: createCaller(account.token)};
    },
    /** Returns every document in the database, keyed by path. */
    async dumpDatabase() {
      const collections = await db.listCollections();
      const snapshots = await Promise.all(
        collections.map(collection => collection.get()),
      );
      return Object.fromEntries(
        snapshots.flatMap(({docs}) =>
          docs.map(doc => [doc.ref.path, doc.data()]),
        ),
      );
    },
    runJob: (name: string) => functions[name].run({}),
    getTime: () => now,
    setClock(instant: string) {
      now = new Date(instant);
    },
    advanceClock(durationMs: number) {
      now = new Date(now.getTime() + durationMs);
    },
  };
}

/** Asserts that `request` rejects with these `HttpsError` details. */
export const expectError = (
  request: Promise<unknown>,
  code: string,
  details = {},
) => expect(request).rejects.toMatchObject({details: {code, ...details}});

/** Runs `count` requests concurrently and returns each error code, or `ok`. */
export const getConcurrentOutcomes = (
  count: number,
  sendRequest: (index: number) => Promise<unknown>,
) =>
  Promise.all(
    Array.from({length: count}, (_, index) =>
      sendRequest(index).then(
        () => 'ok',
        error => error.details?.code ?? error.message,
      ),
    ),
  );
