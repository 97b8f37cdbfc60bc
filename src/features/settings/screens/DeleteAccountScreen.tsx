import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirmation/ConfirmSheet';
import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { OfflineNotice } from '@/components/status/OfflineNotice';
import { Button, ListGroup, Screen } from '@/design-system';
import { useIsOnline } from '@/services/network/network';

import { DeletionConsequences } from '../components/DeletionConsequences';
import { ExportRow } from '../components/ExportRow';
import { UnsentScansNotice } from '../components/UnsentScansNotice';
import { useRequestDeletionMutation } from '../hooks/useDeletion';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deletionMutation = useRequestDeletionMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const footer = (
    <>
      {!isOnline && <OfflineNotice message={t('settings.needsConnection')} />}
      <Button
        variant="destructive"
        label={t('settings.delete.title')}
        disabled={!isOnline}
        onPress={() => setIsSheetVisible(true)}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t('settings.delete.screenTitle')} />} footer={footer}>
      <DeletionConsequences />
      <ListGroup title={t('settings.delete.keepCopy')}>
        <ExportRow />
      </ListGroup>
      <ConfirmSheet
        isVisible={isSheetVisible}
        isDestructive
        title={t('settings.delete.confirmTitle')}
        message={t('settings.delete.confirmMessage')}
        confirmLabel={t('settings.delete.confirm')}
        isLoading={deletionMutation.isPending}
        error={deletionMutation.error}
        onConfirm={() => deletionMutation.mutate()}
        onCancel={() => setIsSheetVisible(false)}
      >
        <UnsentScansNotice />
      </ConfirmSheet>
    </Screen>
  );
}
