import type {Permission, Services} from '@/shared/services/types';

const STATES = {
  granted: 'granted',
  prompt: 'undecided',
  denied: 'denied',
} as const;

/** Browsers prompt on first use of an API, which `triggerPrompt` performs. */
function createPermission(
  name: PermissionName,
  triggerPrompt: () => Promise<unknown>,
): Permission {
  const check = async () =>
    STATES[(await navigator.permissions.query({name})).state];
  return {
    check,
    async request() {
      if ((await check()) === 'undecided') {
        await triggerPrompt().catch(() => {});
      }
      return (await check()) === 'granted' ? 'granted' : 'denied';
    },
  };
}

export const getBrowserPosition = () =>
  new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      timeout: 15_000,
    }),
  );

export const stopCamera = (stream: MediaStream) =>
  stream.getTracks().forEach(track => track.stop());

const location = createPermission('geolocation', getBrowserPosition);

export const permissions: Services['permissions'] = {
  camera: createPermission('camera', () =>
    navigator.mediaDevices.getUserMedia({video: true}).then(stopCamera),
  ),
  location,
  locationAlways: location,
};
