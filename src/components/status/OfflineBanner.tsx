import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { palette, Row, spacing, Text, useAnnouncement } from '@/design-system';
import { useIsOnline } from '@/services/network/network';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  useAnnouncement(isOnline ? undefined : t('common.offline.banner'));
  if (isOnline) {
    return null;
  }
  return (
    <Row role="status" gap="xs" justify="center" style={styles.banner}>
      <CloudOff color={palette.white} size={16} />
      <Text variant="caption" weight="bold" color={palette.white}>
        {t('common.offline.banner')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { backgroundColor: palette.ink, paddingVertical: spacing.xxs } });
