import {onlineManager} from '@tanstack/react-query';
import {signOut, type Auth, type User} from 'firebase/auth';
import pTimeout from 'p-timeout';
import {BackendError} from './BackendError';
import {
  isRefreshTokenRejected,
  isIdTokenRejected,
  translateError,
} from './firebaseErrors';

const TIMEOUT_MS = 15_000;

export async function runRequest<Result>(sendRequest: () => Promise<Result>) {
  if (!onlineManager.isOnline()) {
    throw new BackendError('offline');
  }
  try {
    return await pTimeout(sendRequest(), {
      milliseconds: TIMEOUT_MS,
      message: new BackendError('timeout'),
    });
  } catch (error) {
    throw translateError(error);
  }
}

/**
 * Refreshes a rejected ID token once and retries. A second rejection signs the
 * user out.
 */
export const runAuthenticatedRequest = <Result>(
  auth: Auth,
  sendRequest: (user: User) => Promise<Result>,
) =>
  runRequest(async () => {
    await auth.authStateReady();
    const user = auth.currentUser;
    if (!user) {
      throw new BackendError('signedOut');
    }
    // A request must not be retried or resolved after the signed-in user has
    // changed.
    const assertSameUser = () => {
      if (auth.currentUser?.uid !== user.uid) {
        throw new BackendError('signedOut');
      }
    };
    const retryWithRefreshedToken = async () => {
      try {
        await user.getIdToken(true);
        assertSameUser();
        return await sendRequest(user);
      } catch (error) {
        assertSameUser();
        if (isIdTokenRejected(error) || isRefreshTokenRejected(error)) {
          await signOut(auth);
        }
        throw error;
      }
    };
    return sendRequest(user)
      .catch(error =>
        isIdTokenRejected(error)
          ? retryWithRefreshedToken()
          : Promise.reject(error),
      )
      .finally(assertSameUser);
  });
