import {useMemo} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {formatAddress} from '@domain/format';
import {foldText} from '@domain/input/text';
import type {Submission} from '@domain/sending/types';
import {submissionStore} from '@/entities/submission/model/store';
import type {SendFormValues} from '@/entities/submission/model/unsentForms';
import {getRecipientValues} from './initialForm';

const MAX_SUGGESTIONS = 8;

/** Returns the newest submission per recipient, with the normalized name. */
function getLatestPerRecipient(submissions: Submission[]) {
  const latest = new Map<string, {name: string; submission: Submission}>();
  for (const submission of submissions) {
    const name = foldText(submission.recipient.name);
    const key = `${name} ${formatAddress(submission.recipient)}`;
    if (!latest.has(key)) {
      latest.set(key, {name, submission});
    }
  }
  return [...latest.values()];
}

export function useRecentRecipients() {
  const {control, setValue, trigger} = useFormContext<SendFormValues>();
  const words = foldText(useWatch({control, name: 'recipient.name'})).split(
    ' ',
  );
  const submissions = submissionStore.useItems();
  const recent = useMemo(
    () => getLatestPerRecipient(submissions),
    [submissions],
  );

  return {
    hasHistory: recent.length > 0,
    matches: recent
      .filter(({name}) => words.every(word => name.includes(word)))
      .slice(0, MAX_SUGGESTIONS)
      .map(({submission}) => submission),
    fillRecipient(submission: Submission) {
      const {recipient, recipientPhone, recipientEmail, prefilledContacts} =
        getRecipientValues(submission);
      setValue('recipient', recipient);
      setValue('recipientPhone', recipientPhone);
      setValue('recipientEmail', recipientEmail);
      setValue('prefilledContacts', prefilledContacts);
      trigger();
    },
  };
}

/**
 * Prefilled contacts authorize pickup, so they must not carry over to another
 * name.
 */
export function useClearPrefilledContacts() {
  const {getValues, setValue} = useFormContext<SendFormValues>();
  return () => {
    const prefilled = getValues('prefilledContacts');
    if (prefilled.length === 0) {
      return;
    }
    for (const field of ['recipientPhone', 'recipientEmail'] as const) {
      if (prefilled.includes(getValues(field))) {
        setValue(field, '');
      }
    }
    setValue('prefilledContacts', []);
  };
}
