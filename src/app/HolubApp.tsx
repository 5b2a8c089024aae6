import type {Services} from '@/shared/services/types';
import {RootNavigator} from './navigation/RootNavigator';
import {AppProviders} from './providers/AppProviders';

export function HolubApp({services}: {services: Services}) {
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
