import Eraser from 'lucide-react-native/icons/eraser';
import {useDeferredValue, useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {submissionStore} from '@/entities/submission/model/store';
import type {FormSource, ScreenProps} from '@/shared/navigation/routes';
import {ConfirmDialog} from '@/shared/ui/ConfirmDialog';
import {ErrorNotice, Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {usePersistedForm, type PersistedForm} from '../model/usePersistedForm';
import {useSender} from '../model/useSender';
import {useSaveDraft} from '../model/useSubmit';
import {ExtrasCard} from './ExtrasCard';
import {ItemCard} from './ItemCard';
import {RecipientCard} from './RecipientCard';
import {SenderCard} from './SenderCard';
import {SubmitBar} from './SubmitBar';

function AlreadySubmittedNotice({submissionId}: {submissionId: string}) {
  const [alreadySubmitted] = useState(
    () => submissionStore.getItem(submissionId)?.state === 'submitted',
  );
  return alreadySubmitted ? (
    <Notice
      tone="success"
      text="Your last try did arrive. Submit shows its code, and sends nothing twice."
    />
  ) : null;
}

function ExtrasAndSender() {
  const sender = useSender();
  return (
    <>
      <ExtrasCard nextField={sender.collapsed ? undefined : 'sender.name'} />
      <SenderCard {...sender} />
    </>
  );
}

function SaveDraftButton({persistedForm}: {persistedForm: PersistedForm}) {
  const save = useSaveDraft(persistedForm);
  return (
    <>
      <ErrorNotice error={save.error} />
      <Button
        variant="outline"
        label="Save draft"
        loading={save.loading}
        onPress={save.run}
      />
    </>
  );
}

function SendForm({
  source,
  onDiscarded,
}: {
  source: FormSource;
  onDiscarded(): void;
}) {
  const persistedForm = usePersistedForm(source);

  // The cards below the fold mount after the first frame.
  const firstFrameRendered = useDeferredValue(true, false);

  function discardForm() {
    persistedForm.deleteSavedForm();
    onDiscarded();
  }

  return (
    <FormProvider {...persistedForm.form}>
      <Screen
        title={source.draftId ? 'Edit draft' : 'New shipment'}
        footer={<SubmitBar persistedForm={persistedForm} />}
        actions={
          <ConfirmDialog
            title="Start over?"
            text="What you typed in this form is discarded."
            confirmLabel="Discard"
            cancelLabel="Keep typing"
            action={{run: discardForm}}>
            {openDialog => (
              <IconButton
                label="Start over"
                icon={Eraser}
                onPress={openDialog}
              />
            )}
          </ConfirmDialog>
        }>
        <AlreadySubmittedNotice
          submissionId={persistedForm.initialSubmissionId}
        />
        <ItemCard />
        <RecipientCard />
        {firstFrameRendered && <ExtrasAndSender />}
        <SaveDraftButton persistedForm={persistedForm} />
      </Screen>
    </FormProvider>
  );
}

export function SendFormScreen({route}: ScreenProps<'SendForm'>) {
  const [formKey, setFormKey] = useState(0);
  return (
    <SendForm
      key={formKey}
      source={route.params}
      onDiscarded={() => setFormKey(formKey + 1)}
    />
  );
}
