import { useMutation } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/status/ErrorNotice';
import { ListGroup, ListRow } from '@/design-system';
import { formatDate } from '@/services/i18n/dates';
import { useServices } from '@/services/ServicesProvider';

import { useDeletionQuery } from '../hooks/useDeletion';

export function DeletionConsequences(): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const manageMutation = useMutation({ mutationFn: () => billing.openManage() });
  const deadline = useDeletionQuery().data?.cancelDeadline;
  const cancelHint = deadline
    ? t('settings.delete.cancelHintWithDate', { date: formatDate(t, deadline) })
    : t('settings.delete.cancelHint');
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Trash}
          isDestructive
          label={t('settings.delete.eraseTitle')}
          hint={t('settings.delete.eraseHint')}
        />
        <ListRow
          icon={CreditCard}
          label={t('settings.delete.subscriptionTitle')}
          hint={t('settings.delete.subscriptionHint')}
          onPress={manageMutation.mutate}
        />
        <ListRow
          icon={LogOut}
          label={t('settings.delete.signOutTitle')}
          hint={t('settings.delete.signOutHint')}
        />
        <ListRow icon={CalendarClock} label={t('settings.delete.cancelTitle')} hint={cancelHint} />
      </ListGroup>
      <ErrorNotice error={manageMutation.error} />
    </>
  );
}
