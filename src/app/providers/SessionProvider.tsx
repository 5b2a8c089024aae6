import {
  focusManager,
  onlineManager,
  QueryClientProvider,
} from '@tanstack/react-query';
import {useEffect, useState, type ReactNode} from 'react';
import {AppState} from 'react-native';
import {createQueryClient} from '@/shared/api/queryClient';
import {useServices} from '@/shared/services/context';
import {subscribeToSession, useSession} from '@/shared/session/session';
import {LaunchScreen} from '../screens/LaunchScreen';

function subscribeToAppState(setActive: (active: boolean) => void) {
  const subscription = AppState.addEventListener('change', state =>
    setActive(state === 'active'),
  );
  return () => subscription.remove();
}

/**
 * Renders `children` after the user's cache is hydrated, and remounts them when
 * the user changes.
 */
export function SessionProvider({children}: {children: ReactNode}) {
  const services = useServices();
  const [client] = useState(createQueryClient);
  const ready = useSession(session => session.ready);
  const uid = useSession(session => session.user?.uid);

  useEffect(() => {
    focusManager.setEventListener(subscribeToAppState);
    onlineManager.setEventListener(services.subscribeToNetwork);
    return subscribeToSession(services, client);
  }, [services, client]);

  return ready ? (
    <QueryClientProvider key={uid} client={client}>
      {children}
    </QueryClientProvider>
  ) : (
    <LaunchScreen />
  );
}
