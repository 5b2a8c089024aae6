import {useMemo} from 'react';
import type {Submission} from '@domain/sending/types';
import {
  submissionStore,
  useSubmissions,
} from '@/entities/submission/model/store';
import {
  useNextSubmissionsPage,
  useSubmissionsSync,
} from '@/entities/submission/model/sync';

const SECTIONS: {title: string; states: Submission['state'][]}[] = [
  {title: 'Drafts', states: ['draft']},
  {title: 'Waiting for handover', states: ['submitted']},
  {title: 'Past shipments', states: ['handedOver', 'cancelled']},
];

/** Orders submissions by section. The first row of a section has its `title`. */
const toRows = (submissions: Submission[]) =>
  SECTIONS.flatMap(({title, states}) =>
    submissions
      .filter(({state}) => states.includes(state))
      .map((submission, index) => ({
        id: submission.id,
        submission,
        title: index === 0 ? title : undefined,
      })),
  );

export function useSendOverview() {
  const submissions = useSubmissions();
  return {
    rows: useMemo(() => toRows(submissions), [submissions]),
    syncedAt: submissionStore.useSyncedAt(),
    sync: useSubmissionsSync(),
    nextPage: useNextSubmissionsPage(),
  };
}
