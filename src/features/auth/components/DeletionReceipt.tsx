import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, parentTheme, Screen, StateView, ThemeContext } from '@/design-system';
import { formatDate } from '@/services/i18n/dates';
import { useSessionStore } from '@/services/session/sessionStore';

function dismissReceipt(): void {
  useSessionStore.setState({ deletionCancelDeadline: null });
}

export function DeletionReceipt({ cancelDeadline }: { cancelDeadline: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeContext value={parentTheme}>
      <Screen footer={<Button label={t('common.done')} onPress={dismissReceipt} />}>
        <StateView
          expression="asleep"
          title={t('auth.deletionReceipt.title')}
          hint={t('auth.deletionReceipt.hint', { date: formatDate(t, cancelDeadline) })}
        />
      </Screen>
    </ThemeContext>
  );
}
