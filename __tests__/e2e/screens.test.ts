import {randomUUID} from 'node:crypto';
import {submitAtQuotedPrice} from '../../dev/client/sending';
import {buildContent} from '../support/sending';
import {auditScreen} from './support/auditScreen';
import {recordParcel} from './support/backend';
import {test} from './support/fixtures';

const DISPLAYS = [
  {width: 390, height: 844, colorScheme: 'light', fontScale: 1},
  {width: 390, height: 844, colorScheme: 'dark', fontScale: 2},
  {width: 320, height: 640, colorScheme: 'dark', fontScale: 1},
  {width: 320, height: 640, colorScheme: 'light', fontScale: 2},
] as const;

const LONG_PLACE = {
  id: 'nove-mesto-nad-vahom-1',
  name: 'Nové Mesto nad Váhom 1',
};
const LONG_NICKNAME = 'Najneobhospodarovávateľnejšími slovami o záhrade';
const LONG_ADDRESS = {
  name: 'Ing. Ľubomíra Drahoslava Hviezdoslavová-Štefániková',
  street: 'Námestie Slovenského národného povstania',
  number: '1234/56A',
  postcode: '91501',
  town: 'Nové Mesto nad Váhom',
};

/** Waits for `expectedText`, then audits the screen. */
async function checkScreen(
  app,
  screenName: string,
  expectedText: string | RegExp,
) {
  await app.getText(expectedText).first().scrollIntoViewIfNeeded();
  await auditScreen(app.page, screenName);
}

