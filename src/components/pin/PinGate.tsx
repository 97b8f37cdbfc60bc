import type { ReactElement, ReactNode } from 'react';

import { useIsParentUnlocked } from '@/services/parentPin/parentLock';

import { PinPrompt } from './PinPrompt';

/** Mounts `children` only while the parent side is unlocked, so that a relock also closes their sheets. */
export function PinGate({ children }: { children: ReactNode }): ReactElement {
  return useIsParentUnlocked() ? <>{children}</> : <PinPrompt />;
}
