import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTimers,
  getCallInputs,
  pressButton,
  renderApp,
} from './support/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp();
  await pressButton(/^Send/);
  await pressButton('New shipment');
});

test.each([
  ['Weight in grams', {inputMode: 'numeric'}],
  ['Recipient: Name', {autoComplete: 'name', autoCapitalize: 'words'}],
  ['Recipient: Number', {keyboardType: 'numbers-and-punctuation'}],
  ['Recipient: Postcode', {inputMode: 'numeric', autoComplete: 'postal-code'}],
  ['Recipient: Phone (optional)', {inputMode: 'tel', autoComplete: 'tel'}],
  [
    'Recipient: E-mail (optional)',
    {inputMode: 'email', autoCapitalize: 'none'},
  ],
  ['Cash on delivery in € (optional)', {inputMode: 'decimal'}],
])('%s has the keyboard settings %j', (label, expectedProps) => {
  expect(screen.getByLabelText(label).props).toMatchObject(expectedProps);
});

test('the price is shown before quotePrice is called', async () => {
  fireEvent.changeText(screen.getByLabelText('Weight in grams'), '2,500');
  await advanceTimers(0);
  expect(screen.getByTestId('price')).toHaveTextContent('€4.70');
  expect(getCallInputs(services, 'quotePrice')).toEqual([]);
});

test('cash on delivery reveals the IBAN field', async () => {
  expect(screen.queryByLabelText(/^IBAN/)).toBeNull();
  fireEvent.changeText(screen.getByLabelText(/^Cash on delivery/), '20');
  await advanceTimers();
  expect(screen.getByLabelText(/^IBAN/)).toBeOnTheScreen();
});
