import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SubjectIcon } from '@/components/SubjectIcon';
import { Row, spacing, Stack, Text } from '@/design-system';
import { useTopicName } from '@/services/scans/useTopicName';

import type { Mistake } from '../types';

interface TopicHeadingProps {
  /** The first mistake of the group. */
  mistake: Mistake;
  openCount: number | undefined;
}

export function TopicHeading({ mistake: { subject, topic }, openCount }: TopicHeadingProps): ReactElement {
  const { t } = useTranslation();
  const getTopicName = useTopicName();
  const details = [
    t(`common.subject.${subject}`),
    openCount && t('mistakes.groupCount', { count: openCount }),
  ];
  return (
    <Row gap="sm" style={styles.heading}>
      <SubjectIcon subject={subject} size={40} />
      <Stack flex={1}>
        <Text role="heading" variant="subheading">
          {topic ? getTopicName(topic) : t('mistakes.otherTopic')}
        </Text>
        <Text variant="caption" isSecondary>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.xs, paddingBottom: spacing.sm } });
