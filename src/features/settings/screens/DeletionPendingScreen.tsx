import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/status/ErrorNotice';
import { Badge, Button, Row, Screen, StateView } from '@/design-system';
import { formatDate } from '@/services/i18n/dates';
import { useSignOut } from '@/services/session/signOut';

import { useCancelDeletionMutation, useDeletionQuery } from '../hooks/useDeletion';

export function DeletionPendingScreen(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const deletion = useDeletionQuery().data;
  const cancelMutation = useCancelDeletionMutation();
  const footer = (
    <>
      <ErrorNotice error={cancelMutation.error} />
      <Button
        label={t('settings.pending.cancel')}
        isLoading={cancelMutation.isPending}
        onPress={() => cancelMutation.mutate()}
      />
      <Button
        variant="secondary"
        label={t('settings.signOut.label')}
        disabled={cancelMutation.isPending}
        onPress={signOut}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <StateView expression="asleep" title={t('settings.pending.title')} hint={t('settings.pending.hint')}>
        {deletion?.isRequested && (
          <Row justify="center">
            <Badge
              tone="attention"
              icon={CalendarClock}
              label={t('settings.pending.deadline', { date: formatDate(t, deletion.cancelDeadline) })}
            />
          </Row>
        )}
      </StateView>
    </Screen>
  );
}
