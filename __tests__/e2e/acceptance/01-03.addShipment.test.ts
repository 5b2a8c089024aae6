import {chromium} from '@playwright/test';
import {AppPage} from '../support/AppPage';
import {recordParcel} from '../support/backend';
import {writeBarcodeVideo} from '../support/barcodes';
import {expect, test} from '../support/fixtures';

test('check 1: a typed number is saved in upper case and appears in Incoming', async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.expectText('No shipments yet – add one or verify your contact');

  await app.tapButton('Add shipment');
  await app.getInput('Tracking number').fill('rr123456785sk');
  await app.tapButton('Add');
  await app.expectText("Not found yet; we'll keep checking");
  await app.tapButton('Back');

  await expect(app.getByTestId('incoming-list')).toContainText('RR123456785SK');
});

for (const format of ['Code128', 'Code39']) {
  test(`check 2: scanning a ${format} barcode opens the timeline`, async ({
    user,
    launchOptions,
  }, testInfo) => {
    const trackingNumber = await recordParcel('stored');
    const videoPath = testInfo.outputPath('slip.y4m');
    await writeBarcodeVideo(videoPath, trackingNumber, format);
    const browser = await chromium.launch({
      ...launchOptions,
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ],
    });
    const app = new AppPage(await browser.newPage({permissions: ['camera']}));
    await app.signIn(user);

    await app.tapButton('Add shipment');

    await expect(app.getByTestId('shipment-summary')).toContainText(
      trackingNumber,
    );
    await expect(app.page.getByRole('list', {name: 'Timeline'})).toContainText(
      'Stored for pickup',
    );
    await browser.close();
  });
}

test('check 3: with the camera denied, only typed entry and a settings link are shown', async ({
  app,
  user,
  context,
}) => {
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);
  await app.signIn(user);

  await app.tapButton('Add shipment');

  await expect(app.getButton('Open settings')).toBeVisible();
  await expect(app.getInput('Tracking number')).toBeVisible();
  await expect(app.getByTestId('scanner')).toBeHidden();
});
