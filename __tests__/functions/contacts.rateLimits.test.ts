import {HOUR_MS, MINUTE_MS} from '@domain/time/durations';
import {expectError, getConcurrentOutcomes} from './support/backend';
import {setUpScenario} from './support/scenario';

const {backend, user, sendCode} = setUpScenario();

async function sendFromNewAccounts(count: number, intervalMs: number) {
  for (let index = 0; index < count; index++) {
    await sendCode(await backend.createUser());
    backend.advanceClock(intervalMs);
  }
}

test('a resend within 60 s is rejected', async () => {
  await sendCode();
  backend.advanceClock(MINUTE_MS - 1);
  await expectError(sendCode(), 'resendTooSoon');
});

test('concurrent requests send one message', async () => {
  await getConcurrentOutcomes(5, () => sendCode());
  expect(backend.sms.send).toHaveBeenCalledTimes(1);
});

test('removing the contact does not reset the limit', async () => {
  const {contactId} = await sendCode();
  await user.call('removeContact', {contactId});
  await expectError(sendCode(), 'resendTooSoon');
});

test('a destination gets 5 codes per hour across accounts', async () => {
  await sendFromNewAccounts(5, MINUTE_MS);
  await expectError(sendCode(), 'hourlyLimit');
});

test('a destination gets 10 codes per day across accounts', async () => {
  await sendFromNewAccounts(10, HOUR_MS);
  await expectError(sendCode(), 'dailyLimit');
});

test('an account sends 5 codes per hour across destinations', async () => {
  const outcomes = await getConcurrentOutcomes(6, index =>
    sendCode(user, `090312345${index}`),
  );
  expect(outcomes.sort()).toEqual(['hourlyLimit', ...Array(5).fill('ok')]);
});
