import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Row, Stack, Text } from '@/design-system';

import { ReportSection } from './ReportSection';
import type { Growth } from '../types';

export function MistakeCauses({ causes }: Pick<Growth, 'causes'>): ReactElement | null {
  const { t } = useTranslation();
  if (causes.length === 0) {
    return null;
  }
  return (
    <ReportSection title={t('reports.causes.title')}>
      {causes.map(({ cause, mistakeCount }) => (
        <Stack key={cause} accessible gap="xxs">
          <Row gap="xs">
            <Stack flex={1}>
              <Text weight="bold">{t(`reports.cause.${cause}.name`)}</Text>
            </Stack>
            <Badge tone="attention" label={t('reports.causes.count', { count: mistakeCount })} />
          </Row>
          <Text variant="caption" isSecondary>
            {t(`reports.cause.${cause}.tip`)}
          </Text>
        </Stack>
      ))}
    </ReportSection>
  );
}
