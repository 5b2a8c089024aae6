import {submissionStore} from '@/entities/submission/model/store';
import {deleteUnsentForm} from '@/entities/submission/model/unsentForms';
import {ignoreErrorCode} from '@/shared/api/BackendError';
import {useAction} from '@/shared/api/useAction';

export const useDeleteDraft = (submissionId: string) =>
  useAction(
    async backend => {
      // A retry after a lost response finds the draft already deleted.
      await backend
        .call('cancelSubmission', {submissionId})
        .catch(ignoreErrorCode('submissionNotFound'));
      deleteUnsentForm(submissionId);
      submissionStore.removeItem(submissionId);
    },
    {invalidates: ['submissions']},
  );
