import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/QueryFallback';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Button, Screen, StateView } from '@/design-system';
import { isScanDeleted } from '@/services/scans/queries';
import type { Scan } from '@/services/scans/types';

interface ScanFallbackProps {
  query: UseQueryResult<Scan>;
  skeletonHeights: number[];
}

/** The screen for a scan that is loading, failed to load, is not cached while offline, or was deleted. */
export function ScanFallback({ query, skeletonHeights }: ScanFallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader />}>
      {isScanDeleted(query) ? (
        <StateView expression="think" title={t('results.deleted.title')} hint={t('results.deleted.hint')}>
          <Button
            variant="secondary"
            label={t('results.deleted.action')}
            onPress={() => navigation.dispatch(StackActions.popTo('ChildTabs'))}
          />
        </StateView>
      ) : (
        <QueryFallback query={query} skeletonHeights={skeletonHeights} />
      )}
    </Screen>
  );
}
