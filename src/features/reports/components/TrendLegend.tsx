import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line, Rect } from 'react-native-svg';

import { Row, subjectColors, Text } from '@/design-system';
import { type Subject, SUBJECTS } from '@/services/scans/subjects';

import { LINE_STYLES, LINE_THICKNESS, POINT_SIZE } from '../lineStyles';

const SAMPLE_WIDTH = 22;

function LineSample({ subject }: { subject: Subject }): ReactElement {
  const color = subjectColors[subject].line;
  const { pointShape, dashes } = LINE_STYLES[subject];
  const radius = POINT_SIZE / 2;
  return (
    <Svg width={SAMPLE_WIDTH} height={POINT_SIZE}>
      <Line
        x2={SAMPLE_WIDTH}
        y1={radius}
        y2={radius}
        stroke={color}
        strokeWidth={LINE_THICKNESS}
        strokeDasharray={dashes}
      />
      <Rect
        x={SAMPLE_WIDTH / 2 - radius}
        width={POINT_SIZE}
        height={POINT_SIZE}
        rx={pointShape === 'circular' ? radius : 0}
        fill={color}
      />
    </Svg>
  );
}

export function TrendLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row aria-hidden canWrap gap="xs">
      {SUBJECTS.map((subject) => (
        <Row key={subject} gap="xxs">
          <LineSample subject={subject} />
          <Text variant="caption" isSecondary>
            {t(`common.subject.${subject}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
