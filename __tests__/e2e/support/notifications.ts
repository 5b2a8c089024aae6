import type {Page} from '@playwright/test';

/** Records each system notification that the page creates. Call before navigation. */
export const recordNotifications = (page: Page) =>
  page.addInitScript(() => {
    const scope: any = window;
    scope.notifications = [];
    scope.Notification = class extends scope.Notification {
      constructor(title, options) {
        super(title, options);
        scope.notifications.push(this);
      }
    };
  });

export const getNotificationTitles = (page: Page) =>
  page.evaluate(() => (window as any).notifications.map(({title}) => title));

export const tapLastNotification = (page: Page) =>
  page.evaluate(() =>
    (window as any).notifications.at(-1).dispatchEvent(new Event('click')),
  );

/** Signs in and waits until the device is registered for push. */
export async function signInWithPush(app, user) {
  await recordNotifications(app.page);
  const registration = app.page.waitForResponse(/registerDevice/);
  await app.signIn(user);
  await registration;
}
