import {RECIPIENT_ADDRESS} from '../support/sending';
import {decodeScreenshot} from './support/barcodes';
import {expect, test} from './support/fixtures';

const listSubmissions = async sender =>
  (await sender.call('getSubmissions', {})).submissions;

async function submitWithLostResponse(app) {
  await app.dropNextResponse('submitShipment');
  await app.tapButton('Submit');
  await app.expectText("You're offline");
  await app.restoreBackend();
}

test.beforeEach(async ({app, sender}) => {
  await app.signIn(sender);
  await app.openSendForm();
  await app.getInput('Weight in grams').fill('2500');
  await app.fillAddress('Recipient', RECIPIENT_ADDRESS);
  await expect(app.getButton('Submit')).toBeEnabled();
});

test('the form survives an offline submit and a restart', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await app.tapButton('Submit');
  await app.expectText("You're offline");
  await context.setOffline(false);

  await app.page.reload();
  await app.openSendForm();

  await expect(app.getInput('Recipient: Number')).toHaveValue('683/86');
});

test('a double tap creates one submission', async ({app, sender}) => {
  await app.getButton('Submit').dblclick();
  const handoverCode = await app.readCode();
  expect(await listSubmissions(sender)).toMatchObject([{handoverCode}]);
});

test('a retry after a lost response and a restart returns the same code', async ({
  app,
  sender,
}) => {
  await submitWithLostResponse(app);
  const [{handoverCode}] = await listSubmissions(sender);

  await app.page.reload();
  await app.openSendForm();
  await app.tapButton('Submit');

  expect(await app.readCode()).toBe(handoverCode);
  expect(await listSubmissions(sender)).toHaveLength(1);
});

test('an edit after a lost response shows the first submission and keeps the edit', async ({
  app,
}) => {
  await submitWithLostResponse(app);

  await app.getInput('Weight in grams').fill('2600');
  await app.tapButton('Submit');

  await app.expectText('M · 2,500 g');
  await app.tapButton('Close');
  await app.tapButton(/^Unfinished shipment/);
  await expect(app.getInput('Weight in grams')).toHaveValue('2600');
});

test('the handover barcode decodes to the code at 320 px', async ({app}) => {
  await app.page.setViewportSize({width: 320, height: 640});
  await app.tapButton('Submit');
  const handoverCode = await app.readCode();
  expect(await decodeScreenshot(app.page)).toBe(handoverCode);
});

test('the code opens offline from the Send tab and from the shipment', async ({
  app,
}) => {
  await app.tapButton('Submit');
  const handoverCode = await app.readCode();
  await app.blockBackend();
  await app.page.reload();

  await app.openTab('Send');
  await app.tapButton(/^Kníhkupectvo Lipa/);
  expect(await app.readCode()).toBe(handoverCode);

  await app.page.reload();
  await app.openTab('Outgoing');
  await app.tapButton(/^Kníhkupectvo Lipa/);
  await app.tapButton('Show handover code');
  expect(await app.readCode()).toBe(handoverCode);
});

test('Send again gives a new code in two taps from the Send tab', async ({
  app,
}) => {
  await app.tapButton('Submit');
  const firstCode = await app.readCode();
  await app.tapButton('Close');

  await app.tapButton('Send again');
  await app.tapButton('Submit');

  expect(await app.readCode()).not.toBe(firstCode);
});

test('a cancelled code is rejected at the counter', async ({app, counter}) => {
  await app.tapButton('Submit');
  const handoverCode = await app.readCode();

  await app.tapButton('Cancel shipment');
  await app.tapButton('Yes, cancel it');

  await app.expectText('Cancelled');
  expect(
    await counter.submitForm('Handover', 'Accept', handoverCode),
  ).toContain('cancelled');
});

test('a draft can be edited', async ({app}) => {
  await app.tapButton('Save draft');
  await app.tapButton(/^Kníhkupectvo Lipa/);

  await app.getInput('Weight in grams').fill('900');
  await app.tapButton('Save draft');

  await expect(app.getByTestId('submission-draft')).toContainText('900 g');
});

test('deleting a draft can be retried after a lost response', async ({app}) => {
  await app.tapButton('Save draft');
  await app.tapButton('Delete draft');
  await app.dropNextResponse('cancelSubmission');
  await app.tapButton('Delete');
  await app.expectText("You're offline");
  await app.interceptCall('cancelSubmission', route => route.continue());

  await app.tapButton('Delete');

  await expect(app.getByTestId('submission-draft')).toBeHidden();
});
