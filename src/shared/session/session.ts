import type {QueryClient} from '@tanstack/react-query';
import {create} from 'zustand';
import type {User} from '../api/backend';
import {closeCaches, eraseCaches, openCaches} from '../cache/cachedStore';
import type {Services} from '../services/types';

const LAST_USER_KEY = 'holub.lastUser';
const VISITOR_ID = 'visitor';

interface Session {
  /** False until the current user's caches are hydrated. */
  ready: boolean;
  user?: User;
  /** True after the user requested sign-out or account deletion. */
  signOutRequested?: boolean;
  /** True if the previous session ended without a request from the user. */
  expired?: boolean;
}

export const useSession = create<Session>(() => ({ready: false}));

async function switchUser(
  services: Services,
  client: QueryClient,
  user?: User,
) {
  const {ready, user: previousUser, signOutRequested} = useSession.getState();
  if (ready && previousUser?.uid === user?.uid) {
    return;
  }
  useSession.setState({ready: false});
  client.clear();
  closeCaches();
  if (previousUser) {
    await eraseCaches(services, previousUser.uid, {
      preserveUserInput: !signOutRequested,
    });
  }
  // A storage error must not block sign-in.
  await Promise.allSettled([
    user
      ? services.storage.setItem(LAST_USER_KEY, JSON.stringify(user))
      : services.storage.removeItem(LAST_USER_KEY),
    openCaches(services, user?.uid ?? VISITOR_ID),
  ]);
  useSession.setState(
    {ready: true, user, expired: previousUser && !signOutRequested},
    true,
  );
}

/** Tracks the signed-in user and hydrates that user's caches. */
export function subscribeToSession(services: Services, client: QueryClient) {
  useSession.setState({ready: false}, true);
  // Firebase emits the initial user only after a network request, which can
  // hang, so the last user is restored from storage first.
  let pendingSwitch = services.storage
    .getItem(LAST_USER_KEY)
    .then(json => (json ? (JSON.parse(json) as User) : undefined))
    .catch(() => undefined)
    .then(user => switchUser(services, client, user));

  return services.backend.subscribeToUser(user => {
    pendingSwitch = pendingSwitch.then(() =>
      switchUser(services, client, user),
    );
  });
}

/** Runs `signOut` as a user-requested sign-out, which erases all cached data. */
export async function endSession(signOut: () => Promise<void>) {
  useSession.setState({signOutRequested: true});
  try {
    await signOut();
  } catch (error) {
    useSession.setState({signOutRequested: false});
    throw error;
  }
}
