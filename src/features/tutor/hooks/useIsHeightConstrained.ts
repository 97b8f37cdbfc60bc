import { useKeyboardState } from 'react-native-keyboard-controller';

import { useIsCompact } from '@/design-system';

/** True while the keyboard leaves a small phone room for only the thread and the composer. */
export function useIsHeightConstrained(): boolean {
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  return useIsCompact() && isKeyboardVisible;
}
