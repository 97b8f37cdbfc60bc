import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';

/** Asks before any way of leaving the screen, Android's back button included. */
export function DiscardChangesSheet({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      isDestructive
      title={t('children.discard.title')}
      message={t('children.discard.message')}
      confirmLabel={t('children.discard.confirm')}
      cancelLabel={t('children.discard.cancel')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
