import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScanImage } from '@/components/ScanImage';
import { Card, Row, spacing, Stack, Text, useTheme } from '@/design-system';
import type { ScanSummary } from '@/services/history/queries';
import { formatRelativeDate } from '@/services/i18n/dates';

const A4_ASPECT_RATIO = 210 / 297;

function describeResult(t: TFunction, { status, scoreEarned, scoreAvailable }: ScanSummary): string {
  if (status !== 'marked') {
    return t(`review.scans.status.${status}`);
  }
  return scoreAvailable > 0
    ? t('review.scans.score', { earned: scoreEarned, available: scoreAvailable })
    : t('results.verdict.not_marked');
}

interface ScanOverviewProps {
  scan: ScanSummary;
  thumbnailWidth: number;
  action?: ReactNode;
}

export function ScanOverview({ scan, thumbnailWidth, action }: ScanOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [firstPage] = scan.pages;
  return (
    <Card isRow testID="scan-overview" style={styles.card}>
      <Row gap="sm">
        {firstPage && (
          <ScanImage
            path={firstPage.thumbnailPath}
            label={t('results.photo.page', { number: 1 })}
            style={[styles.thumbnail, { width: thumbnailWidth, borderColor: colors.border }]}
          />
        )}
        <Stack flex={1}>
          <Text variant="subheading">{t(`common.subject.${scan.subject}`)}</Text>
          <Text variant="caption">{describeResult(t, scan)}</Text>
          <Text variant="caption" isSecondary>
            {formatRelativeDate(t, scan.createdAt)} ·{' '}
            {t('review.scans.pageCount', { count: scan.pages.length })}
          </Text>
        </Stack>
        {action}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm },
  thumbnail: { aspectRatio: A4_ASPECT_RATIO, borderWidth: 1, borderRadius: spacing.xs, overflow: 'hidden' },
});
