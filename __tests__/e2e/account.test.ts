import {signIn} from '../../dev/client/accounts';
import {HOST, PORTS, PROJECT_ID} from '../../dev/emulators';
import {expect, test} from './support/fixtures';

const sendInvalidToken = route =>
  route.continue({
    headers: {...route.request().headers(), authorization: 'Bearer invalid'},
  });

test('a wrong password is reported', async ({app, user}) => {
  await app.page.goto('/');
  await app.submitCredentials({...user, password: 'wrong-password'});
  await app.expectText('The e-mail or password is not right.');
});

test('a password reset sends a link', async ({app, user, request}) => {
  await app.page.goto('/');
  await app.tapButton('Forgot password?');
  await app.getInput('E-mail').fill(user.email);
  await app.tapButton('Send link');
  await app.expectText('Check your e-mail');

  const response = await request.get(
    `http://${HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({email: user.email, requestType: 'PASSWORD_RESET'}),
  );
});

test('a rejected token is refreshed silently', async ({app, user}) => {
  await app.interceptCall('getShipments', sendInvalidToken, {times: 1});
  const tokenRefresh = app.page.waitForRequest(/securetoken/);
  await app.signIn(user);
  await tokenRefresh;
  await app.expectText('No shipments yet – add one or verify your contact');
});

test('a second rejection signs the user out and keeps the unsent form', async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.openSendForm();
  await app.interceptCall('quotePrice', sendInvalidToken, {times: 2});
  await app.getInput('Weight in grams').fill('2500');
  await app.expectText('You were signed out. Please sign in again.');

  await app.submitCredentials(user);
  await app.openSendForm();

  await expect(app.getInput('Weight in grams')).toHaveValue('2500');
});

test('a call times out after 15 s and can be retried', async ({app, user}) => {
  await app.page.clock.install();
  const stalledCall = new Promise(resolve =>
    app.interceptCall('getShipments', resolve, {times: 1}),
  );
  await app.page.goto('/');
  await app.submitCredentials(user);
  await stalledCall;

  await app.page.clock.fastForward('00:15');
  await app.expectText('This is taking too long. Please try again.');
  await app.tapButton('Retry');

  await app.expectText('No shipments yet – add one or verify your contact');
});

test('a server error is not reported as offline', async ({app, user}) => {
  await app.interceptCall('getShipments', route =>
    route.fulfill({
      status: 500,
      json: {error: {status: 'INTERNAL', message: 'INTERNAL'}},
    }),
  );
  await app.signIn(user);
  await app.expectText('Something went wrong on our side. Please try again.');
});

test('the name and a notification switch are stored on the server', async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.openTab('Profile');
  await app.page.getByRole('switch', {name: 'Status changes'}).click();
  await app.tapButton(/^Add your name/);
  await app.getInput('Name').fill('Mária Kováčová');
  await app.tapButton('Save');
  await app.signOut();

  await app.signIn(user);
  await app.openTab('Profile');

  await app.expectText('Mária Kováčová');
  await expect(
    app.page.getByRole('switch', {name: 'Status changes'}),
  ).not.toBeChecked();
});

test('deleting the account invalidates its password and its token', async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.openTab('Profile');
  await app.tapButton('Delete account');
  await app.getInput('Password').fill(user.password);
  await app.tapButton('Delete my account');

  await expect(app.getButton('Sign in')).toBeVisible();
  await expect(signIn(user)).rejects.toThrow('EMAIL_NOT_FOUND');
  await expect(user.call('getShipments', {})).rejects.toThrow(
    'Please sign in again.',
  );
});
