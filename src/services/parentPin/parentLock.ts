import { AppState } from 'react-native';
import { create } from 'zustand';

/** The entered PIN, in memory only. Null while the parent side is locked. */
const useEnteredPinStore = create<{ pin: string | null }>(() => ({ pin: null }));

/** Does nothing in the background, where a slow verification may finish after the parent has left. */
export function unlockParentSide(pin: string): void {
  if (AppState.currentState !== 'background') {
    useEnteredPinStore.setState({ pin });
  }
}

export function lockParentSide(): void {
  useEnteredPinStore.setState({ pin: null });
}

export function useIsParentUnlocked(): boolean {
  return useEnteredPinStore(({ pin }) => pin !== null);
}

/** Returns the `headers` for a route that demands the PIN. */
export function usePinHeaders(): { 'X-Parent-Pin': string } {
  return { 'X-Parent-Pin': useEnteredPinStore(({ pin }) => pin ?? '') };
}
