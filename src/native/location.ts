import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {MINUTE_MS, SECOND_MS} from '@domain/time/durations';
import type {Services} from '@/shared/services/types';
import {runLocationService} from './foregroundService';

const isAndroid = Platform.OS === 'android';

const toPosition = ({coords}: GeolocationResponse) => ({
  lat: coords.latitude,
  lon: coords.longitude,
});

// On iOS the library enables background updates only inside its own "always"
// request, so `skipPermissionRequests` must be false there.
const configureGeolocation = (authorizationLevel: 'always' | 'whenInUse') =>
  Geolocation.setRNConfiguration({
    authorizationLevel,
    skipPermissionRequests: isAndroid,
  });

export const location: Services['location'] = {
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      configureGeolocation('whenInUse');
      Geolocation.getCurrentPosition(
        response => resolve(toPosition(response)),
        reject,
        {
          timeout: 15 * SECOND_MS,
          maximumAge: MINUTE_MS,
        },
      );
    }),

  watchPosition(listener) {
    configureGeolocation('always');
    const stopService = isAndroid ? runLocationService() : undefined;
    const watchId = Geolocation.watchPosition(
      response => listener(toPosition(response)),
      undefined,
      {distanceFilter: 75},
    );
    return () => {
      Geolocation.clearWatch(watchId);
      stopService?.();
    };
  },
};
