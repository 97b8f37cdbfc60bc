import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirmation/ConfirmSheet';
import { ListRow } from '@/design-system';
import { useUnsentScanCount } from '@/services/scanQueue/useScanQueue';
import { useSignOut } from '@/services/session/signOut';

import { UnsentScansNotice } from './UnsentScansNotice';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const hasUnsentScans = useUnsentScanCount() > 0;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow icon={LogOut} label={t('settings.signOut.label')} onPress={() => setIsSheetVisible(true)} />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t(hasUnsentScans ? 'settings.signOut.confirmWithLoss' : 'settings.signOut.label')}
        isDestructive={hasUnsentScans}
        onConfirm={signOut}
        onCancel={() => setIsSheetVisible(false)}
      >
        <UnsentScansNotice />
      </ConfirmSheet>
    </>
  );
}
