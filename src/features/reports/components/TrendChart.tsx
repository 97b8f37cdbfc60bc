import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type DataSet, LineChart } from 'react-native-gifted-charts';

import { fontFamilies, Row, subjectColors, Text, textVariants, useTheme } from '@/design-system';
import { formatShortDate } from '@/services/i18n/dates';
import { type Subject, SUBJECTS } from '@/services/scans/subjects';

import { LINE_STYLES, LINE_THICKNESS, POINT_SIZE } from '../lineStyles';
import { chooseAxisMinimum, findScoredRanges } from '../trend';
import type { WeekScores } from '../types';

const PLOT_HEIGHT = 124;
// With the margins that the chart adds above and below the plot.
const CHART_HEIGHT = PLOT_HEIGHT + 20;
const Y_AXIS_WIDTH = 28;

function createLines(weeks: WeekScores[], subject: Subject, axisMinimum: number): DataSet[] {
  const color = subjectColors[subject].line;
  // The chart clips at the bottom axis, so the lowest point rests on it.
  const lowestValue = axisMinimum + ((100 - axisMinimum) * POINT_SIZE) / 2 / PLOT_HEIGHT;
  const data = weeks.map((week) => {
    const score = week[subject];
    return { value: score === null ? undefined : Math.max(score, lowestValue) };
  });
  return findScoredRanges(weeks, subject).map((range) => ({
    ...range,
    data,
    color,
    thickness: LINE_THICKNESS,
    strokeDashArray: LINE_STYLES[subject].dashes,
    dataPointsShape: LINE_STYLES[subject].pointShape,
    dataPointsColor: color,
    dataPointsRadius: POINT_SIZE / 2,
    dataPointsWidth: POINT_SIZE,
    dataPointsHeight: POINT_SIZE,
  }));
}

/** Labels every third week, ending with the last, so that dates fit a narrow phone. */
function WeekLabels({ weeks, weekWidth }: { weeks: WeekScores[]; weekWidth: number }): ReactElement {
  const { t } = useTranslation();
  const labelledWeeks = weeks.filter((_week, index) => index % 3 === 1);
  return (
    <Row style={styles.labels}>
      {labelledWeeks.map(({ startsAt }) => (
        <Text
          key={startsAt}
          variant="footnote"
          isSecondary
          align="center"
          allowFontScaling={false}
          style={{ minWidth: 3 * weekWidth }}
        >
          {formatShortDate(t, startsAt)}
        </Text>
      ))}
    </Row>
  );
}

export function TrendChart({ weeks }: { weeks: WeekScores[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [plotWidth, setPlotWidth] = useState(0);
  const weekWidth = plotWidth / weeks.length;
  const axisMinimum = chooseAxisMinimum(weeks);
  const descriptions = SUBJECTS.map((subject) => {
    const scores = weeks.flatMap((week) => week[subject] ?? []);
    const values = { subject: t(`common.subject.${subject}`), first: scores[0], last: scores.at(-1) };
    return t(scores.length > 0 ? 'reports.trend.description' : 'reports.trend.emptyDescription', values);
  });

  return (
    <View
      accessible
      role="img"
      aria-label={[t('reports.trend.label'), ...descriptions].join(' ')}
      testID="trend-chart"
      onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width - Y_AXIS_WIDTH)}
    >
      <View aria-hidden style={styles.chart}>
        {plotWidth > 0 && (
          <LineChart
            dataSet={SUBJECTS.flatMap((subject) => createLines(weeks, subject, axisMinimum))}
            interpolateMissingValues={false}
            disableScroll
            allowFontScaling={false}
            width={plotWidth}
            height={PLOT_HEIGHT}
            spacing={weekWidth}
            initialSpacing={weekWidth / 2}
            endSpacing={0}
            yAxisOffset={axisMinimum}
            maxValue={100 - axisMinimum}
            noOfSections={2}
            yAxisThickness={0}
            yAxisLabelWidth={Y_AXIS_WIDTH}
            yAxisTextStyle={[styles.axisText, { color: colors.secondaryText }]}
            xAxisThickness={1}
            xAxisLength={plotWidth}
            xAxisColor={colors.border}
            rulesColor={colors.border}
            rulesType="solid"
          />
        )}
      </View>
      <WeekLabels weeks={weeks} weekWidth={weekWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
  axisText: { fontFamily: fontFamilies.regular.latin, fontSize: textVariants.footnote.fontSize },
  labels: { paddingLeft: Y_AXIS_WIDTH },
});
