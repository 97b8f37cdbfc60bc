import type { ReactElement } from 'react';

import { ArchivedChildNotice } from '@/components/status/ArchivedChildNotice';
import { ErrorNotice } from '@/components/status/ErrorNotice';
import { QueryFallback } from '@/components/status/QueryFallback';
import type { Child } from '@/services/api/types';
import { useIsOnline } from '@/services/network/network';

import { Corrections } from './Corrections';
import { HomeworkLinks } from './HomeworkLinks';
import { MistakeCauses } from './MistakeCauses';
import { NotEnoughData } from './NotEnoughData';
import { TopicMasteries } from './TopicMasteries';
import { TrendCard } from './TrendCard';
import { WeakestTopics } from './WeakestTopics';
import { useReportQuery } from '../hooks/useReportQuery';

export function ChildReport({ child }: { child: Child }): ReactElement {
  const isOnline = useIsOnline();
  const reportQuery = useReportQuery(child.id);
  const report = reportQuery.data;

  if (!report) {
    return <QueryFallback query={reportQuery} skeletonHeights={[280, 240, 110]} />;
  }
  const { growth } = report;
  return (
    <>
      {isOnline && <ErrorNotice error={reportQuery.error} onRetry={reportQuery.refetch} />}
      {child.archived && <ArchivedChildNotice />}
      {growth ? <TrendCard weeks={growth.weeks} /> : <NotEnoughData name={child.name} report={report} />}
      {growth && <WeakestTopics child={child} topics={growth.weakestTopics} />}
      <HomeworkLinks childId={child.id} reviewCount={report.reviewCount} />
      {growth && (
        <>
          <MistakeCauses causes={growth.causes} />
          <Corrections corrections={growth.corrections} />
          <TopicMasteries topics={growth.topics} />
        </>
      )}
    </>
  );
}
