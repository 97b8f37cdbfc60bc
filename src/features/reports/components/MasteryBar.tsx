import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { palette, ProgressBar, Row, Stack, Text, tones } from '@/design-system';
import { useTopicName } from '@/services/scans/useTopicName';

import type { TopicMastery } from '../types';

// Below this, more answers were wrong than right.
const LOW_MASTERY = 0.5;
// From this, about three answers in four are right.
const GOOD_MASTERY = 0.75;

function getBarColor(mastery: number): string {
  if (mastery < LOW_MASTERY) {
    return tones.incorrect.solid;
  }
  return mastery < GOOD_MASTERY ? palette.amber : tones.correct.solid;
}

export function MasteryBar({ topicMastery }: { topicMastery: TopicMastery }): ReactElement {
  const { t } = useTranslation();
  const getTopicName = useTopicName();
  const { topic, mastery, correct, attempts, isWeak } = topicMastery;
  const name = getTopicName(topic);
  return (
    <Stack gap="xxs">
      <Row gap="xs" align="flex-end">
        <Stack flex={1}>
          <Text weight="bold">{name}</Text>
        </Stack>
        <Text isSecondary>{Math.round(100 * mastery)}%</Text>
      </Row>
      <ProgressBar fraction={mastery} label={name} color={getBarColor(mastery)} />
      <Text variant="footnote" isSecondary>
        {t(isWeak ? 'reports.mastery.weakCounts' : 'reports.mastery.counts', { correct, attempts })}
      </Text>
    </Stack>
  );
}
