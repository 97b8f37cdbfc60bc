import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

export type PaywallReason = 'scans' | 'tutorTurns' | 'worksheets' | 'lessons' | 'children' | 'upgrade';

/** The action to resume after a purchase. It is kept here because route params must be serialisable. */
export const useInterruptedActionStore = create<{ resumeAction?: () => void }>(() => ({}));

export function useOpenPaywall(): (reason: PaywallReason, resumeAction?: () => void) => void {
  const navigation = useNavigation();
  return useCallback(
    (reason, resumeAction) => {
      useInterruptedActionStore.setState({ resumeAction });
      navigation.navigate('Paywall', { reason });
    },
    [navigation],
  );
}
