import {formatDay} from '@domain/format';
import {RECIPIENT_ADDRESS} from '../support/sending';
import {getDayFromToday, recordParcel} from './support/backend';
import {expect, test} from './support/fixtures';

let trackingNumber;

async function openNewShipment(app, recipient, status: string) {
  trackingNumber = await recordParcel(status, {
    recipientPhone: recipient.phone,
    storageEndsAt: getDayFromToday(3),
  });
  await app.signIn(recipient);
  await app.openShipment(trackingNumber);
}

test('a retry after a lost response extends the storage once', async ({
  app,
  recipient,
}) => {
  await openNewShipment(app, recipient, 'stored');
  await app.tapButton('Extend storage');
  await app.dropNextResponse('requestChange');
  await app.tapButton('Confirm');
  await app.expectText("You're offline");
  await app.restoreBackend();

  await app.tapButton('Confirm');

  await app.expectText(`Collect it by ${formatDay(getDayFromToday(10))}.`);
});

test.describe('a shipment in transit', () => {
  test.beforeEach(({app, recipient}) =>
    openNewShipment(app, recipient, 'inTransit'),
  );

  test('can be redirected to a locker', async ({app}) => {
    await app.tapButton('Redirect');
    await app.selectOption('Locker');
    await app.selectPlace('Box Žilina Station');
    await app.tapButton('Confirm');
    await app.tapButton('Done');
    await app.expectText('Redirected to Box Žilina Station');
  });

  test('can be redirected to an address', async ({app}) => {
    await app.tapButton('Redirect');
    await app.selectOption('Address');
    await app.fillAddress('New address', RECIPIENT_ADDRESS);
    await app.tapButton('Confirm');
    await app.expectText('Shipment redirected');
  });

  test('can get a new delivery date', async ({app, recipient}) => {
    const [{allowedDates}] = (await recipient.call('getShipments', {}))
      .shipments;
    await app.tapButton('Change date');
    await app.page.getByLabel('Delivery date').fill(allowedDates[2]);
    await app.tapButton('Confirm');
    await app.expectText(
      `It will be delivered on ${formatDay(allowedDates[2])}.`,
    );
  });

  test('cannot confirm a date that is not allowed', async ({app}) => {
    await app.tapButton('Change date');
    await app.page.getByLabel('Delivery date').fill(getDayFromToday(0));
    await app.expectText(/^There is no delivery on/);
    await expect(app.getButton('Confirm')).toBeDisabled();
  });

  test('is checked again before a change is sent', async ({app}) => {
    await app.interceptCall('devGetOutbox', route => route.abort());
    await app.tapButton('Redirect');
    await app.selectPlace('Žilina 8');
    await recordParcel('outForDelivery', {trackingNumber});

    await app.tapButton('Confirm');

    await app.expectText(
      'This change is no longer possible for this shipment.',
    );
  });

  test('can be renamed, and markup stays text', async ({app}) => {
    await app.tapButton('Edit nickname');
    await app.getInput('Nickname').fill('<b>Boots</b>');
    await app.tapButton('Save');
    await app.expectText('<b>Boots</b>');
  });

  test('can be deleted', async ({app}) => {
    await app.tapButton('Delete shipment');
    await app.tapButton('Delete');
    await app.expectText('No shipments yet – add one or verify your contact');
  });
});
