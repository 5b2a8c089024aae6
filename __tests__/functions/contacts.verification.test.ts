import {logger} from 'firebase-functions/logger';
import {MINUTE_MS} from '@domain/time/durations';
import {PHONE} from '../support/parcels';
import {expectError, getConcurrentOutcomes} from './support/backend';
import {setUpScenario} from './support/scenario';

const {backend, user, sendCode, verifyContact} = setUpScenario();

const confirmCode = input => user.call('confirmCode', input);
const listContacts = async () => (await user.call('getContacts')).contacts;
const replaceWithWrongCode = ({contactId, code}) => ({
  contactId,
  code: code === '000000' ? '111111' : '000000',
});

test.each([
  ['0903 123 456', PHONE],
  [' Jana@Example.sk', 'jana@example.sk'],
])('the correct code verifies %j', async (input, value) => {
  await verifyContact(user, input);
  expect(await listContacts()).toMatchObject([{value, state: 'verified'}]);
});

test('the code is not stored in plain text', async () => {
  const {code} = await sendCode();
  expect(JSON.stringify(await backend.dumpDatabase())).not.toContain(
    `"${code}"`,
  );
});

test('a wrong code reports the remaining attempts', async () => {
  await expectError(
    confirmCode(replaceWithWrongCode(await sendCode())),
    'wrongCode',
    {reason: 'Wrong code. 4 attempts left.'},
  );
});

test('concurrent wrong codes get exactly 5 attempts', async () => {
  const wrongInput = replaceWithWrongCode(await sendCode());
  const outcomes = await getConcurrentOutcomes(20, () =>
    confirmCode(wrongInput),
  );
  expect(outcomes.sort()).toEqual([
    ...Array(15).fill('codeExpired'),
    ...Array(5).fill('wrongCode'),
  ]);
});

test.each([
  [4, 'ok'],
  [5, 'codeExpired'],
])(
  'after %i wrong codes the correct one gives %s',
  async (wrongCount, expectedOutcome) => {
    const input = await sendCode();
    await getConcurrentOutcomes(wrongCount, () =>
      confirmCode(replaceWithWrongCode(input)),
    );
    expect(await getConcurrentOutcomes(1, () => confirmCode(input))).toEqual([
      expectedOutcome,
    ]);
  },
);

test('the code is valid for 10 minutes', async () => {
  const input = await sendCode();
  backend.advanceClock(10 * MINUTE_MS);
  expect((await confirmCode(input)).contact.state).toBe('verified');
});

test('the code expires after 10 minutes', async () => {
  const input = await sendCode();
  backend.advanceClock(10 * MINUTE_MS + 1);
  await expectError(confirmCode(input), 'codeExpired', {
    contact: {state: 'expired'},
  });
});

test('a resend invalidates the previous code', async () => {
  const previousInput = await sendCode();
  backend.advanceClock(MINUTE_MS);
  await sendCode();
  await expectError(confirmCode(previousInput), 'wrongCode');
});

test('a contact belongs to the last user who verified it', async () => {
  await verifyContact();
  backend.advanceClock(MINUTE_MS);
  await verifyContact(await backend.createUser());
  expect(await listContacts()).toMatchObject([{state: 'unverified'}]);
});

test('a delivery failure is reported and adds no contact', async () => {
  jest.spyOn(logger, 'error').mockImplementationOnce(() => {});
  backend.sms.send.mockRejectedValueOnce(new Error('Gateway unavailable'));
  await expectError(sendCode(), 'deliveryFailed');
  expect(await listContacts()).toEqual([]);
});

describe('without an SMS sender', () => {
  const scenario = setUpScenario({sms: undefined});

  test('sendCode is rejected', () =>
    expectError(scenario.sendCode(), 'channelUnavailable'));
});
