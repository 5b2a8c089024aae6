import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {createAccount} from '../../../dev/client/accounts';
import {EMULATOR_ENV, PROJECT_ID} from '../../../dev/emulators';
import {connectFirebase} from '../../../functions/src/core/firebase';
import {createFunctions} from '../../../functions/src/createFunctions';

Object.assign(process.env, EMULATOR_ENV);

/** A Thursday, 10:00 in Bratislava. */
export const START = '2027-01-07T09:00:00.000Z';

/**
 * The real functions, run in this process on the Auth and Firestore emulators. Each test
 * starts with an empty database of its file's own, an empty outbox and the clock at START.
 */
export function setUpBackend(overrides = {}) {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const dataApp = initializeApp({projectId}, projectId);
  const authApp = initializeApp({projectId: PROJECT_ID}, `${projectId}-auth`);
  const {db} = connectFirebase(dataApp);
  const auth = getAuth(authApp);
  const [mail, sms, push] = [1, 2, 3].map(() => ({send: jest.fn()}));
  let now = new Date(START);

  const functions: any = createFunctions({
    db,
    auth,
    clock: {now: async () => now},
    mail,
    sms,
    push,
    ...overrides,
  });

  const callWith =
    (rawToken?: string) =>
    (name: string, data: unknown = {}): Promise<any> =>
      functions[name].run({data, auth: rawToken && {rawToken}});

  async function newAccount(role?: 'operator') {
    const account = await createAccount(
      {email: `${randomUUID()}@example.sk`, password: randomUUID()},
      role,
    );
    return {...account, call: callWith(account.token)};
  }

  beforeEach(() => {
    now = new Date(START);
    [mail, sms, push].forEach(({send}) =>
      send.mockReset().mockResolvedValue(undefined),
    );
  });

  afterEach(() =>
    fetch(
      `http://${EMULATOR_ENV.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
      {method: 'DELETE'},
    ),
  );

  afterAll(async () => {
    await db.terminate();
    await Promise.all([dataApp, authApp].map(deleteApp));
  });

  return {
    projectId,
    db,
    auth,
    mail,
    sms,
    push,
    functions,
    callWith,
    visitor: {call: callWith()},
    newUser: () => newAccount(),
    newOperator: () => newAccount('operator'),
    runJob: (name: string) => functions[name].run({}),
    now: () => now,
    setClock(instant: string) {
      now = new Date(instant);
    },
    advanceClock(ms: number) {
      now = new Date(now.getTime() + ms);
    },
  };
}

/** The `details` of the refusal that a call must end in. */
export const refusalOf = (call: Promise<unknown>) =>
  call.then(
    reply => {
      throw new Error(`Expected a refusal, got ${JSON.stringify(reply)}`);
    },
    error => {
      if (!error.details?.reason) {
        throw error;
      }
      return error.details;
    },
  );
