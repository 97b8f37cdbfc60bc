import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, spacing, Text, useTheme } from '@/design-system';
import { formatShortDate } from '@/services/i18n/dates';
import { SUBJECTS } from '@/services/scans/subjects';

import type { WeekScores } from '../types';

function formatScore(score: number | null, placeholder: string): string {
  return score === null ? placeholder : `${score}%`;
}

function WeekRow({ week }: { week: WeekScores }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const date = formatShortDate(t, week.startsAt);
  // A phone's screen reader has no table navigation, so each row names its columns.
  const spokenScores = SUBJECTS.map(
    (subject) => `${t(`common.subject.${subject}`)} ${formatScore(week[subject], t('reports.trend.noWork'))}`,
  );
  return (
    <Row
      accessible
      role="listitem"
      aria-label={[date, ...spokenScores].join(', ')}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <Text variant="caption" isSecondary style={styles.dateCell}>
        {date}
      </Text>
      {SUBJECTS.map((subject) => (
        <Text key={subject} variant="caption" weight="bold" align="right" style={styles.cell}>
          {formatScore(week[subject], '–')}
        </Text>
      ))}
    </Row>
  );
}

/** The chart's values as text. */
export function TrendTable({ weeks }: { weeks: WeekScores[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Row aria-hidden style={styles.header}>
        <Text variant="caption" isSecondary style={styles.dateCell}>
          {t('reports.trend.weekOf')}
        </Text>
        {SUBJECTS.map((subject) => (
          <Text key={subject} variant="caption" isSecondary align="right" style={styles.cell}>
            {t(`common.subject.${subject}`)}
          </Text>
        ))}
      </Row>
      <View role="list">
        {weeks.map((week) => (
          <WeekRow key={week.startsAt} week={week} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xxs },
  row: { paddingVertical: 6, borderTopWidth: 1 },
  dateCell: { flex: 1.3 },
  cell: { flex: 1 },
});
