import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/status/ErrorNotice';
import { SubjectControl } from '@/components/SubjectControl';
import { Button, SegmentedControl, Stack, StateView, Text } from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';
import { filterBySubject, type Subject } from '@/services/scans/subjects';
import type { PracticeTopic, WorksheetChoice } from '@/services/worksheets/types';

import { TopicPreview } from './TopicPreview';

const TOPIC_COUNTS = [1, 2, 3];

interface GenerateFormProps {
  topics: PracticeTopic[];
  initialSubject: Subject;
  isGenerating: boolean;
  error: unknown;
  onSubmit: (choice: WorksheetChoice) => void;
}

export function GenerateForm({
  topics,
  initialSubject,
  isGenerating,
  error,
  onSubmit,
}: GenerateFormProps): ReactElement {
  const { t } = useTranslation();
  const child = useActiveChild();
  const [subject, setSubject] = useState(initialSubject);
  const [topicCount, setTopicCount] = useState(Math.max(...TOPIC_COUNTS));

  if (isGenerating) {
    return (
      <Stack accessible role="progressbar" aria-label={t('practice.generate.working')}>
        <StateView
          expression="think"
          title={t('practice.generate.working')}
          hint={t('practice.generate.workingHint')}
        />
      </Stack>
    );
  }
  return (
    <>
      <Stack gap="xxs">
        <Text variant="caption" weight="bold" isSecondary>
          {t('common.subjectLabel')}
        </Text>
        <SubjectControl value={subject} onChange={setSubject} />
      </Stack>
      <Stack gap="xxs">
        <Text variant="caption" weight="bold" isSecondary>
          {t('practice.generate.topicCount')}
        </Text>
        <SegmentedControl
          label={t('practice.generate.topicCount')}
          options={TOPIC_COUNTS.map((value) => ({ value, label: String(value) }))}
          value={topicCount}
          onChange={setTopicCount}
        />
      </Stack>
      {topics.length > 0 && (
        <TopicPreview topics={filterBySubject(topics, subject)} chosenCount={topicCount} />
      )}
      <ErrorNotice error={error} />
      <Button
        icon={Sparkles}
        label={t(error ? 'common.retry' : 'practice.generate.submit')}
        onPress={() => onSubmit({ childId: child.id, subject, topicCount })}
      />
    </>
  );
}
