import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubjectIcon } from '@/components/SubjectIcon';
import { Badge, Card, Row, ScoreRing, Stack, Text, useIsCompact } from '@/design-system';
import { formatRelativeDate } from '@/services/i18n/dates';
import { useTopicName } from '@/services/scans/useTopicName';
import type { WorksheetSummary } from '@/services/worksheets/types';

function WorksheetStatus({ worksheet: { status, result } }: { worksheet: WorksheetSummary }): ReactElement {
  const { t } = useTranslation();
  if (!result) {
    return <Badge tone="attention" label={t('practice.status.unanswered')} />;
  }
  if (status === 'partly_marked' || result.scoreAvailable === 0) {
    return <Badge tone="accent" label={t('practice.status.started')} />;
  }
  return <ScoreRing earned={result.scoreEarned} available={result.scoreAvailable} />;
}

export function WorksheetRow({ worksheet }: { worksheet: WorksheetSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const getTopicName = useTopicName();
  const unsureCount = worksheet.result?.unsureCount;
  const detail = unsureCount
    ? t('practice.toConfirm', { count: unsureCount })
    : t('practice.questionCount', { count: worksheet.questionCount });
  return (
    <Card
      isRow
      testID="worksheet-row"
      onPress={() => navigation.navigate('Worksheet', { worksheetId: worksheet.id })}
    >
      <Row gap={isCompact ? 'xs' : 'sm'}>
        <SubjectIcon subject={worksheet.subject} size={isCompact ? 36 : 48} />
        <Stack flex={1}>
          <Text weight="bold" numberOfLines={2}>
            {worksheet.topics.map(getTopicName).join(t('practice.topicSeparator'))}
          </Text>
          <Text variant="caption" isSecondary>
            {`${formatRelativeDate(t, worksheet.createdAt)} · ${detail}`}
          </Text>
        </Stack>
        <WorksheetStatus worksheet={worksheet} />
      </Row>
    </Card>
  );
}
