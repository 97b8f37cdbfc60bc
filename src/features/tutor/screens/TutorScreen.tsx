import type { ReactElement } from 'react';

import { DeletedScanView } from '@/components/status/DeletedScanView';
import { QueryFallback } from '@/components/status/QueryFallback';
import { Screen } from '@/design-system';
import type { ScreenProps } from '@/navigation/types';
import { isScanDeleted, useScanQuery } from '@/services/scans/queries';

import { Chat } from '../components/Chat';
import { TutorHeader } from '../components/TutorHeader';
import { useThreadQuery } from '../hooks/useThread';

export function TutorScreen({ route }: ScreenProps<'Tutor'>): ReactElement {
  const { scanId, questionId } = route.params;
  const scanQuery = useScanQuery(scanId);
  const threadQuery = useThreadQuery(questionId);
  const question = scanQuery.data?.questions.find(({ id }) => id === questionId);
  const isDeleted = isScanDeleted(threadQuery);

  if (question && threadQuery.data && !isDeleted) {
    return <Chat key={questionId} question={question} thread={threadQuery.data} />;
  }
  return (
    <Screen header={<TutorHeader />}>
      {isDeleted ? (
        <DeletedScanView />
      ) : (
        <QueryFallback query={question ? threadQuery : scanQuery} skeletonHeights={[48, 112, 112]} />
      )}
    </Screen>
  );
}
