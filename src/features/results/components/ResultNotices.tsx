import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchivedChildNotice } from '@/components/status/ArchivedChildNotice';
import { Button, Notice } from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';
import { useOpenCapture } from '@/services/scanQueue/useOpenCapture';
import type { Scan } from '@/services/scans/types';

export function ResultNotices({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const { archived } = useActiveChild();
  const openCapture = useOpenCapture({ subject: scan.subject });
  const unreadableNumbers = scan.pages.flatMap((page, index) => (page.isReadable ? [] : [index + 1]));
  return (
    <>
      {archived && <ArchivedChildNotice />}
      {unreadableNumbers.length > 0 && (
        <Notice
          icon={ImageOff}
          message={t('results.photo.unreadableNotice', {
            count: unreadableNumbers.length,
            numbers: unreadableNumbers.join(t('results.photo.numberSeparator')),
          })}
          action={
            !archived && <Button variant="link" label={t('results.photo.retake')} onPress={openCapture} />
          }
        />
      )}
    </>
  );
}
