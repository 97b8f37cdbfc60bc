import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Child } from '@/services/api/types';

import { MakeWorksheetButton } from './MakeWorksheetButton';
import { MasteryBar } from './MasteryBar';
import { ReportSection } from './ReportSection';
import type { TopicMastery } from '../types';

export function WeakestTopics({
  child,
  topics,
}: {
  child: Child;
  topics: TopicMastery[];
}): ReactElement | null {
  const { t } = useTranslation();
  const [weakestTopic] = topics;
  if (!weakestTopic) {
    return null;
  }
  return (
    <ReportSection
      testID="weakest-topics"
      title={t(weakestTopic.isWeak ? 'reports.weakest.title' : 'reports.weakest.mildTitle')}
    >
      {topics.map((topicMastery) => (
        <MasteryBar key={topicMastery.topic.code} topicMastery={topicMastery} />
      ))}
      {!child.archived && (
        <MakeWorksheetButton child={child} topics={topics} initialSubject={weakestTopic.topic.subject} />
      )}
    </ReportSection>
  );
}
