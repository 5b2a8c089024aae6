import {memo} from 'react';
import {formatCode} from '@domain/format';
import type {Submission} from '@domain/sending/types';
import {Badge, IconBadge} from '@/components/ui/Badge';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {
  formatSubmissionSummary,
  PRODUCT_APPEARANCE,
  SUBMISSION_STATE_APPEARANCE,
} from '@/entities/submission/model/appearance';
import {useAppNavigation} from '@/shared/navigation/routes';
import {ConfirmDialog} from '@/shared/ui/ConfirmDialog';
import {LinkRow} from '@/shared/ui/LinkRow';
import {WrappingRow} from '@/shared/ui/WrappingRow';
import {useDeleteDraft} from '../model/useDeleteDraft';

function DeleteDraftButton({draft}: {draft: Submission}) {
  return (
    <ConfirmDialog
      title="Delete this draft?"
      text={`The draft to ${draft.recipient.name} can’t be brought back.`}
      confirmLabel="Delete"
      cancelLabel="Keep"
      action={useDeleteDraft(draft.id)}>
      {openDialog => (
        <Button variant="link" label="Delete draft" onPress={openDialog} />
      )}
    </ConfirmDialog>
  );
}

export const SubmissionCard = memo(({submission}: {submission: Submission}) => {
  const navigation = useAppNavigation();
  const {id, state, recipient, productType, handoverCode} = submission;
  const {label, tone} = SUBMISSION_STATE_APPEARANCE[state];
  const openSubmission = () =>
    state === 'draft'
      ? navigation.navigate('SendForm', {draftId: id})
      : navigation.navigate('Handover', {submissionId: id});

  return (
    <Card testID={`submission-${state}`} className="mb-3 gap-1 pb-2">
      <LinkRow
        title={recipient.name}
        subtitle={formatSubmissionSummary(submission)}
        leading={
          <IconBadge icon={PRODUCT_APPEARANCE[productType].icon} tone={tone} />
        }
        onPress={openSubmission}
      />
      <WrappingRow>
        <Badge
          label={handoverCode ? `Code ${formatCode(handoverCode)}` : label}
          tone={tone}
        />
        {state === 'draft' ? (
          <DeleteDraftButton draft={submission} />
        ) : (
          <Button
            variant="link"
            label="Send again"
            onPress={() => navigation.navigate('SendForm', {copyOfId: id})}
          />
        )}
      </WrappingRow>
    </Card>
  );
});
