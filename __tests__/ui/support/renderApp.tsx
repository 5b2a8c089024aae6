import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {HolubApp} from '@/app/HolubApp';
import {createTestServices} from './services';

// Without native measurements a SafeAreaProvider renders nothing.
const METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, bottom: 34, left: 0, right: 0},
};

export const advanceTimers = (durationMs = 100) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders the whole app with the React Native renderer and completes its first sync. */
export async function renderApp(overrides = {}) {
  const services = createTestServices(overrides);
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <HolubApp services={services} />
    </SafeAreaProvider>,
  );
  await advanceTimers();
  await advanceTimers();
  return services;
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTimers();
}

export const getCallInputs = (services, callName: string) =>
  services.backend.call.mock.calls
    .filter(([name]) => name === callName)
    .map(([, input]) => input);
