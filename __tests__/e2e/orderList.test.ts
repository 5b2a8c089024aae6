import {randomUUID} from 'node:crypto';
import {submitAtQuotedPrice} from '../../dev/client/sending';
import {buildContent} from '../support/sending';
import {decodeScreenshot} from './support/barcodes';
import {expect, test} from './support/fixtures';

const CREATE_BUTTON = /create list$/i;

test.beforeEach(async ({app, sender}) => {
  await submitAtQuotedPrice(sender.call, buildContent());
  await sender.call('saveDraft', buildContent({submissionId: randomUUID()}));
  await app.signIn(sender);
  await app.openTab('Send');
  await app.tapButton('Create order list');
  await app.selectPlace('Žilina 1');
  await app.tapButton('Select all');
  await app.expectText('Total €9.40');
});

test('the counter accepts a draft and a submission by the list barcode', async ({
  app,
  counter,
}) => {
  await app.tapButton(CREATE_BUTTON);
  await app.expectText('2 shipments');
  expect(
    await counter.submitForm(
      'Handover',
      'Accept',
      await decodeScreenshot(app.page),
    ),
  ).toContain('To pay: €9.40');
});

test('the list code opens offline', async ({app}) => {
  await app.tapButton(CREATE_BUTTON);
  const code = await app.readCode();
  await app.blockBackend();
  await app.page.reload();

  await app.openTab('Send');
  await app.tapButton(/^Order list for Žilina 1/);

  expect(await app.readCode()).toBe(code);
});

for (const callName of ['submitShipment', 'createOrderList']) {
  test(`a retry after a lost ${callName} response creates one list`, async ({
    app,
    sender,
  }) => {
    await app.dropNextResponse(callName);
    await app.tapButton(CREATE_BUTTON);
    await app.expectText("You're offline");
    await app.restoreBackend();

    await app.tapButton(CREATE_BUTTON);

    const code = await app.readCode();
    expect(await sender.call('getSubmissions', {})).toMatchObject({
      submissions: [{state: 'submitted'}, {state: 'submitted'}],
      orderLists: [{code}],
    });
  });
}
