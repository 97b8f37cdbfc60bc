import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/design-system';
import { formatDate } from '@/services/i18n/dates';
import { useSessionStore } from '@/services/session/sessionStore';

/** Says why the last session ended, unless the parent simply signed out. */
export function SessionEndNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { deletionCancelDeadline, hasExpired } = useSessionStore();
  if (deletionCancelDeadline) {
    return (
      <Notice
        message={t('auth.welcome.deletionRequested', { date: formatDate(t, deletionCancelDeadline) })}
      />
    );
  }
  return hasExpired ? <Notice message={t('errors.unauthenticated')} /> : null;
}
