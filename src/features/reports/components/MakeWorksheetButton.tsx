import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineNotice } from '@/components/status/OfflineNotice';
import { Button, Sheet } from '@/design-system';
import { useIsOnline } from '@/services/network/network';
import { useWorksheetFlow } from '@/services/worksheets/useWorksheetFlow';

import { WorksheetForm, type WorksheetOffer } from './WorksheetForm';

export function MakeWorksheetButton(offer: WorksheetOffer): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const flow = useWorksheetFlow();
  return (
    <>
      <Button
        variant="tinted"
        label={t('practice.generate.open')}
        disabled={!isOnline}
        onPress={flow.openForm}
      />
      {!isOnline && <OfflineNotice message={t('practice.card.offline')} />}
      <Sheet
        isVisible={flow.isFormVisible}
        title={t('reports.worksheet.title', { name: offer.child.name })}
        closeLabel={t('common.close')}
        onClose={flow.closeForm}
      >
        <WorksheetForm {...offer} flow={flow} />
      </Sheet>
    </>
  );
}
