import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ProgressBar, StateView, Text } from '@/design-system';

import type { Report } from '../types';

export function NotEnoughData({ name, report }: { name: string; report: Report }): ReactElement {
  const { t } = useTranslation();
  const { markedScanCount, requiredScanCount } = report;
  const progress = t('reports.notEnough.progress', { marked: markedScanCount, required: requiredScanCount });
  return (
    <Card>
      <StateView
        isSmall
        expression="think"
        title={t('reports.notEnough.title')}
        hint={t('reports.notEnough.hint', { name, count: requiredScanCount - markedScanCount })}
      >
        <ProgressBar fraction={markedScanCount / requiredScanCount} label={progress} />
        <Text variant="caption" weight="bold" isSecondary align="center">
          {progress}
        </Text>
      </StateView>
    </Card>
  );
}
