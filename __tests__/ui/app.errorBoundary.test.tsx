import {screen} from '@testing-library/react-native';
import {pressButton, renderApp} from './support/renderApp';

function BrokenScanner(): never {
  throw new Error('Render failure');
}

test('Try again recovers from a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({Scanner: BrokenScanner});
  await pressButton('Add shipment');

  await pressButton('Try again');

  expect(screen.getByText('RR123456785SK')).toBeOnTheScreen();
});
