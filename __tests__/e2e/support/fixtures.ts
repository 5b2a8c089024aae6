import {test as base, expect} from '@playwright/test';
import {createUser} from '../../../dev/client/testUser';
import {verifyPhone} from '../../../dev/client/verifyContact';
import {writeUserDocument} from '../../../dev/client/userDocuments';
import {SENDER_ADDRESS} from '../../support/sending';
import {AppPage} from './AppPage';
import {CounterPage} from './CounterPage';

export const test = base.extend<any>({
  /** Fails the test on any console warning or error, except failed requests. */
  async app({page}, provide) {
    const consoleMessages: string[] = [];
    page.on('pageerror', error => consoleMessages.push(error.message));
    page.on('console', message => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !message.text().startsWith('Failed to load resource')
      ) {
        consoleMessages.push(message.text());
      }
    });
    await provide(new AppPage(page));
    expect(consoleMessages).toEqual([]);
  },

  async counter({browser}, provide) {
    const page = await browser.newPage();
    await page.goto('/counter/');
    await provide(new CounterPage(page));
    await page.close();
  },

  user: async ({}, provide) => provide(await createUser()),

  /** `user` with a verified phone. */
  async recipient({user}, provide) {
    await verifyPhone(user.call, user.phone);
    await provide(user);
  },

  /** `user` with a default sender address. */
  async sender({user}, provide) {
    await writeUserDocument(user, 'users', {
      defaultSenderAddress: SENDER_ADDRESS,
    });
    await provide(user);
  },
});

export {expect};
