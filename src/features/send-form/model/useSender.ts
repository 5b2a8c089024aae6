import {useEffect, useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {addressFormSchema} from '@domain/address';
import {typedAddress} from '@domain/format';
import {useProfileStore} from '@/entities/profile/model/store';
import type {SendFormValues} from '@/entities/submission/model/unsentForms';

/** A valid sender is collapsed to one line until the user expands it. */
export function useSender() {
  const {control, getValues, setValue} = useFormContext<SendFormValues>();
  const sender = useWatch({control, name: 'sender'});
  const [collapsed, setCollapsed] = useState(() =>
    addressFormSchema.isValidSync({address: sender}),
  );
  const defaultSender = useProfileStore(
    store => store.profile.defaultSenderAddress,
  );
  const [initialDefaultSender] = useState(defaultSender);

  // With an empty cache the profile can load after the form has mounted.
  useEffect(() => {
    const {street, number, postcode, town} = getValues('sender');
    if (
      defaultSender &&
      !initialDefaultSender &&
      !(street || number || postcode || town)
    ) {
      setValue('sender', typedAddress(defaultSender), {shouldValidate: true});
      setCollapsed(true);
    }
  }, [defaultSender, initialDefaultSender, getValues, setValue]);

  return {
    sender,
    collapsed,
    expand: () => setCollapsed(false),
    isFirst: !defaultSender,
  };
}
