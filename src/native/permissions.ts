import {Platform} from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission as SystemPermission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  Permission,
  PermissionState,
  Services,
} from '@/shared/services/types';

const {ANDROID, IOS} = PERMISSIONS;

// `RESULTS.DENIED` means "requestable" after a check, and "declined" after a
// request.
function toPermissionState(
  results: Record<string, PermissionStatus>,
  deniedState: PermissionState,
): PermissionState {
  const statuses = Object.values(results);
  if (statuses.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  return statuses.includes(RESULTS.DENIED) ? deniedState : 'denied';
}

function createPermission(
  androidNames: SystemPermission[],
  iosName: SystemPermission,
): Permission {
  const names = Platform.OS === 'ios' ? [iosName] : androidNames;
  return {
    check: async () =>
      toPermissionState(await checkMultiple(names), 'undecided'),
    request: async () =>
      toPermissionState(await requestMultiple(names), 'denied'),
  };
}

// Android requires both in one request, and may grant only the coarse one.
const location = createPermission(
  [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  IOS.LOCATION_WHEN_IN_USE,
);
const backgroundLocation = createPermission(
  [ANDROID.ACCESS_BACKGROUND_LOCATION],
  IOS.LOCATION_ALWAYS,
);

export const permissions: Services['permissions'] = {
  camera: createPermission([ANDROID.CAMERA], IOS.CAMERA),
  location,
  locationAlways: {
    check: backgroundLocation.check,
    // Both platforms grant "always" only after "while in use".
    request: async () =>
      (await location.request()) === 'granted'
        ? backgroundLocation.request()
        : 'denied',
  },
};
