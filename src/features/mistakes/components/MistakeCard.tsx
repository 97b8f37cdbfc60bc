import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { convertToUtterance } from '@/components/maths/convertToUtterance';
import { MathText } from '@/components/maths/MathText';
import { QuestionCrop } from '@/components/questions/QuestionCrop';
import { summarizeQuestion } from '@/components/questions/questionSummary';
import { VerdictIcon } from '@/components/questions/VerdictIcon';
import { Card, Row, spacing, Stack, Text, useTheme } from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';
import { formatRelativeDate } from '@/services/i18n/dates';
import { useLocale } from '@/services/i18n/useLocale';
import { getQuestionNumber } from '@/services/scans/questions';

import type { Mistake } from '../types';

// The smallest height at which column working is legible.
const CROP_HEIGHT = 104;

export function MistakeCard({ mistake }: { mistake: Mistake }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { archived } = useActiveChild();
  const summary = summarizeQuestion(mistake);
  const source = `${formatRelativeDate(t, mistake.scannedAt)} · ${t('results.question.title', { number: getQuestionNumber(mistake) })}`;
  const label = [
    convertToUtterance(summary, useLocale()).text,
    t(`results.verdict.${mistake.verdict}`),
    source,
  ];

  function openMistake(): void {
    if (archived) {
      navigation.navigate('Question', { scanId: mistake.scanId, questionId: mistake.id });
    } else {
      navigation.navigate('FixMistakes', { questionId: mistake.id });
    }
  }

  return (
    <Card isRow testID="mistake-card" aria-label={label.join(', ')} onPress={openMistake} style={styles.card}>
      <Row gap="xs">
        <VerdictIcon verdict={mistake.verdict} />
        <Stack flex={1}>
          <MathText weight="bold">{summary}</MathText>
          <Text variant="caption" isSecondary>
            {source}
          </Text>
        </Stack>
        <ChevronRight color={colors.secondaryText} size={18} />
      </Row>
      <QuestionCrop cropPath={mistake.cropPath} maxHeight={CROP_HEIGHT} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingHorizontal: spacing.sm } });
