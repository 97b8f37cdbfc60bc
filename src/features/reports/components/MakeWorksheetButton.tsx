import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '@/design-system';
import { selectChild } from '@/services/children/activeChild';
import { useIsOnline } from '@/services/network/network';
import { usePlanQuery } from '@/services/plan/queries';
import { useOpenPaywall } from '@/services/plan/useOpenPaywall';

import { WorksheetForm, type WorksheetOffer } from './WorksheetForm';

export function MakeWorksheetButton(offer: WorksheetOffer): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPaywall = useOpenPaywall();
  const isOnline = useIsOnline();
  const isQuotaReached = usePlanQuery().data?.worksheets.remaining === 0;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function requestUpgrade(): void {
    setIsSheetVisible(false);
    openPaywall('worksheets', () => setIsSheetVisible(true));
  }

  function openWorksheet(worksheetId: string): void {
    setIsSheetVisible(false);
    selectChild(offer.child.id);
    navigation.navigate('Worksheet', { worksheetId });
  }

  return (
    <>
      <Button
        variant="tinted"
        label={t('practice.generate.open')}
        disabled={!isOnline}
        onPress={isQuotaReached ? requestUpgrade : () => setIsSheetVisible(true)}
      />
      {!isOnline && (
        <Text variant="caption" isSecondary align="center">
          {t('practice.card.offline')}
        </Text>
      )}
      <Sheet
        isVisible={isSheetVisible}
        title={t('reports.worksheet.title', { name: offer.child.name })}
        closeLabel={t('common.close')}
        onClose={() => setIsSheetVisible(false)}
      >
        <WorksheetForm {...offer} onCreated={openWorksheet} onQuotaExceeded={requestUpgrade} />
      </Sheet>
    </>
  );
}
