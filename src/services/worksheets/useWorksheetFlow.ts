import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { WorksheetChoice } from './types';
import { useGenerateWorksheet } from './useGenerateWorksheet';
import { getErrorCode } from '../api/ApiError';
import { selectChild } from '../children/activeChild';
import { usePlanQuery } from '../plan/queries';
import { useOpenPaywall } from '../plan/useOpenPaywall';

export interface WorksheetFlow {
  isFormVisible: boolean;
  isGenerating: boolean;
  error: Error | null;
  openForm: () => void;
  closeForm: () => void;
  generateWorksheet: (choice: WorksheetChoice) => void;
}

/** Leads from a form to the new worksheet's screen, through the paywall when the quota is used up. */
export function useWorksheetFlow(): WorksheetFlow {
  const navigation = useNavigation();
  const openPaywall = useOpenPaywall();
  const isQuotaReached = usePlanQuery().data?.worksheets.remaining === 0;
  const generateMutation = useGenerateWorksheet();
  const [isFormVisible, setIsFormVisible] = useState(false);

  function openForm(): void {
    setIsFormVisible(true);
  }

  function closeForm(): void {
    setIsFormVisible(false);
    // A worksheet that is still being generated then joins the list without opening.
    generateMutation.reset();
  }

  function requestUpgrade(): void {
    closeForm();
    openPaywall('worksheets', openForm);
  }

  function generateWorksheet(choice: WorksheetChoice): void {
    generateMutation.mutate(choice, {
      onSuccess: ({ id }) => {
        closeForm();
        // On the parent side, no child may be selected yet.
        selectChild(choice.childId);
        navigation.navigate('Worksheet', { worksheetId: id });
      },
      onError: (error) => {
        if (getErrorCode(error) === 'quota_exceeded') {
          requestUpgrade();
        }
      },
    });
  }

  return {
    isFormVisible,
    isGenerating: generateMutation.isPending,
    error: generateMutation.error,
    openForm: isQuotaReached ? requestUpgrade : openForm,
    closeForm,
    generateWorksheet,
  };
}
