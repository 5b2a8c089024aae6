import type {ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ServicesContext} from '@/shared/services/context';
import type {Services} from '@/shared/services/types';
import {CrashScreen} from '../screens/CrashScreen';
import {NavigationProvider} from './NavigationProvider';
import {SessionProvider} from './SessionProvider';

export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <SessionProvider>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <NavigationProvider>{children}</NavigationProvider>
          </ErrorBoundary>
        </SessionProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
