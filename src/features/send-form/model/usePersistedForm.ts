import {useEffect, useRef, useState} from 'react';
import {contentSchema} from '@domain/sending/schemas';
import {
  deleteUnsentForm,
  saveUnsentForm,
} from '@/entities/submission/model/unsentForms';
import {useSchemaForm} from '@/shared/form/useSchemaForm';
import type {FormSource} from '@/shared/navigation/routes';
import {useServices} from '@/shared/services/context';
import {getInitialForm} from './initialForm';

/** The Send form, persisted on every change. */
export function usePersistedForm(source: FormSource) {
  const {generateUuid} = useServices();
  const [initialForm] = useState(() => getInitialForm(source, generateUuid));
  const latestForm = useRef(initialForm);
  const form = useSchemaForm(contentSchema, initialForm.values);
  const {subscribe, trigger} = form;

  useEffect(() => {
    trigger();
    let savedJson = JSON.stringify(initialForm.values);
    return subscribe({
      formState: {values: true},
      callback({values}) {
        const json = JSON.stringify(values);
        if (json !== savedJson) {
          savedJson = json;
          latestForm.current = {
            ...latestForm.current,
            values: JSON.parse(json),
          };
          saveUnsentForm(latestForm.current);
        }
      },
    });
  }, [subscribe, trigger, initialForm]);

  return {
    form,
    initialSubmissionId: initialForm.submissionId,
    /** Persists the form, then returns its submission id. */
    async persistSubmissionId() {
      await saveUnsentForm(latestForm.current);
      return latestForm.current.submissionId;
    },
    /** Turns the saved input into a separate, unsent shipment. */
    assignNewSubmissionId() {
      latestForm.current = {
        ...latestForm.current,
        submissionId: generateUuid(),
      };
      return saveUnsentForm(latestForm.current);
    },
    deleteSavedForm: () => deleteUnsentForm(latestForm.current.submissionId),
  };
}

export type PersistedForm = ReturnType<typeof usePersistedForm>;
