import {Button} from '@/components/ui/Button';
import {SUBMISSION_STATE_APPEARANCE} from '@/entities/submission/model/appearance';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {SyncBanner} from '@/shared/ui/SyncBanner';
import {SyncPlaceholder} from '@/shared/ui/SyncPlaceholder';
import {useHandover} from '../model/useHandover';
import {SubmissionDetails} from './SubmissionDetails';
import {PendingHandover} from './PendingHandover';

export function HandoverScreen({
  route: {params},
  navigation,
}: ScreenProps<'Handover'>) {
  const {submission, syncedAt, sync} = useHandover(params.submissionId);
  if (!submission) {
    return (
      <Screen title="Handover code" exit="close">
        <SyncPlaceholder sync={sync} />
      </Screen>
    );
  }

  const {id, state, handoverCode, shipmentId} = submission;
  return (
    <Screen
      title={SUBMISSION_STATE_APPEARANCE[state].label}
      exit="close"
      banner={<SyncBanner sync={sync} syncedAt={syncedAt} />}
      footer={
        <Button
          label={handoverCode ? 'Send another' : 'Send again'}
          onPress={() =>
            navigation.replace('SendForm', handoverCode ? {} : {copyOfId: id})
          }
        />
      }>
      {params.notice !== undefined && (
        <Notice
          tone="warning"
          text={`${params.notice} They are kept on the Send tab, as an unfinished shipment.`}
        />
      )}
      {handoverCode ? (
        <PendingHandover submission={submission} code={handoverCode} />
      ) : (
        <>
          {state === 'cancelled' && (
            <Notice text="This shipment was cancelled, and its code no longer works." />
          )}
          <SubmissionDetails submission={submission} />
          {state === 'handedOver' && shipmentId !== undefined && (
            <Button
              variant="outline"
              label="Follow shipment"
              onPress={() =>
                navigation.navigate('Shipment', {shipmentId}, {pop: true})
              }
            />
          )}
        </>
      )}
    </Screen>
  );
}
