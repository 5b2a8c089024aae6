import {useWatch} from 'react-hook-form';
import {contentSchema} from '@domain/sending/schemas';
import type {SubmissionContent} from '@domain/sending/types';
import {submissionStore} from '@/entities/submission/model/store';
import {submitShipment} from '@/entities/submission/model/sync';
import type {Backend} from '@/shared/api/backend';
import {toBackendError} from '@/shared/api/BackendError';
import {useAction} from '@/shared/api/useAction';
import {useExitScreen} from '@/shared/navigation/useExitScreen';
import {saveSenderDefaults} from './saveSenderDefaults';
import {validateForm} from './validateForm';
import type {PersistedForm} from './usePersistedForm';
import {useLivePrice} from './useLivePrice';

type SendRequest<Input> = (
  backend: Backend,
  content: SubmissionContent & {submissionId: string},
  input: Input,
) => Promise<void>;

/**
 * Sends the form under its persisted submission id. The input stays saved on
 * failure.
 */
function useFormRequest<Input = void>(
  persistedForm: PersistedForm,
  sendRequest: SendRequest<Input>,
) {
  const exitScreen = useExitScreen();
  return useAction<Input>(
    async (backend, input) => {
      const content = contentSchema.cast(persistedForm.form.getValues(), {
        stripUnknown: true,
      });
      const submissionId = await persistedForm.persistSubmissionId();
      try {
        await sendRequest(backend, {...content, submissionId}, input);
      } catch (error) {
        const {refusal} = toBackendError(error);
        if (!refusal?.submission) {
          throw error;
        }
        submissionStore.upsertItem(refusal.submission);
        await persistedForm.assignNewSubmissionId();
        exitScreen(navigation =>
          navigation.replace('Handover', {
            submissionId,
            notice: refusal.reason,
          }),
        );
        return;
      }
      persistedForm.deleteSavedForm();
      // Best effort: the next submission retries it.
      saveSenderDefaults(backend, content).catch(() => {});
    },
    {invalidates: ['submissions', 'shipments']},
  );
}

export function useSubmit(persistedForm: PersistedForm) {
  const exitScreen = useExitScreen();
  const {item, errorSummary} = useWatch({
    control: persistedForm.form.control,
    compute: validateForm,
  });
  const price = useLivePrice(item);
  const submit = useFormRequest(
    persistedForm,
    async (backend, content, expectedPriceEur: number) => {
      await submitShipment(backend, {...content, expectedPriceEur}).catch(
        error => {
          const newQuote = toBackendError(error).refusal?.quote;
          if (newQuote) {
            price.setQuote(newQuote);
          }
          throw error;
        },
      );
      exitScreen(navigation =>
        navigation.replace('Handover', {submissionId: content.submissionId}),
      );
    },
  );
  return {errorSummary, hasValidItem: item !== undefined, price, submit};
}

export function useSaveDraft(persistedForm: PersistedForm) {
  const exitScreen = useExitScreen();
  const save = useFormRequest(persistedForm, async (backend, content) => {
    submissionStore.upsertItem(
      (await backend.call('saveDraft', content)).submission,
    );
    exitScreen(navigation => navigation.popTo('Tabs', {screen: 'Send'}));
  });
  return {...save, run: persistedForm.form.handleSubmit(() => save.run())};
}
