import {submitAtQuotedPrice} from '../../dev/client/sending';
import {
  buildContent,
  RECIPIENT_ADDRESS,
  SENDER_ADDRESS,
} from '../support/sending';
import {expect, test} from './support/fixtures';

const WEIGHT = 'Weight in grams';
const PHONE = 'Recipient: Phone (optional)';

test('a first sender is saved to the profile', async ({app, user}) => {
  await app.signIn(user);
  await app.openSendForm();
  await app.getInput(WEIGHT).fill('2500');
  await app.fillAddress('Recipient', RECIPIENT_ADDRESS);
  await app.fillAddress('Sender', SENDER_ADDRESS);
  await app.tapButton('Submit');

  await app.tapButton('Send another');

  await app.expectText('Dielňa Javor, Bottova 12A, 010 01 Žilina');
});

test.describe('with a saved sender and one earlier shipment', () => {
  test.beforeEach(async ({app, sender}) => {
    await submitAtQuotedPrice(
      sender.call,
      buildContent({recipientPhone: '0907 111 222'}),
    );
    await app.signIn(sender);
    await app.openSendForm();
  });

  test('the price opens into its parts before any address is entered', async ({
    app,
  }) => {
    await app.getInput(WEIGHT).fill('2,5 kg');
    await app.getInput('Declared value in € (optional)').fill('150');
    await app.getInput('Cash on delivery in € (optional)').fill('19,99');

    await app.tapButton('€7.00 €0.80 less than at the counter');

    await expect(app.page.getByRole('dialog')).toContainText(
      [
        'Base price€5.50',
        'Insurance€1.20',
        'Cash on delivery fee€1.10',
        'Counter price€7.80',
        'App discount−€0.80',
      ].join(''),
    );
  });

  test('switching a 2,500 g parcel to a letter shows the letter limit', async ({
    app,
  }) => {
    await app.getInput(WEIGHT).fill('2,500');
    await app.selectOption('Letter');
    await app.expectText('A letter can weigh at most 2,000 g.');
  });

  test('an incomplete postcode is reported only after leaving the field', async ({
    app,
  }) => {
    await app.getInput('Recipient: Postcode').pressSequentially('040');
    await expect(app.getByTestId('form-errors')).toContainText(
      'Check: postcode',
    );
    await expect(app.page.getByRole('alert')).toBeHidden();

    await app.getInput('Recipient: Town').focus();

    await expect(app.page.getByRole('alert')).toHaveText(
      'A postcode has 5 digits.',
    );
  });

  test('the footer lists the missing fields', async ({app}) => {
    await app.getInput(WEIGHT).fill('2500');
    await expect(app.getByTestId('form-errors')).toHaveText(
      'Missing: name, house number, postcode, town.',
    );
  });

  test('the Next key moves through the fields in order', async ({app}) => {
    await app.getInput(WEIGHT).focus();
    for (const label of [
      'Name',
      'Street',
      'Number',
      'Postcode',
      'Town',
      'Phone (optional)',
      'E-mail (optional)',
    ]) {
      await app.page.keyboard.press('Enter');
      await expect(app.getInput(`Recipient: ${label}`)).toBeFocused();
    }
  });

  test('a postcode suggests its town', async ({app}) => {
    await app.getInput('Recipient: Postcode').fill('013 17');
    await app.tapButton('Use the town Čičmany');
    await expect(app.getInput('Recipient: Town')).toHaveValue('Čičmany');
  });

  test('recent recipients are filtered by the typed name', async ({app}) => {
    await app.getInput('Recipient: Name').fill('knihk');
    await expect(app.getButton(/^Fill in Kníhkupectvo/)).toBeVisible();
    await app.getInput('Recipient: Name').fill('servis');
    await expect(app.getButton(/^Fill in Kníhkupectvo/)).toBeHidden();
  });

  test("editing a prefilled name clears that recipient's phone", async ({
    app,
  }) => {
    await app.tapButton(/^Fill in Kníhkupectvo/);
    await expect(app.getInput(PHONE)).toHaveValue('+421907111222');

    await app.getInput('Recipient: Name').fill('Ján Novák');

    await expect(app.getInput(PHONE)).toHaveValue('');
  });

  test('a late quote does not replace the price of newer input', async ({
    app,
  }) => {
    const firstQuote = new Promise<any>(resolve =>
      app.interceptCall('quotePrice', resolve, {times: 1}),
    );
    await app.getInput(WEIGHT).fill('2500');
    const delayedRoute = await firstQuote;
    await app.getInput(WEIGHT).fill('25000');

    await delayedRoute.continue();
    await (await delayedRoute.request().response()).finished();

    expect(await app.getByTestId('price').innerText()).toBe('€12.20');
  });
});