for (const {width, height, colorScheme, fontScale} of DISPLAYS) {
  test.describe(`${width} ${colorScheme} x${fontScale}`, () => {
    test.use({viewport: {width, height}, colorScheme});

    test.beforeEach(async ({page, context}) => {
      const session = await context.newCDPSession(page);
      await session.send('Page.setFontSizes', {
        fontSizes: {standard: 16 * fontScale},
      });
    });

    test('visitor', async ({app}) => {
      await app.page.goto('/');
      await checkScreen(app, 'sign-in', 'Holub');
      await app.tapButton('Create account');
      await app.submitCredentials(
        {email: 'maria', password: 'short'},
        'Create account',
      );
      await checkScreen(app, 'register', /^A password needs/);
      await app.tapButton('Back');
      await app.tapButton('Forgot password?');
      await checkScreen(app, 'reset-password', 'Send link');
      await app.tapButton('Back');
      await app.tapButton('Continue without account');
      await checkScreen(app, 'places', 'Banská Bystrica 1');
      await app.selectPlace(LONG_PLACE.name);
      await checkScreen(app, 'place', 'Today');
      await app.tapButton('Back');
      await app.searchPlaces('Atlantis');
      await checkScreen(app, 'places-empty', 'No places found');
      await app.searchPlaces('box');
      await app.expectText('Box Banská Bystrica Radvaň');
      await app.tapButton('Show map');
      await app.page.locator('.country').waitFor();
      await checkScreen(app, 'map', 'Places');
    });

    test('recipient', async ({app, recipient}) => {
      const storedNumber = await recordParcel('inTransit');
      await recipient.call('addShipment', {
        trackingNumber: storedNumber,
        nickname: LONG_NICKNAME,
      });
      await recordParcel('stored', {
        trackingNumber: storedNumber,
        recipientPhone: recipient.phone,
        place: LONG_PLACE,
        codAmountEur: 2999.9,
      });
      const movingNumber = await recordParcel('inTransit', {
        recipientPhone: recipient.phone,
      });
      await app.signIn(recipient);
      await checkScreen(app, 'shipments', LONG_NICKNAME);
      await app.openShipment(storedNumber);
      await checkScreen(app, 'shipment', /^Delivery number/);
      await checkScreen(app, 'shipment-place', 'Collect by');
      await checkScreen(app, 'shipment-timeline', 'In transit');
      await app.tapButton('Enlarge');
      await checkScreen(app, 'delivery-number', /^Delivery number/);
      await app.tapButton('Close');
      await app.tapButton('Extend storage');
      await checkScreen(app, 'extend-storage', 'New end date');
      await app.tapButton('Confirm');
      await checkScreen(app, 'change-result', 'Storage extended');
      await app.tapButton('Done');
      await app.tapButton('Delete shipment');
      await checkScreen(app, 'delete-dialog', 'Delete this shipment?');
      await app.tapButton('Keep');
      await app.tapButton('Back');
      await app.openShipment(movingNumber);
      await checkScreen(app, 'shipment-in-transit', 'Domestic');
      await app.tapButton('Change date');
      await checkScreen(app, 'change-date', 'Confirm');
      await app.tapButton('Back');
      await app.tapButton('Edit nickname');
      await checkScreen(app, 'nickname', 'Save');
      await app.tapButton('Back');
      await app.tapButton('Redirect');
      await checkScreen(app, 'redirect', 'Locker');
      await app.selectOption('Address');
      await checkScreen(app, 'redirect-address', 'New address');
    });

    test('sender', async ({app, sender}) => {
      await submitAtQuotedPrice(
        sender.call,
        buildContent({recipient: LONG_ADDRESS}),
      );
      await sender.call(
        'saveDraft',
        buildContent({submissionId: randomUUID()}),
      );
      await app.signIn(sender);
      await app.openTab('Outgoing');
      await checkScreen(app, 'outgoing', 'Waiting for handover');
      await app.openTab('Send');
      await checkScreen(app, 'send', 'Drafts');
      await app.tapButton('New shipment');
      await app.getInput('Weight in grams').fill('31,000');
      await checkScreen(app, 'form-error', /^A parcel can weigh/);
      await app.getInput('Weight in grams').fill('25000');
      await app.tapButton(/^Fill in Ing/);
      await checkScreen(app, 'form', 'L');
      await checkScreen(app, 'form-recipient', /^Whoever holds/);
      await checkScreen(app, 'form-end', 'Save draft');
      await app.tapButton(/less than at the counter$/);
      await checkScreen(app, 'price', 'Base price');
      await app.tapButton('Close');
      await app.tapButton('Submit');
      await checkScreen(app, 'handover', /^Handover code/);
      await app.tapButton('Close');
      await app.tapButton('Create order list');
      await app.selectPlace('Žilina 1');
      await app.tapButton('Select all');
      await checkScreen(app, 'new-order-list', 'Select all');
      await app.tapButton(/create list$/);
      await checkScreen(app, 'order-list', /^List code/);
    });

    test('profile', async ({app, user, context}) => {
      await context.grantPermissions([]);
      await app.signIn(user);
      await app.tapButton('Add shipment');
      await checkScreen(app, 'add-shipment', 'Open settings');
      await app.tapButton('Back');
      await app.openTab('Profile');
      await app.tapButton('Add phone or e-mail');
      await app.getInput('Your phone number').fill(user.phone);
      await checkScreen(app, 'new-contact', 'Phone');
      await app.tapButton('Send code');
      await checkScreen(app, 'verification', 'Code sent');
      await app.tapButton('Back');
      await checkScreen(app, 'profile', 'Add your name');
      await checkScreen(app, 'profile-end', 'Sign out');
      await app.tapButton(/^Sender address/);
      await checkScreen(app, 'sender-address', 'Sender address');
      await app.tapButton('Back');
      await app.tapButton(/^Add your name/);
      await checkScreen(app, 'name', 'Save');
      await app.tapButton('Back');
      await app.tapButton('Delete account');
      await checkScreen(app, 'delete-account', 'This can’t be undone');
    });

    test('states', async ({app, user, context}) => {
      const stalledCall = new Promise<any>(resolve =>
        app.interceptCall('getShipments', resolve, {times: 1}),
      );
      await app.page.goto('/');
      await app.submitCredentials(user);
      await checkScreen(app, 'loading', 'Incoming');
      await (await stalledCall).fulfill({status: 500, json: {}});
      await checkScreen(app, 'error', 'Retry');
      await app.tapButton('Retry');
      await checkScreen(app, 'empty', /^No shipments yet/);
      await context.setOffline(true);
      await checkScreen(app, 'offline', /last updated/);
    });
  });
}
