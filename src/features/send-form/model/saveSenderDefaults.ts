import type {SubmissionContent} from '@domain/sending/types';
import {saveProfile, useProfileStore} from '@/entities/profile/model/store';
import type {Backend} from '@/shared/api/backend';

/** Stores the first sender address and the latest IBAN in the profile. */
export async function saveSenderDefaults(
  backend: Backend,
  {sender, codIban}: SubmissionContent,
) {
  const {profile: cachedProfile, syncedAt} = useProfileStore.getState();
  const profile = syncedAt
    ? cachedProfile
    : await backend.readUserDocument('users');
  const updates = {
    ...(!profile.defaultSenderAddress && {defaultSenderAddress: sender}),
    ...(!profile.name && {name: sender.name}),
    ...(codIban && codIban !== profile.codIban && {codIban}),
  };
  if (Object.keys(updates).length > 0) {
    await saveProfile(backend, updates);
  }
}
