import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Card,
  Mascot,
  palette,
  Row,
  spacing,
  Stack,
  subjectColors,
  Text,
  useIsCompact,
} from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';
import { useIsOnline } from '@/services/network/network';
import { filterBySubject } from '@/services/scans/subjects';
import { useTopicName } from '@/services/scans/useTopicName';
import { usePracticeTopicsQuery } from '@/services/worksheets/queries';

import { GenerateButton } from './GenerateButton';

/** Offers a worksheet in the subject of the child's most useful topic. It works before the topics load. */
export function GenerateCard(): ReactElement {
  const { t } = useTranslation();
  const child = useActiveChild();
  const isCompact = useIsCompact();
  const isAvailable = useIsOnline() && !child.archived;
  const getTopicName = useTopicName();
  const topics = usePracticeTopicsQuery(child.id).data ?? [];
  const subject = topics[0]?.topic.subject ?? 'maths';
  return (
    <Card backgroundColor={subjectColors[subject].tint} testID="generate-card" style={styles.card}>
      <Row gap="xs">
        <Stack flex={1}>
          <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
            {t('practice.card.title')}
          </Text>
          <Text variant="caption">
            {t(topics.length > 0 ? 'practice.card.onTheseTopics' : 'practice.card.onYourTopics')}
          </Text>
        </Stack>
        <Mascot expression={isAvailable ? 'smile' : 'asleep'} size={isCompact ? 64 : 80} isAnimated />
      </Row>
      <Row canWrap gap="xs">
        {filterBySubject(topics, subject).map(({ topic }) => (
          <Badge key={topic.code} label={getTopicName(topic)} backgroundColor={palette.white} />
        ))}
      </Row>
      <GenerateButton topics={topics} suggestedSubject={subject} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingHorizontal: spacing.lg } });
