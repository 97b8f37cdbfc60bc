import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubjectControl } from '@/components/SubjectControl';
import { Button, Text } from '@/design-system';
import { filterBySubject } from '@/services/scans/subjects';

import { MasteryBar } from './MasteryBar';
import { ReportSection } from './ReportSection';
import type { TopicMastery } from '../types';

// About one screen of bars.
const COLLAPSED_TOPIC_COUNT = 6;

export function TopicMasteries({ topics }: { topics: TopicMastery[] }): ReactElement {
  const { t } = useTranslation();
  const [subject, setSubject] = useState(topics[0]?.topic.subject ?? 'maths');
  const [isExpanded, setIsExpanded] = useState(false);
  const subjectTopics = filterBySubject(topics, subject);
  const shownTopics = isExpanded ? subjectTopics : subjectTopics.slice(0, COLLAPSED_TOPIC_COUNT);
  return (
    <ReportSection title={t('reports.mastery.title')}>
      <SubjectControl value={subject} onChange={setSubject} />
      {shownTopics.map((topicMastery) => (
        <MasteryBar key={topicMastery.topic.code} topicMastery={topicMastery} />
      ))}
      {shownTopics.length < subjectTopics.length && (
        <Button
          variant="link"
          label={t('reports.mastery.showAll', { total: subjectTopics.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Text variant="caption" isSecondary>
        {t(subjectTopics.length > 0 ? 'reports.mastery.explanation' : 'reports.mastery.empty')}
      </Text>
    </ReportSection>
  );
}
