import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, palette, Row, ScoreRing, Stack, Text } from '@/design-system';
import type { Schemas } from '@/services/api/types';

interface ResultCardProps {
  result: Schemas['WorksheetResult'];
  pageCount: number;
}

function describeResult(t: TFunction, { result, pageCount }: ResultCardProps): string {
  if (result.markedPageCount < pageCount) {
    return t('practice.result.pagesLeft', { count: pageCount - result.markedPageCount });
  }
  return result.unsureCount > 0
    ? t('practice.toConfirm', { count: result.unsureCount })
    : t('practice.result.marked');
}

export function ResultCard(props: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scanId, scoreEarned, scoreAvailable } = props.result;
  return (
    <Card testID="worksheet-result" onPress={() => navigation.navigate('Result', { scanId })}>
      <Row gap="sm">
        {scoreAvailable > 0 && <ScoreRing earned={scoreEarned} available={scoreAvailable} size={68} />}
        <Stack flex={1}>
          <Text variant="subheading">{describeResult(t, props)}</Text>
          <Text variant="caption" isSecondary>
            {t('practice.result.open')}
          </Text>
        </Stack>
        <ChevronRight color={palette.ink} size={22} strokeWidth={2.4} />
      </Row>
    </Card>
  );
}
