import {RECIPIENT_ADDRESS} from '../../support/sending';
import {expect, test} from '../support/fixtures';

test('check 7: 31,000 g is rejected; 2,500 g gets a price and a handover code', async ({
  app,
  sender,
}) => {
  await app.signIn(sender);
  await app.openSendForm();
  await app.fillAddress('Recipient', RECIPIENT_ADDRESS);
  const weightInput = app.getInput('Weight in grams');

  await weightInput.pressSequentially('31,000');
  await app.expectText('A parcel can weigh at most 30,000 g.');
  await expect(app.getButton('Submit')).toBeDisabled();
  await expect(app.getByTestId('price')).toBeHidden();

  await weightInput.clear();
  await weightInput.pressSequentially('2,500');
  await expect(app.getByTestId('price')).toHaveText('€4.70');
  await app.tapButton('Submit');

  expect(await app.readCode()).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
});
