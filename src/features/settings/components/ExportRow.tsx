import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/status/ErrorNotice';
import { OfflineNotice } from '@/components/status/OfflineNotice';
import { Button, ListRow, Notice, Sheet, Text } from '@/design-system';
import { ApiError } from '@/services/api/ApiError';
import { useIsOnline } from '@/services/network/network';

import { useExportMutation } from '../hooks/useExportMutation';

function ExportErrorNotice({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  return error instanceof ApiError ? (
    <ErrorNotice error={error} />
  ) : (
    <Notice tone="incorrect" message={t('settings.export.interrupted')} />
  );
}

function ExportForm({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const exportMutation = useExportMutation();
  return (
    <>
      <Text isSecondary>{t('settings.export.message')}</Text>
      {!isOnline && <OfflineNotice message={t('settings.needsConnection')} />}
      {exportMutation.isPending && <Notice tone="accent" message={t('settings.export.preparing')} />}
      {isOnline && exportMutation.error && <ExportErrorNotice error={exportMutation.error} />}
      <Button
        label={t('settings.export.confirm')}
        disabled={!isOnline}
        isLoading={exportMutation.isPending}
        onPress={() => exportMutation.mutate(undefined, { onSuccess: onClose })}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  return (
    <>
      <ListRow icon={Download} label={t('settings.export.title')} onPress={() => setIsSheetVisible(true)} />
      <Sheet
        isVisible={isSheetVisible}
        title={t('settings.export.title')}
        closeLabel={t('common.close')}
        onClose={closeSheet}
      >
        <ExportForm onClose={closeSheet} />
      </Sheet>
    </>
  );
}
