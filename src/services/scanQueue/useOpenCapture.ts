import { StackActions, useNavigation } from '@react-navigation/native';

import { getRemainingScanCount } from './remainingScans';
import { useActiveChild } from '../children/activeChild';
import { usePlanQuery } from '../plan/queries';
import { useOpenPaywall } from '../plan/useOpenPaywall';
import type { Subject } from '../scans/subjects';

export interface CaptureParams {
  /** Overrides the last subject used. */
  subject?: Subject;
  /** The scan that the new photos replace. */
  retakenScanId?: string;
}

interface OpenCaptureOptions extends CaptureParams {
  shouldReplaceScreen?: boolean;
}

/** Returns an action that opens the camera, by way of the paywall when the plan allows no scan. */
export function useOpenCapture({ shouldReplaceScreen, ...params }: OpenCaptureOptions = {}): () => void {
  const navigation = useNavigation();
  const openPaywall = useOpenPaywall();
  const child = useActiveChild();
  const plan = usePlanQuery().data;
  const openCamera = (): void =>
    shouldReplaceScreen
      ? navigation.dispatch(StackActions.replace('Capture', params))
      : navigation.navigate('Capture', params);

  return () => {
    if (child.archived) {
      openPaywall('children');
    } else if (plan && getRemainingScanCount(plan) === 0) {
      openPaywall('scans', openCamera);
    } else {
      openCamera();
    }
  };
}
