import {readLastVerificationCode} from '../../../dev/client/verifyContact';
import {recordParcel} from '../support/backend';
import {expect, test} from '../support/fixtures';

test.beforeEach(async ({app, user}) => {
  await app.page.clock.install();
  await app.signIn(user);
  await app.openTab('Profile');
  await app.tapButton('Add phone or e-mail');
  await app.getInput('Your phone number').fill(user.phone);
  await app.tapButton('Send code');
  await app.expectText('Code sent');
});

test('check 4: a parcel to a verified phone appears in Incoming', async ({
  app,
  user,
}) => {
  await app
    .getInput('6-digit code')
    .fill(await readLastVerificationCode(user.phone));
  await app.expectText('Verified');
  await app.tapButton('Done');
  await app.openTab('Shipments');

  const trackingNumber = await recordParcel('inTransit', {
    recipientPhone: user.phone,
  });
  await app.tapButton('Refresh');

  await expect(app.getByTestId('incoming-list')).toContainText(trackingNumber);
});

test('check 5: five wrong codes expire the contact and offer a resend', async ({
  app,
  user,
}) => {
  const correctCode = Number(await readLastVerificationCode(user.phone));

  for (const attemptsLeft of [5, 4, 3, 2, 1]) {
    await app.expectText(new RegExp(`${attemptsLeft} attempts? left`));
    await expect(app.getButton('Verify')).toBeEnabled();
    await app
      .getInput('6-digit code')
      .fill(String((correctCode + attemptsLeft) % 1_000_000).padStart(6, '0'));
  }

  await app.expectText('Expired');
  await app.page.clock.fastForward('01:00');
  await expect(app.getButton('Resend code')).toBeEnabled();
});
