import {expect, test} from '../support/fixtures';

for (const {placeName, hasCallingSystem} of [
  {placeName: 'Žilina 8', hasCallingSystem: false},
  {placeName: 'Žilina 1', hasCallingSystem: true},
]) {
  test(`check 8: the order list and the queue follow hasCallingSystem=${hasCallingSystem}`, async ({
    app,
    user,
  }) => {
    await app.signIn(user);
    await app.openTab('Places');

    await app.selectPlace(placeName);

    await expect(app.getButton('Navigate')).toBeVisible();
    await expect(app.getButton('Create order list')).toBeVisible({
      visible: hasCallingSystem,
    });
    await expect(app.getText('People in line')).toBeVisible({
      visible: hasCallingSystem,
    });
  });
}
