import {callAsOperator, createOffice, OFFICE} from './support/backend';
import {expect, test} from './support/fixtures';

test.use({timezoneId: 'Europe/London'});

test.beforeEach(async ({app}) => {
  await app.page.clock.install();
  await app.page.goto('/');
  await app.tapButton('Continue without account');
  await app.expectText('Bardejov 1');
});

// Žilina 8 is open 08:00–12:00 and 13:00–17:00, one hour ahead of London.
for (const [londonTime, expectedText] of [
  ['07:30', 'Open until 12:00'],
  ['11:30', 'Closed · opens 13:00'],
]) {
  test(`at ${londonTime} in London the office is "${expectedText}"`, async ({
    app,
  }) => {
    await app.page.clock.setSystemTime(`2027-01-07T${londonTime}:00Z`);
    await app.selectPlace('Žilina 8');
    await app.expectText(expectedText);
  });
}

test('Near me lists the nearest place first', async ({app, context}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({latitude: OFFICE.lat, longitude: OFFICE.lon});
  await app.tapButton('Near me');
  await expect(app.page.getByTestId(/^place-/).first()).toContainText(
    /Žilina 1.*0 m/,
  );
});

test('with location denied only search remains', async ({app, context}) => {
  await context.grantPermissions([]);
  await app.tapButton('Near me');
  await app.expectText('Location is off for Holub. Search by address or town.');
  await expect(app.getButton('Near me')).toBeHidden();
});

test('a map marker opens the place', async ({app}) => {
  await app.searchPlaces('cicmany');
  await app.expectText('Čičmany');
  await app.tapButton('Show map');
  await app.tapButton('Čičmany');
  await app.expectText('Čičmany 137, 013 17 Čičmany');
});

test('offline search uses the cached places', async ({app, context}) => {
  await context.setOffline(true);
  await app.searchPlaces('cicmany');
  await expect(app.page.getByTestId(/^place-/)).toHaveText([/Čičmany/]);
  await app.expectText(/last updated/);
});

test('Create order list asks a visitor to sign in', async ({app}) => {
  await app.selectPlace('Žilina 1');
  await app.tapButton('Create order list');
  await app.tapButton('Sign in');
  await expect(app.getInput('Password')).toBeVisible();
});

test('the counter page can close an office for today', async ({
  app,
  counter,
}) => {
  await counter.selectPlace('Skalica');
  await counter.submitForm('Office', 'Close for today');
  await app.selectPlace('Skalica');
  await app.expectText('Today only: closed. Technical maintenance.');
});

test('the counter page can set the queue', async ({app, counter}) => {
  await counter.selectPlace('Zvolen 1');
  await counter.submitForm('Office', 'Set queue', '23');
  await app.selectPlace('Zvolen 1');
  await app.expectText('23');
});

test.describe('the queue count', () => {
  let placeId;

  test.beforeEach(async ({app}) => {
    placeId = (await createOffice()).id;
    await callAsOperator('reportQueue', {placeId, count: 4});
    await app.selectPlace(placeId);
    await app.expectText('4');
  });

  test('refreshes after 60 s', async ({app}) => {
    await callAsOperator('reportQueue', {placeId, count: 9});
    await app.page.clock.fastForward('01:00');
    await app.expectText('9');
  });

  test('is unavailable after 10 minutes', async ({app}) => {
    await app.page.clock.fastForward('10:30');
    await app.expectText('unavailable');
  });

  test('stops refreshing after leaving the screen', async ({app}) => {
    await app.tapButton('Back');
    await expect(app.getButton('Near me')).toBeVisible();
    const nextRequest = app.page.waitForRequest(/getPlaces?$/);

    await app.page.clock.fastForward('02:00');
    await app.searchPlaces('cicmany');

    expect((await nextRequest).url()).toMatch(/getPlaces$/);
  });
});
