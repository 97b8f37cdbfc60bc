import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { PagedList } from '@/components/PagedList';
import { IconButton, Screen, StateView, tones } from '@/design-system';
import type { ScreenProps } from '@/navigation/types';
import { useChildrenQuery } from '@/services/children/queries';
import { type ScanSummary, useHistoryQuery } from '@/services/history/queries';
import { formatRelativeDate } from '@/services/i18n/dates';
import { useIsOnline } from '@/services/network/network';

import { DeleteScanSheet } from '../components/DeleteScanSheet';
import { ListIntroduction } from '../components/ListIntroduction';
import { ScanOverview } from '../components/ScanOverview';

export function ManageScansScreen({ route }: ScreenProps<'ManageScans'>): ReactElement {
  const { t } = useTranslation();
  const { childId } = route.params;
  const name = useChildrenQuery().data?.find(({ id }) => id === childId)?.name;
  const isOnline = useIsOnline();
  const historyQuery = useHistoryQuery(childId);
  const [scanToDelete, setScanToDelete] = useState<ScanSummary>();

  function renderScan(scan: ScanSummary): ReactElement {
    const subject = t(`common.subject.${scan.subject}`);
    const deleteButton = (
      <IconButton
        icon={Trash}
        label={t('review.scans.delete', { subject, date: formatRelativeDate(t, scan.createdAt) })}
        color={tones.incorrect.text}
        backgroundColor={tones.incorrect.tint}
        disabled={!isOnline}
        onPress={() => setScanToDelete(scan)}
      />
    );
    return <ScanOverview scan={scan} thumbnailWidth={52} action={deleteButton} />;
  }

  const introduction = (
    <ListIntroduction
      text={t('review.scans.introduction', { name })}
      restriction={isOnline ? undefined : t('review.scans.offline')}
    />
  );
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('review.scans.title')} />}>
      <PagedList
        childId={childId}
        query={historyQuery}
        items={historyQuery.data}
        renderItem={renderScan}
        header={historyQuery.data?.length ? introduction : undefined}
        emptyState={
          <StateView
            expression="smile"
            title={t('review.scans.emptyTitle')}
            hint={t('review.scans.emptyHint', { name })}
          />
        }
      />
      {scanToDelete && <DeleteScanSheet scan={scanToDelete} onClose={() => setScanToDelete(undefined)} />}
    </Screen>
  );
}
