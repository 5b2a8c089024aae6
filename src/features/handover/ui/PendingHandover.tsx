import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Share2 from 'lucide-react-native/icons/share-2';
import {View} from 'react-native';
import type {Submission} from '@domain/sending/types';
import {IconBadge} from '@/components/ui/Badge';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {useAppNavigation} from '@/shared/navigation/routes';
import {useServices} from '@/shared/services/context';
import {ConfirmDialog} from '@/shared/ui/ConfirmDialog';
import {CopyButton} from '@/shared/ui/CopyButton';
import {CounterCode} from '@/shared/ui/CounterCode';
import {WrappingRow} from '@/shared/ui/WrappingRow';
import {useCancelSubmission} from '../model/useCancelSubmission';
import {formatShareMessage} from '../model/useHandover';
import {SubmissionDetails} from './SubmissionDetails';

export function PendingHandover({
  submission,
  code,
}: {
  submission: Submission;
  code: string;
}) {
  const navigation = useAppNavigation();
  const {shareText} = useServices();
  return (
    <>
      <Card>
        <View className="items-center">
          <IconBadge icon={Check} tone="success" />
        </View>
        <CounterCode
          name="Handover code"
          hint="show it at any post office"
          code={code}
        />
        <WrappingRow>
          <CopyButton text={code} />
          <Button
            halfWidth
            variant="outline"
            icon={Share2}
            label="Share"
            onPress={() => shareText(formatShareMessage(submission))}
          />
        </WrappingRow>
      </Card>
      <SubmissionDetails submission={submission} />
      <Button
        variant="outline"
        icon={MapPin}
        label="Find a post office"
        onPress={() => navigation.popTo('Tabs', {screen: 'Places'})}
      />
      <ConfirmDialog
        title="Cancel this shipment?"
        text="Its handover code stops working. You pay nothing."
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep"
        action={useCancelSubmission(submission.id)}>
        {openDialog => (
          <Button variant="link" label="Cancel shipment" onPress={openDialog} />
        )}
      </ConfirmDialog>
    </>
  );
}
