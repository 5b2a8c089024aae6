import pTimeout from 'p-timeout';
import {passwordSchema} from '@domain/account/schemas';
import {useProfileStore} from '@/entities/profile/model/store';
import {useAction} from '@/shared/api/useAction';
import {useActionForm} from '@/shared/form/useActionForm';
import {endSession} from '@/shared/session/session';

const UNREGISTER_TIMEOUT_MS = 5000;

export const useSignOut = () =>
  useAction(async backend => {
    const {device} = useProfileStore.getState();
    if (device) {
      // Sign-out must work offline. Later messages for this user are dropped by
      // `userId`.
      await pTimeout(backend.call('unregisterDevice', device), {
        milliseconds: UNREGISTER_TIMEOUT_MS,
      }).catch(() => {});
    }
    await endSession(backend.signOut);
  });

export const useDeleteAccount = () =>
  useActionForm(passwordSchema, {password: ''}, async (backend, {password}) => {
    await backend.reauthenticate(password);
    await backend.call('deleteAccountData', {});
    await endSession(backend.deleteAuthUser);
  });
