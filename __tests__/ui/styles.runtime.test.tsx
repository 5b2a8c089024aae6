import {act, fireEvent, screen} from '@testing-library/react-native';
import {colorScheme} from 'nativewind';
import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';
import {compileCss} from '../../dev/release/nativeStyles';
import {pressButton, renderApp} from './support/renderApp';

const CSS = compileCss('ios');

beforeEach(async () => {
  registerCSS(CSS, {inlineRem: 16});
  setupAllComponents();
  await renderApp();
});

test('a button gets its classes as native styles', () => {
  expect(
    screen.getByRole('button', {name: 'Show delivery number'}),
  ).toHaveStyle({backgroundColor: '#f6b333', minHeight: 48});
});

test('text uses the bundled font', () => {
  expect(screen.getByText('Domestic')).toHaveStyle({
    fontFamily: 'Inter-Regular',
    fontSize: 14,
  });
});

test('a focused input gets the focus border', async () => {
  await pressButton('Add shipment');
  fireEvent(screen.getByLabelText('Tracking number'), 'focus');
  expect(screen.getByLabelText('Tracking number')).toHaveStyle({
    borderWidth: 2,
    borderColor: '#22397a',
  });
});

test('colours follow the dark scheme', () => {
  act(() => colorScheme.set('dark'));
  expect(screen.getByTestId('shipment-RR123456785SK')).toHaveStyle({
    backgroundColor: '#1a2133',
  });
});
