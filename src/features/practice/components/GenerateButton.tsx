import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet } from '@/design-system';
import { getErrorCode } from '@/services/api/ApiError';
import type { Schemas } from '@/services/api/types';
import { useActiveChild } from '@/services/children/activeChild';
import { useIsOnline } from '@/services/network/network';
import { usePlanQuery } from '@/services/plan/queries';
import { useOpenPaywall } from '@/services/plan/useOpenPaywall';
import type { PracticeTopic, WorksheetChoice } from '@/services/worksheets/types';
import { useGenerateWorksheet } from '@/services/worksheets/useGenerateWorksheet';

import { GenerateForm } from './GenerateForm';
import { QuotaCaption } from './QuotaCaption';

interface GenerateButtonProps {
  topics: PracticeTopic[];
  suggestedSubject: Schemas['Subject'];
}

export function GenerateButton({ topics, suggestedSubject }: GenerateButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPaywall = useOpenPaywall();
  const { archived } = useActiveChild();
  const isOnline = useIsOnline();
  const isQuotaReached = usePlanQuery().data?.worksheets.remaining === 0;
  const generation = useGenerateWorksheet();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    setIsSheetVisible(true);
  }

  function closeSheet(): void {
    setIsSheetVisible(false);
    // A worksheet that is still being made then joins the list without opening.
    generation.reset();
  }

  function requestUpgrade(): void {
    closeSheet();
    openPaywall('worksheets', openSheet);
  }

  function generateWorksheet(choice: WorksheetChoice): void {
    generation.mutate(choice, {
      onSuccess: ({ id }) => {
        closeSheet();
        navigation.navigate('Worksheet', { worksheetId: id });
      },
      onError: (error) => {
        if (getErrorCode(error) === 'quota_exceeded') {
          requestUpgrade();
        }
      },
    });
  }

  if (archived) {
    return (
      <>
        <Notice tone="neutral" message={t('common.archivedChild')} />
        <Button
          variant="secondary"
          label={t('practice.card.seePlans')}
          onPress={() => openPaywall('children')}
        />
      </>
    );
  }
  return (
    <>
      <Button
        icon={Sparkles}
        label={t('practice.generate.open')}
        disabled={!isOnline}
        onPress={isQuotaReached ? requestUpgrade : openSheet}
      />
      {isOnline ? <QuotaCaption /> : <Notice icon={CloudOff} message={t('practice.card.offline')} />}
      <Sheet
        isVisible={isSheetVisible}
        title={t('practice.generate.title')}
        closeLabel={t('common.close')}
        onClose={closeSheet}
      >
        <GenerateForm
          topics={topics}
          initialSubject={suggestedSubject}
          isGenerating={generation.isPending}
          error={generation.error}
          onSubmit={generateWorksheet}
        />
      </Sheet>
    </>
  );
}
