import {expect, type Page} from '@playwright/test';
import {FUNCTIONS_URL} from '../../../dev/client/call';
import {PORTS} from '../../../dev/emulators';

const isBackendUrl = (url: URL) => Number(url.port) !== PORTS.web;

/** Page object for the app. Locators match only the visible screen. */
export class AppPage {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true});
  }

  getText(text: string | RegExp) {
    // Inactive tabs stay rendered behind the active one, inside aria-hidden.
    const outsideInactiveTabs = this.page.locator(
      ':not([aria-hidden="true"] *)',
    );
    return this.page
      .getByText(text, {exact: true})
      .and(outsideInactiveTabs)
      .filter({visible: true});
  }

  getInput(label: string) {
    return this.page.getByRole('textbox', {name: label, exact: true});
  }

  getByTestId(testId: string) {
    return this.page.getByTestId(testId).filter({visible: true});
  }

  tapButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  selectOption(name: string | RegExp) {
    return this.page.getByRole('radio', {name}).click();
  }

  openTab(name: string) {
    return this.page.getByRole('tab', {name}).click();
  }

  openShipment(trackingNumber: string) {
    return this.tapButton(new RegExp(trackingNumber));
  }

  expectText(text: string | RegExp) {
    return expect(this.getText(text).first()).toBeVisible();
  }

  async readCode() {
    const text = await this.getByTestId('counter-code').innerText();
    return text.replace(/\s/g, '');
  }

  async submitCredentials({email, password}, button = 'Sign in') {
    await this.getInput('E-mail').fill(email);
    await this.getInput('Password').fill(password);
    await this.tapButton(button);
  }

  async signIn(user) {
    await this.page.goto('/');
    await this.submitCredentials(user);
    await this.waitForShipmentsSync();
  }

  async signOut() {
    await this.openTab('Profile');
    await this.tapButton('Sign out');
    await this.tapButton('Yes, sign out');
    await expect(this.getButton('Sign in')).toBeVisible();
  }

  waitForShipmentsSync() {
    return expect(this.getButton('Refresh')).toHaveAttribute(
      'aria-busy',
      'false',
    );
  }

  async fillAddress(group: string, {name, street, number, postcode, town}) {
    await this.getInput(`${group}: Name`).fill(name);
    await this.getInput(`${group}: Street`).fill(street);
    await this.getInput(`${group}: Number`).fill(number);
    await this.getInput(`${group}: Postcode`).fill(postcode);
    await this.getInput(`${group}: Town`).fill(town);
  }

  async openSendForm() {
    await this.openTab('Send');
    await this.tapButton('New shipment');
  }

  searchPlaces(query: string) {
    return this.getInput('Search by address or town').fill(query);
  }

  async selectPlace(name: string) {
    await this.searchPlaces(name);
    await expect(
      this.page
        .getByTestId(/^place-/)
        .filter({visible: true})
        .first(),
    ).toContainText(name);
    await this.tapButton(new RegExp(`^${name} `));
  }

  /** Fails all backend requests. The app itself still loads, as on a phone. */
  blockBackend() {
    return this.page.route(isBackendUrl, route => route.abort());
  }

  /** Leaves all backend requests pending. */
  stallBackend() {
    return this.page.route(isBackendUrl, () => {});
  }

  restoreBackend() {
    return this.page.unrouteAll({behavior: 'ignoreErrors'});
  }

  interceptCall(name: string, handler, options?: {times: number}) {
    return this.page.route(`${FUNCTIONS_URL}/${name}`, handler, options);
  }

  /** The server executes the next `name` call, then the backend becomes unreachable. */
  dropNextResponse(name: string) {
    return this.interceptCall(
      name,
      async route => {
        await route.fetch();
        await this.blockBackend();
        await route.abort();
      },
      {times: 1},
    );
  }
}
