import ChartLine from 'lucide-react-native/icons/chart-line';
import Table from 'lucide-react-native/icons/table';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, IconButton, Row, spacing, Stack, Text, tones } from '@/design-system';
import { formatDate } from '@/services/i18n/dates';

import { TrendChart } from './TrendChart';
import { TrendLegend } from './TrendLegend';
import { TrendTable } from './TrendTable';
import { getHeadline } from '../trend';
import type { WeekScores } from '../types';

function ChangeBadge({ change }: { change: number }): ReactElement {
  const { t } = useTranslation();
  if (change === 0) {
    return <Badge label={t('reports.trend.steady')} />;
  }
  const count = Math.abs(change);
  const isUp = change > 0;
  return (
    <View accessible role="img" aria-label={t(isUp ? 'reports.trend.up' : 'reports.trend.down', { count })}>
      <Badge
        tone={isUp ? 'correct' : 'attention'}
        icon={isUp ? TrendingUp : TrendingDown}
        label={t('reports.trend.points', { count })}
      />
    </View>
  );
}

export function TrendCard({ weeks }: { weeks: WeekScores[] }): ReactElement {
  const { t } = useTranslation();
  const [isTableShown, setIsTableShown] = useState(false);
  const headline = getHeadline(weeks);

  if (!headline) {
    return (
      <Card style={styles.card}>
        <Text role="heading" variant="subheading">
          {t('reports.trend.emptyTitle')}
        </Text>
        <Text isSecondary>{t('reports.trend.emptyHint')}</Text>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Row gap="xs" align="flex-start">
        <Stack flex={1}>
          <Text role="heading" variant="caption" isSecondary>
            {headline.isCurrentWeek
              ? t('reports.trend.thisWeek')
              : t('reports.trend.earlierWeek', { date: formatDate(t, headline.startsAt) })}
          </Text>
          <Row canWrap gap="xs">
            <Text variant="display" testID="average-score">
              {headline.score}%
            </Text>
            {headline.change !== null && <ChangeBadge change={headline.change} />}
          </Row>
        </Stack>
        <IconButton
          icon={isTableShown ? ChartLine : Table}
          label={t(isTableShown ? 'reports.trend.showChart' : 'reports.trend.showTable')}
          color={tones.accent.text}
          backgroundColor={tones.accent.tint}
          onPress={() => setIsTableShown(!isTableShown)}
        />
      </Row>
      {isTableShown ? (
        <TrendTable weeks={weeks} />
      ) : (
        <>
          <TrendChart weeks={weeks} />
          <TrendLegend />
          {headline.change === null && (
            <Text variant="caption" isSecondary>
              {t('reports.trend.singleWeekHint')}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
