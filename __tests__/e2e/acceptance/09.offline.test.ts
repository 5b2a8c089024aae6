import {recordParcel} from '../support/backend';
import {expect, test} from '../support/fixtures';

test('check 9: offline, cached items show a banner and Redirect is blocked', async ({
  app,
  recipient,
  context,
}) => {
  const trackingNumber = await recordParcel('stored', {
    recipientPhone: recipient.phone,
  });
  await app.signIn(recipient);
  await app.expectText(trackingNumber);

  await context.setOffline(true);

  await app.expectText(/last updated Today \d\d:\d\d/);
  await app.openShipment(trackingNumber);
  await app.tapButton('Redirect');
  await expect(app.page.getByRole('alert')).toHaveText("You're offline");
});
