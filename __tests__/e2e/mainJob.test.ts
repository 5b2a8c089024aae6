import {randomUUID} from 'node:crypto';
import {RECIPIENT_ADDRESS, SENDER_ADDRESS} from '../support/sending';
import {AppPage} from './support/AppPage';
import {decodeScreenshot} from './support/barcodes';
import {expect, test} from './support/fixtures';

test('one account sends a parcel and another collects it', async ({
  app: recipientApp,
  user: recipient,
  counter,
  browser,
}) => {
  const senderApp = new AppPage(await browser.newPage());

  await test.step('the recipient verifies a phone', async () => {
    await recipientApp.signIn(recipient);
    await recipientApp.tapButton('Verify phone or e-mail');
    await recipientApp.getInput('Your phone number').fill(recipient.phone);
    await recipientApp.tapButton('Send code');
    await recipientApp
      .getInput('6-digit code')
      .fill(await counter.readVerificationCode(recipient.phone));
    await recipientApp.tapButton('Done');
  });

  await test.step('the sender registers and submits a parcel to that phone', async () => {
    await senderApp.page.goto('/');
    await senderApp.tapButton('Create account');
    await senderApp.submitCredentials(
      {email: `${randomUUID()}@example.sk`, password: randomUUID()},
      'Create account',
    );
    await senderApp.openSendForm();
    await senderApp.getInput('Weight in grams').fill('2,500');
    await senderApp.fillAddress('Recipient', RECIPIENT_ADDRESS);
    await senderApp
      .getInput('Recipient: Phone (optional)')
      .fill(recipient.phone.replace('+421', '0'));
    await senderApp.fillAddress('Sender', SENDER_ADDRESS);
    await expect(senderApp.getByTestId('price')).toHaveText('€4.70');
    await senderApp.tapButton('Submit');
  });

  await test.step('the counter accepts and stores it', async () => {
    expect(
      await counter.submitForm(
        'Handover',
        'Accept',
        await senderApp.readCode(),
      ),
    ).toContain('To pay: €4.70');
    expect(await counter.submitForm('Transport', 'Store here')).toContain(
      'Stored',
    );
  });

  await test.step('the barcode in a screenshot releases it', async () => {
    await recipientApp.tapButton('Show delivery number');
    await expect(recipientApp.getByTestId('barcode')).toBeVisible();
    expect(
      await counter.submitForm(
        'Pickup',
        'Release',
        await decodeScreenshot(recipientApp.page),
      ),
    ).toContain('Released');
  });

  await test.step('both see Delivered and the number is gone', async () => {
    await recipientApp.expectText('Delivered');
    await expect(recipientApp.getByTestId('counter-code')).toBeHidden();
    await senderApp.tapButton('Close');
    await senderApp.openTab('Shipments');
    await senderApp.openTab('Outgoing');
    await senderApp.expectText('Delivered');
  });

  await senderApp.page.close();
});
