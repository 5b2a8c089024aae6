import {codeAgeMs, RESEND_AFTER_MS} from '@domain/contact/rules';
import {
  codeField,
  confirmCodeSchema,
  sendCodeSchema,
} from '@domain/contact/schemas';
import type {Contact, ContactKind} from '@domain/contact/types';
import {SECOND_MS} from '@domain/time/durations';
import {evictContact, cacheContact} from '@/entities/contact/model/store';
import {toBackendError, ignoreErrorCode} from '@/shared/api/BackendError';
import {useAction} from '@/shared/api/useAction';
import {useActionForm} from '@/shared/form/useActionForm';
import {useNow} from '@/shared/lib/useNow';
import {useExitScreen} from '@/shared/navigation/useExitScreen';

export const useNewContact = (onSent: (contact: Contact) => void) =>
  useActionForm(
    sendCodeSchema,
    {kind: 'phone' as ContactKind, value: ''},
    async (backend, values) => {
      const {contact} = await backend.call('sendCode', values);
      cacheContact(contact);
      onSent(contact);
    },
    {invalidates: ['contacts']},
  );

export function useConfirmCode({id: contactId}: Contact) {
  const model = useActionForm(
    confirmCodeSchema,
    {contactId, code: ''},
    async (backend, values) => {
      try {
        cacheContact((await backend.call('confirmCode', values)).contact);
      } catch (error) {
        const updatedContact = toBackendError(error).refusal?.contact;
        if (updatedContact) {
          cacheContact(updatedContact);
        }
        throw error;
      }
    },
    {invalidates: ['contacts', 'shipments']},
  );

  return {
    ...model,
    /** Submits as soon as `text` contains a complete code. */
    submitIfComplete(text: string) {
      if (codeField.isValidSync(text)) {
        model.form.setValue('code', codeField.cast(text));
        model.submit();
      }
    },
  };
}

export function useResendCode(contact: Contact) {
  const waitMs = RESEND_AFTER_MS - codeAgeMs(contact, useNow(SECOND_MS));
  // With a skewed device clock, leave the limit to the server.
  const isPlausibleWait = waitMs > 0 && waitMs < 2 * RESEND_AFTER_MS;
  const resend = useAction(
    async backend =>
      cacheContact(
        (
          await backend.call('sendCode', {
            kind: contact.kind,
            value: contact.value,
          })
        ).contact,
      ),
    {invalidates: ['contacts']},
  );
  return {
    ...resend,
    waitSeconds: isPlausibleWait
      ? Math.ceil(Math.min(waitMs, RESEND_AFTER_MS) / SECOND_MS)
      : 0,
  };
}

export function useRemoveContact({id: contactId}: Contact) {
  const exitScreen = useExitScreen();
  return useAction(
    async backend => {
      await backend
        .call('removeContact', {contactId})
        .catch(ignoreErrorCode('contactNotFound'));
      exitScreen();
      evictContact(contactId);
    },
    {invalidates: ['contacts']},
  );
}
