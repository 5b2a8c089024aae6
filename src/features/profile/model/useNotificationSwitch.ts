import type {NotificationKind} from '@domain/notification/types';
import {savePrefs, useProfileStore} from '@/entities/profile/model/store';
import {useAction} from '@/shared/api/useAction';
import {usePermission} from '@/shared/lib/usePermission';

export function useNotificationSwitch(kind: NotificationKind) {
  const savedValue = useProfileStore(store => store.prefs[kind]);
  const save = useAction(
    (backend, enabled: boolean) => savePrefs(backend, {[kind]: enabled}),
    {invalidates: ['profile']},
  );
  const location = usePermission('locationAlways');
  const needsLocation = kind === 'nearby' && location.state !== 'granted';

  return {
    enabled: !needsLocation && (save.pendingInput ?? savedValue),
    locationDenied: needsLocation && location.state === 'denied',
    error: save.error,
    async setEnabled(enabled: boolean) {
      if (!needsLocation || (await location.request())) {
        save.run(enabled);
      }
    },
  };
}
