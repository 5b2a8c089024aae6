import {
  callAsOperator,
  createOffice,
  getDayFromToday,
} from '../support/backend';
import {expect, test} from '../support/fixtures';

const ALWAYS_OPEN = [1, 2, 3, 4, 5, 6, 7].map(weekday => ({
  weekday,
  open: '00:00',
  close: '24:00',
}));

test('check 12: Open now excludes an office closed by a temporary change', async ({
  app,
}) => {
  const openOffice = await createOffice({weeklyHours: ALWAYS_OPEN});
  const closedOffice = await createOffice({
    weeklyHours: ALWAYS_OPEN,
    name: `${openOffice.name} 2`,
  });
  await callAsOperator('importPlaces', {
    places: [
      {id: closedOffice.id, temporaryChanges: [{date: getDayFromToday(0)}]},
    ],
  });
  await app.page.goto('/');
  await app.tapButton('Continue without account');
  await app.searchPlaces(openOffice.name);
  await expect(app.page.getByTestId(/^place-/)).toHaveCount(2);

  const filteredResponse = app.page.waitForResponse(response =>
    response.request().postData()?.includes('"openNow":true'),
  );
  await app.page.getByRole('checkbox', {name: 'Open now'}).click();

  expect((await (await filteredResponse).json()).result.places).toMatchObject([
    {id: openOffice.id},
  ]);
  await expect(app.getText(closedOffice.name)).toBeHidden();
  await app.expectText(openOffice.name);
  await expect(app.page.getByTestId(/^place-/)).toHaveCount(1);
});
