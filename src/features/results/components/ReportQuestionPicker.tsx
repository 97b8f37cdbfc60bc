import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getDisplayVerdict, VerdictIcon } from '@/components/questions/VerdictIcon';
import { Chip, Row, spacing, Stack, Text } from '@/design-system';
import { getQuestionNumber } from '@/services/scans/questions';
import type { Question } from '@/services/scans/types';

import { describeVerdict } from '../describeVerdict';

interface ReportQuestionPickerProps {
  questions: Question[];
  onSelect: (question: Question) => void;
}

export function ReportQuestionPicker({ questions, onSelect }: ReportQuestionPickerProps): ReactElement {
  const { t } = useTranslation();
  const pageIndexes = [...new Set(questions.map((question) => question.pageIndex))];
  return (
    <>
      <Text isSecondary>{t('results.report.chooseQuestion')}</Text>
      {pageIndexes.map((pageIndex) => (
        <Stack key={pageIndex} gap="xs">
          {pageIndexes.length > 1 && (
            <Text role="heading" variant="caption" weight="bold" isSecondary>
              {t('results.photo.page', { number: pageIndex + 1 })}
            </Text>
          )}
          <Row canWrap gap="xs">
            {questions
              .filter((question) => question.pageIndex === pageIndex)
              .map((question) => (
                <Chip
                  key={question.id}
                  label={getQuestionNumber(question)}
                  accessibilityLabel={describeVerdict(t, question)}
                  leading={<VerdictIcon verdict={getDisplayVerdict(question)} size={24} />}
                  onPress={() => onSelect(question)}
                  style={styles.chip}
                />
              ))}
          </Row>
        </Stack>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ chip: { minWidth: 63, gap: spacing.xxs, paddingHorizontal: 6 } });
