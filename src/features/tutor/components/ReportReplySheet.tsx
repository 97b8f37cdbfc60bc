import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/status/ErrorNotice';
import { Button, ListGroup, ListRow, Sheet, Text, useAnnouncement } from '@/design-system';

import { useReportReplyMutation } from '../hooks/useThread';
import type { ReportReason } from '../types';

const REASONS: ReportReason[] = ['incorrect', 'confusing', 'inappropriate'];

interface ReportReplySheetProps {
  questionId: string;
  replyId: string;
  onClose: () => void;
}

export function ReportReplySheet({ questionId, replyId, onClose }: ReportReplySheetProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, isSuccess, error } = useReportReplyMutation(questionId, replyId);
  useAnnouncement(isSuccess ? t('tutor.report.sentHint') : undefined);
  return (
    <Sheet
      isVisible
      title={t(isSuccess ? 'tutor.report.sentTitle' : 'tutor.report.title')}
      closeLabel={t('common.close')}
      onClose={onClose}
    >
      <Text isSecondary>{t(isSuccess ? 'tutor.report.sentHint' : 'tutor.report.hint')}</Text>
      {!isSuccess && (
        <ListGroup>
          {REASONS.map((reason) => (
            <ListRow
              key={reason}
              label={t(`tutor.report.reason.${reason}`)}
              disabled={isPending}
              onPress={() => mutate(reason)}
            />
          ))}
        </ListGroup>
      )}
      <ErrorNotice error={error} />
      <Button
        variant="secondary"
        label={t(isSuccess ? 'tutor.backToChat' : 'common.cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
}
