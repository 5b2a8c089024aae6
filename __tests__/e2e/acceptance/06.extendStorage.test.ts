import {formatDay} from '@domain/format';
import {getDayFromToday, recordParcel} from '../support/backend';
import {expect, test} from '../support/fixtures';

test('check 6: Extend moves the end date by 7 days and disappears', async ({
  app,
  recipient,
}) => {
  const trackingNumber = await recordParcel('stored', {
    recipientPhone: recipient.phone,
    storageEndsAt: getDayFromToday(1),
  });
  await app.signIn(recipient);
  await app.openShipment(trackingNumber);

  await app.tapButton('Extend storage');
  await app.tapButton('Confirm');
  await app.tapButton('Done');

  await app.expectText(`${formatDay(getDayFromToday(8))} · 8 days left`);
  await expect(app.getButton('Extend storage')).toBeHidden();
});
