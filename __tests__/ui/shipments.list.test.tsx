import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {BackendError} from '@/shared/api/BackendError';
import {
  advanceTimers,
  getCallInputs,
  pressButton,
  renderApp,
} from './support/renderApp';
import {buildShipment} from './support/services';

test('a stored item shows its place and countdown', async () => {
  await renderApp();
  expect(screen.getByText('Žilina 1 · 3 days left')).toBeOnTheScreen();
});

test('one press opens the delivery number', async () => {
  await renderApp();
  await pressButton('Show delivery number');
  expect(
    screen.getByLabelText('Delivery number: 0, 0, 4, 8, 2, 7, 1, 9'),
  ).toBeOnTheScreen();
});

test('pull to refresh syncs the list', async () => {
  const services = await renderApp();
  services.backend.call.mockClear();
  act(() =>
    screen.getByTestId('incoming-list').props.refreshControl.props.onRefresh(),
  );
  await advanceTimers();
  expect(getCallInputs(services, 'getShipments')).toHaveLength(1);
});

test('returning to the app syncs the list', async () => {
  const services = await renderApp();
  services.backend.call.mockClear();
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock
    .calls) {
    act(() => {
      listener('background');
      listener('active');
    });
  }
  await advanceTimers();
  expect(getCallInputs(services, 'getShipments')).toHaveLength(1);
});

test('reaching the end of the list loads the next page', async () => {
  const firstPage = {shipments: [buildShipment()], places: [], cursor: 'next'};
  const lastPage = {
    shipments: [
      buildShipment({trackingNumber: '1234567890', status: 'delivered'}),
    ],
    places: [],
  };
  await renderApp({
    calls: {getShipments: ({cursor}) => (cursor ? lastPage : firstPage)},
  });

  fireEvent(screen.getByTestId('incoming-list'), 'endReached');
  await advanceTimers();

  expect(screen.getByText('1234567890')).toBeOnTheScreen();
});

test("the delete dialog shows the backend's reason unchanged", async () => {
  const error = new BackendError({
    code: 'locked',
    reason: 'Try again at noon.',
  });
  await renderApp({calls: {deleteShipment: () => Promise.reject(error)}});
  await pressButton(/RR123456785SK/);
  await pressButton('Delete shipment');

  await pressButton('Delete');

  expect(screen.getByText('Try again at noon.')).toBeOnTheScreen();
});
