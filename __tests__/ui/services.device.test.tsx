import {act, screen} from '@testing-library/react-native';
import {
  advanceTimers,
  getCallInputs,
  pressButton,
  renderApp,
} from './support/renderApp';

test('without a push channel, Profile says that notifications are unavailable', async () => {
  await renderApp({push: undefined});
  await pressButton(/^Profile/);
  expect(screen.getByText(/^Notifications are unavailable/)).toBeOnTheScreen();
});

test('without a map, Places shows only the list', async () => {
  await renderApp({PlaceMap: undefined});
  await pressButton(/^Places/);
  expect(screen.getByTestId('place-zilina-1')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Show map'})).toBeNull();
});

test('a camera error leaves typed entry', async () => {
  const {Scanner} = await renderApp();
  await pressButton('Add shipment');
  act(() => Scanner.mock.lastCall[0].onError());
  expect(screen.getByText(/so type the number/)).toBeOnTheScreen();
});

test('a scanned barcode that is not a tracking number is not sent', async () => {
  const services = await renderApp();
  await pressButton('Add shipment');

  act(() => services.Scanner.mock.lastCall[0].onCode('ORDER-17'));
  await advanceTimers();

  expect(screen.getByText(/not a tracking number/)).toBeOnTheScreen();
  expect(getCallInputs(services, 'addShipment')).toEqual([]);
});
