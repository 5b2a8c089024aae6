import {recordParcel} from './support/backend';
import {expect, test} from './support/fixtures';
import {
  getNotificationTitles,
  signInWithPush,
  tapLastNotification,
} from './support/notifications';

test.beforeEach(({app, recipient}) => signInWithPush(app, recipient));

test('a push syncs the list', async ({app, recipient}) => {
  await app.expectText(
    await recordParcel('inTransit', {recipientPhone: recipient.phone}),
  );
});

test('tapping a notification opens its shipment', async ({app, recipient}) => {
  const trackingNumber = await recordParcel('inTransit', {
    recipientPhone: recipient.phone,
  });
  await expect
    .poll(() => getNotificationTitles(app.page))
    .toEqual(['In transit']);

  await tapLastNotification(app.page);

  await expect(app.getByTestId('shipment-summary')).toContainText(
    trackingNumber,
  );
});

test('a message for another user is not displayed', async ({
  app,
  recipient,
}) => {
  for (const message of [
    {userId: 'other', title: 'Other'},
    {userId: recipient.uid, title: 'Own'},
  ]) {
    await app.page.evaluate(
      value => (window as any).holubPush.inject(value),
      message,
    );
  }
  expect(await getNotificationTitles(app.page)).toEqual(['Own']);
});

test('sign-out unregisters the device', async ({app}) => {
  const response = app.page.waitForResponse(/unregisterDevice/);
  await app.signOut();
  expect((await response).ok()).toBe(true);
});
