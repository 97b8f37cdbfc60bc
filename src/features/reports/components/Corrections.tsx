import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar, Stack, Text, tones } from '@/design-system';

import { ReportSection } from './ReportSection';
import type { Growth } from '../types';

export function Corrections({
  corrections: { correctedCount, openCount },
}: Pick<Growth, 'corrections'>): ReactElement {
  const { t } = useTranslation();
  const title = t('reports.corrections.title');
  const mistakeCount = correctedCount + openCount;
  return (
    <ReportSection title={title}>
      {mistakeCount > 0 && (
        <Stack gap="xs">
          <Text variant="heading">
            {t('reports.corrections.done', { corrected: correctedCount, count: mistakeCount })}
          </Text>
          <ProgressBar fraction={correctedCount / mistakeCount} label={title} color={tones.correct.solid} />
        </Stack>
      )}
      <Text variant="caption" isSecondary>
        {openCount > 0
          ? t('reports.corrections.open', { count: openCount })
          : t('reports.corrections.noneOpen')}
      </Text>
    </ReportSection>
  );
}
