import {useEffect} from 'react';
import {formatCode, formatDay, formatEur} from '@domain/format';
import type {Submission} from '@domain/sending/types';
import {
  submissionStore,
  useSubmissions,
} from '@/entities/submission/model/store';
import {useSubmissionsSync} from '@/entities/submission/model/sync';
import {deleteUnsentForm} from '@/entities/submission/model/unsentForms';

export const formatShareMessage = ({
  handoverCode = '',
  validUntil = '',
  recipient,
  priceEur,
}: Submission) =>
  `Holub handover code ${formatCode(handoverCode)} for the shipment to ${recipient.name}. ` +
  `Show it at any post office by ${formatDay(validUntil)} and pay ${formatEur(priceEur)}.`;

export function useHandover(submissionId: string) {
  // Removes a form that remained saved because the submit response was lost.
  useEffect(() => deleteUnsentForm(submissionId), [submissionId]);

  return {
    submission: useSubmissions().find(({id}) => id === submissionId),
    syncedAt: submissionStore.useSyncedAt(),
    sync: useSubmissionsSync(),
  };
}
