import { useEffect, useRef } from 'react';

import { useOpenPaywall } from '@/services/plan/useOpenPaywall';

import type { Stage } from '../processingStage';

/** Opens the paywall when the quota refuses an upload on screen, but not for a scan that was already blocked. */
export function useQuotaPaywall(stage: Stage | undefined): void {
  const openPaywall = useOpenPaywall();
  const previousStage = useRef(stage);

  useEffect(() => {
    if (previousStage.current === 'sending' && stage === 'quotaUsedUp') {
      openPaywall('scans');
    }
    previousStage.current = stage;
  }, [stage, openPaywall]);
}
