import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/ErrorNotice';
import { SubjectIcon } from '@/components/SubjectIcon';
import { Button, ListGroup, ListRow, SegmentedControl, Text } from '@/design-system';
import { getErrorCode } from '@/services/api/ApiError';
import type { Child } from '@/services/api/types';
import { usePlanQuery } from '@/services/plan/queries';
import { type Subject, SUBJECTS } from '@/services/scans/subjects';
import { useTopicName } from '@/services/scans/useTopicName';
import { usePracticeTopicsQuery } from '@/services/worksheets/queries';
import { useGenerateWorksheet } from '@/services/worksheets/useGenerateWorksheet';

import type { TopicMastery } from '../types';

export interface WorksheetOffer {
  child: Child;
  topics: TopicMastery[];
  initialSubject: Subject;
}

interface WorksheetFormProps extends WorksheetOffer {
  onCreated: (worksheetId: string) => void;
  onQuotaExceeded: () => void;
}

/** A worksheet has one subject, whereas the weakest topics may span several. */
export function WorksheetForm({
  child,
  topics,
  initialSubject,
  onCreated,
  onQuotaExceeded,
}: WorksheetFormProps): ReactElement {
  const { t } = useTranslation();
  const getTopicName = useTopicName();
  const generation = useGenerateWorksheet();
  const remainingCount = usePlanQuery().data?.worksheets.remaining;
  const [subject, setSubject] = useState(initialSubject);
  const subjects = SUBJECTS.filter((value) => topics.some(({ topic }) => topic.subject === value));
  const topicCount = topics.filter(({ topic }) => topic.subject === subject).length;
  // The server passes over a weak topic for which it cannot set questions, so its own ranking is shown.
  const practiceTopics = usePracticeTopicsQuery(child.id).data?.filter(
    ({ topic }) => topic.subject === subject,
  );

  function generateWorksheet(): void {
    generation.mutate(
      { childId: child.id, subject, topicCount },
      {
        onSuccess: ({ id }) => onCreated(id),
        onError: (error) => getErrorCode(error) === 'quota_exceeded' && onQuotaExceeded(),
      },
    );
  }

  return (
    <>
      {subjects.length > 1 && (
        <SegmentedControl
          label={t('reports.subject')}
          options={subjects.map((value) => ({ value, label: t(`common.subject.${value}`) }))}
          value={subject}
          onChange={setSubject}
        />
      )}
      {practiceTopics && (
        <ListGroup title={t('reports.worksheet.topics')}>
          {practiceTopics.slice(0, topicCount).map(({ topic }) => (
            <ListRow
              key={topic.code}
              leading={<SubjectIcon subject={subject} size={32} />}
              label={getTopicName(topic)}
            />
          ))}
        </ListGroup>
      )}
      <ErrorNotice error={generation.error} />
      <Button
        icon={Sparkles}
        label={t('practice.generate.submit')}
        isLoading={generation.isPending}
        onPress={generateWorksheet}
      />
      {typeof remainingCount === 'number' && (
        <Text variant="caption" isSecondary align="center">
          {t('practice.quota.remaining', { count: remainingCount })}
        </Text>
      )}
    </>
  );
}
