import {act, screen} from '@testing-library/react-native';
import {BackendError} from '@/shared/api/BackendError';
import cacheVersion1 from './support/cacheVersion1.json';
import {advanceTimers, pressButton, renderApp} from './support/renderApp';
import {createMemoryStore} from './support/services';

const toStore = (entries: object) =>
  createMemoryStore(
    Object.fromEntries(
      Object.entries(entries).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
  );

const renderOfflineWithCache = () =>
  renderApp({
    storage: toStore(cacheVersion1.storage),
    keychain: toStore(cacheVersion1.keychain),
    calls: {
      getShipments: () => Promise.reject(new BackendError('offline')),
      getShipment: () => Promise.reject(new BackendError('offline')),
    },
  });

test('a version 1 cache opens with its delivery number', async () => {
  await renderOfflineWithCache();
  await pressButton('Show delivery number');
  expect(screen.getByTestId('counter-code')).toHaveTextContent('0099 1122');
});

test("the next user does not see the previous user's cache", async () => {
  const {backend} = await renderOfflineWithCache();
  const [emitUser] = backend.subscribeToUser.mock.lastCall;

  act(() => emitUser({uid: 'other', email: 'other@example.sk'}));
  await advanceTimers();

  expect(screen.getByTestId('incoming-list')).not.toHaveTextContent(
    /RR123456785SK/,
  );
});

test('a corrupt cache entry does not block startup', async () => {
  await renderApp({
    storage: createMemoryStore({'holub.shipments.recipient': '{"state":'}),
  });
  expect(screen.getByText('RR123456785SK')).toBeOnTheScreen();
});
