import {
  buildTariffWithDiscount,
  RECIPIENT_ADDRESS,
  TARIFF,
} from '../support/sending';
import {callAsOperator} from './support/backend';
import {expect, test} from './support/fixtures';

test.afterEach(() => callAsOperator('setTariff', {tariff: TARIFF}));

test(
  'a changed price must be confirmed again',
  {tag: '@exclusive'},
  async ({app, sender}) => {
    await app.signIn(sender);
    await app.openSendForm();
    const quoteResponse = app.page.waitForResponse(/quotePrice/);
    await app.getInput('Weight in grams').fill('2500');
    await app.fillAddress('Recipient', RECIPIENT_ADDRESS);
    await quoteResponse;
    await callAsOperator('setTariff', {tariff: buildTariffWithDiscount(0.3)});

    await app.tapButton('Submit');
    await app.expectText('The price is now €5.20. Check it and confirm again.');
    await expect(app.getByTestId('price')).toHaveText('€5.20');
    await app.tapButton('Confirm');

    await app.expectText('Ready to hand over');
    await app.expectText('€5.20');
  },
);
