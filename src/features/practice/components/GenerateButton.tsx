import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchivedChildNotice } from '@/components/status/ArchivedChildNotice';
import { OfflineNotice } from '@/components/status/OfflineNotice';
import { Button, Sheet } from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';
import { useIsOnline } from '@/services/network/network';
import { useOpenPaywall } from '@/services/plan/useOpenPaywall';
import type { Subject } from '@/services/scans/subjects';
import type { PracticeTopic } from '@/services/worksheets/types';
import { useWorksheetFlow } from '@/services/worksheets/useWorksheetFlow';

import { GenerateForm } from './GenerateForm';
import { QuotaCaption } from './QuotaCaption';

interface GenerateButtonProps {
  topics: PracticeTopic[];
  suggestedSubject: Subject;
}

export function GenerateButton({ topics, suggestedSubject }: GenerateButtonProps): ReactElement {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const { archived } = useActiveChild();
  const isOnline = useIsOnline();
  const flow = useWorksheetFlow();

  if (archived) {
    return (
      <>
        <ArchivedChildNotice />
        <Button variant="secondary" label={t('common.seePlans')} onPress={() => openPaywall('children')} />
      </>
    );
  }
  return (
    <>
      <Button
        icon={Sparkles}
        label={t('practice.generate.open')}
        disabled={!isOnline}
        onPress={flow.openForm}
      />
      {isOnline ? <QuotaCaption /> : <OfflineNotice message={t('practice.card.offline')} />}
      <Sheet
        isVisible={flow.isFormVisible}
        title={t('practice.generate.title')}
        closeLabel={t('common.close')}
        onClose={flow.closeForm}
      >
        <GenerateForm
          topics={topics}
          initialSubject={suggestedSubject}
          isGenerating={flow.isGenerating}
          error={flow.error}
          onSubmit={flow.generateWorksheet}
        />
      </Sheet>
    </>
  );
}
