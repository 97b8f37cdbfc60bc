import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/status/ErrorNotice';
import { SubjectControl } from '@/components/SubjectControl';
import { SubjectIcon } from '@/components/SubjectIcon';
import { Button, ListGroup, ListRow, Text } from '@/design-system';
import type { Child } from '@/services/api/types';
import { usePlanQuery } from '@/services/plan/queries';
import { filterBySubject, type Subject, SUBJECTS } from '@/services/scans/subjects';
import { useTopicName } from '@/services/scans/useTopicName';
import { usePracticeTopicsQuery } from '@/services/worksheets/queries';
import type { WorksheetFlow } from '@/services/worksheets/useWorksheetFlow';

import type { TopicMastery } from '../types';

export interface WorksheetOffer {
  child: Child;
  topics: TopicMastery[];
  initialSubject: Subject;
}

interface WorksheetFormProps extends WorksheetOffer {
  flow: WorksheetFlow;
}

/** A worksheet has one subject, whereas the weakest topics may span several. */
export function WorksheetForm({ child, topics, initialSubject, flow }: WorksheetFormProps): ReactElement {
  const { t } = useTranslation();
  const getTopicName = useTopicName();
  const remainingCount = usePlanQuery().data?.worksheets.remaining;
  const [subject, setSubject] = useState(initialSubject);
  const subjects = SUBJECTS.filter((value) => topics.some(({ topic }) => topic.subject === value));
  const topicCount = filterBySubject(topics, subject).length;
  // The server passes over a weak topic for which it cannot set questions, so its own ranking is shown.
  const practiceTopics = usePracticeTopicsQuery(child.id).data;

  return (
    <>
      {subjects.length > 1 && <SubjectControl subjects={subjects} value={subject} onChange={setSubject} />}
      {practiceTopics && (
        <ListGroup title={t('reports.worksheet.topics')}>
          {filterBySubject(practiceTopics, subject)
            .slice(0, topicCount)
            .map(({ topic }) => (
              <ListRow
                key={topic.code}
                leading={<SubjectIcon subject={subject} size={32} />}
                label={getTopicName(topic)}
              />
            ))}
        </ListGroup>
      )}
      <ErrorNotice error={flow.error} />
      <Button
        icon={Sparkles}
        label={t('practice.generate.submit')}
        isLoading={flow.isGenerating}
        onPress={() => flow.generateWorksheet({ childId: child.id, subject, topicCount })}
      />
      {typeof remainingCount === 'number' && (
        <Text variant="caption" isSecondary align="center">
          {t('practice.quota.remaining', { count: remainingCount })}
        </Text>
      )}
    </>
  );
}
