import {randomUUID} from 'node:crypto';
import {createUser} from '../../dev/client/testUser';
import {callAsOperator, OFFICE, recordParcel} from './support/backend';
import {decodeScreenshot} from './support/barcodes';
import {expect, test} from './support/fixtures';

let shipment;

const findStorageKeys = (page, text: string) =>
  page.evaluate(
    value =>
      Object.keys(localStorage).filter(key =>
        localStorage[key].includes(value),
      ),
    text,
  );

const expireIdToken = page =>
  page.evaluate(() => {
    const key = Object.keys(localStorage).find(name =>
      name.startsWith('firebase:authUser'),
    );
    const user = JSON.parse(localStorage[key]);
    user.stsTokenManager.expirationTime = 1;
    localStorage[key] = JSON.stringify(user);
  });

test.beforeEach(async ({recipient}) => {
  await recordParcel('stored', {recipientPhone: recipient.phone});
  [shipment] = (await recipient.call('getShipments', {})).shipments;
});

for (const width of [320, 430]) {
  for (const colorScheme of ['light', 'dark']) {
    test(`a number with leading zeros decodes at ${width} px, ${colorScheme}`, async ({
      app,
      recipient,
    }) => {
      await app.page.setViewportSize({width, height: 700});
      await app.page.emulateMedia({colorScheme});
      // Delivery numbers are random, so the response is edited to force the zeros.
      await app.interceptCall('getShipment*', async route => {
        const response = await route.fetch();
        await route.fulfill({
          response,
          body: (await response.text()).replace(
            shipment.deliveryNumber,
            '00482719',
          ),
        });
      });
      await app.signIn(recipient);

      await app.openShipment(shipment.trackingNumber);
      await app.expectText('0048 2719');
      expect(await decodeScreenshot(app.page)).toBe('00482719');

      await app.tapButton('Enlarge');
      await app.expectText('Collect at');
      expect(await decodeScreenshot(app.page)).toBe('00482719');
      await app.restoreBackend();
    });
  }
}

test('a follower sees instructions instead of the number', async ({app}) => {
  const follower = await createUser();
  await follower.call('addShipment', {trackingNumber: shipment.trackingNumber});
  await app.signIn(follower);

  await app.openShipment(shipment.trackingNumber);

  await app.expectText('How to collect it');
  await expect(app.getByTestId('counter-code')).toBeHidden();
});

test.describe('after the list has synced', () => {
  test.beforeEach(async ({app, recipient}) => {
    await app.signIn(recipient);
    await app.expectText(shipment.trackingNumber);
  });

  test('a cold start with no network and an expired token shows the number', async ({
    app,
  }) => {
    await app.blockBackend();
    await expireIdToken(app.page);
    await app.page.reload();

    await app.expectText(/You're offline · last updated/);
    await app.tapButton('Show delivery number');
    expect(await app.readCode()).toBe(shipment.deliveryNumber);
  });

  test('a cold start shows the number while requests are still pending', async ({
    app,
  }) => {
    await app.stallBackend();
    await expireIdToken(app.page);
    await app.page.reload();

    await app.tapButton('Show delivery number');
    expect(await app.readCode()).toBe(shipment.deliveryNumber);
    // The banner would mean that the number appeared only after the timeout.
    await expect(app.getText(/last updated/)).toBeHidden({timeout: 1});
  });

  test('the number view changes to Delivered without a push', async ({app}) => {
    await app.interceptCall('devGetOutbox', route => route.abort());
    const firstSync = app.page.waitForResponse(/getShipment$/);
    await app.tapButton('Show delivery number');
    await firstSync;

    await callAsOperator('releaseParcel', {
      placeId: OFFICE.id,
      deliveryNumber: shipment.deliveryNumber,
      requestId: randomUUID(),
    });

    await app.expectText('Delivered');
  });

  test('brightness is raised in the full-screen view and restored on close', async ({
    app,
  }) => {
    await app.tapButton('Show delivery number');
    await expect(app.page.locator('body')).toHaveAttribute('data-bright');
    await app.tapButton('Close');
    await expect(app.page.locator('body')).not.toHaveAttribute('data-bright');
  });

  test('the accessibility label separates the digits', async ({app}) => {
    await app.tapButton('Show delivery number');
    await expect(app.page.getByRole('img')).toHaveAccessibleName(
      `Delivery number: ${[...shipment.deliveryNumber].join(', ')}`,
    );
  });

  test('Copy copies the number without its space', async ({app, context}) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await app.tapButton('Show delivery number');
    await app.tapButton('Copy');
    expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe(
      shipment.deliveryNumber,
    );
  });

  test('the number is stored only in the keychain', async ({app}) => {
    expect(await findStorageKeys(app.page, shipment.deliveryNumber)).toEqual([
      expect.stringMatching(/^keychain:/),
    ]);
  });

  test('sign-out erases the cached shipment and its number', async ({app}) => {
    await app.signOut();
    expect(await findStorageKeys(app.page, shipment.deliveryNumber)).toEqual(
      [],
    );
    expect(await findStorageKeys(app.page, shipment.trackingNumber)).toEqual(
      [],
    );
  });
});
