import Send from 'lucide-react-native/icons/send';
import {Heading} from '@/components/ui/Heading';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ScreenFrame} from '@/shared/ui/Screen';
import {SyncBanner} from '@/shared/ui/SyncBanner';
import {SyncedList} from '@/shared/ui/SyncedList';
import {useSendOverview} from '../model/useSendOverview';
import {SendListHeader} from './SendListHeader';
import {SubmissionCard} from './SubmissionCard';

export function SendScreen() {
  const {rows, syncedAt, sync, nextPage} = useSendOverview();
  return (
    <ScreenFrame
      title="Send"
      exit="tab"
      banner={<SyncBanner sync={sync} syncedAt={syncedAt} />}>
      <SyncedList
        data={rows}
        renderItem={({item: {title, submission}}) => (
          <>
            {title !== undefined && <Heading className="py-2">{title}</Heading>}
            <SubmissionCard submission={submission} />
          </>
        )}
        ListHeaderComponent={SendListHeader}
        sync={sync}
        loaded={syncedAt !== undefined}
        nextPage={nextPage}
        emptyState={
          <EmptyState
            icon={Send}
            title="Send with no paper form"
            text="Fill it in here, show a code at any post office, and pay less than at the counter."
          />
        }
      />
    </ScreenFrame>
  );
}
