import {submissionStore} from '@/entities/submission/model/store';
import {useAction} from '@/shared/api/useAction';

export const useCancelSubmission = (submissionId: string) =>
  useAction(
    async backend => {
      const {submission} = await backend.call('cancelSubmission', {
        submissionId,
      });
      submissionStore.upsertItem(submission);
    },
    {invalidates: ['submissions', 'shipments']},
  );
