import {nameSchema} from '@domain/account/schemas';
import {addressFormSchema, blankAddress} from '@domain/address';
import {typedAddress} from '@domain/format';
import {saveProfile, useProfileStore} from '@/entities/profile/model/store';
import {useActionForm} from '@/shared/form/useActionForm';
import {useExitScreen} from '@/shared/navigation/useExitScreen';

export function useEditName() {
  const exitScreen = useExitScreen();
  const {name = ''} = useProfileStore(store => store.profile);
  return useActionForm(
    nameSchema,
    {name},
    async (backend, values) => {
      await saveProfile(backend, values);
      exitScreen();
    },
    {invalidates: ['profile']},
  );
}

export function useEditSender() {
  const exitScreen = useExitScreen();
  const {name, defaultSenderAddress = blankAddress(name)} = useProfileStore(
    store => store.profile,
  );
  return useActionForm(
    addressFormSchema,
    {address: typedAddress(defaultSenderAddress)},
    async (backend, {address}) => {
      await saveProfile(backend, {defaultSenderAddress: address});
      exitScreen();
    },
    {invalidates: ['profile']},
  );
}
