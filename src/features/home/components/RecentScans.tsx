import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryFallback } from '@/components/status/QueryFallback';
import { Button, Row, Stack, Text } from '@/design-system';

import { EmptyHistory } from './EmptyHistory';
import { ScanRow } from './ScanRow';
import { useScanList } from '../hooks/useScanList';

const RECENT_SCAN_COUNT = 5;

export function RecentScans(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scans, historyQuery } = useScanList();
  if (historyQuery.data && scans.length === 0) {
    return <EmptyHistory />;
  }
  return (
    <Stack gap="xxs">
      <Row gap="xs">
        <Text role="heading" variant="heading" style={styles.heading}>
          {t('home.recent')}
        </Text>
        <Button variant="link" label={t('home.seeAll')} onPress={() => navigation.navigate('History')} />
      </Row>
      <Stack gap="sm">
        {scans.slice(0, RECENT_SCAN_COUNT).map((scan) => (
          <ScanRow key={scan.id} scan={scan} />
        ))}
        {!historyQuery.data && <QueryFallback query={historyQuery} isInline />}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { flex: 1 } });
