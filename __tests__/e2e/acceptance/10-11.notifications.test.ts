import {callDev} from '../../../dev/client/call';
import {OFFICE, recordParcel} from '../support/backend';
import {expect, test} from '../support/fixtures';
import {getNotificationTitles, signInWithPush} from '../support/notifications';

const METERS_PER_DEGREE_LATITUDE = 111_200;

const getPositionNorthOfOffice = (meters: number) => ({
  latitude: OFFICE.lat + meters / METERS_PER_DEGREE_LATITUDE,
  longitude: OFFICE.lon,
});

// The emulator has no scheduler, so the job is run at each day's 09:00 in Bratislava.
for (const {name, storageEndsAt, runTimes} of [
  {
    name: 'in winter',
    storageEndsAt: '2027-02-17',
    runTimes: ['2027-02-15T08:00:00Z', '2027-02-16T08:00:00Z'],
  },
  {
    name: 'across the clock change',
    storageEndsAt: '2027-03-29',
    runTimes: ['2027-03-27T08:00:00Z', '2027-03-28T07:00:00Z'],
  },
]) {
  test(`check 10: storage reminders arrive at 09:00 ${name}`, async ({
    app,
    recipient,
  }) => {
    await recordParcel('stored', {
      recipientPhone: recipient.phone,
      storageEndsAt,
    });
    await signInWithPush(app, recipient);

    for (const now of runTimes) {
      await callDev('devRunJob', {name: 'storageReminders', now});
    }

    await expect
      .poll(() => getNotificationTitles(app.page))
      .toEqual(['Storage ends in 2 days', 'Storage ends tomorrow']);
  });
}

test('check 11: 200 m from the office, one nearby alert is sent per day', async ({
  app,
  recipient,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(getPositionNorthOfOffice(400));
  await recordParcel('stored', {recipientPhone: recipient.phone});
  await signInWithPush(app, recipient);
  await app.openTab('Profile');
  await app.page.getByRole('switch', {name: 'Nearby'}).click();

  await context.setGeolocation(getPositionNorthOfOffice(200));
  await expect
    .poll(() => getNotificationTitles(app.page))
    .toEqual(['Your shipment is nearby']);

  // A restart clears the client's memory of the report, so the server decides.
  const secondReport = app.page.waitForResponse(/reportNearby/);
  await app.page.reload();
  expect(await (await secondReport).json()).toEqual({result: {sent: false}});
});
