import { useWindowDimensions } from 'react-native';

// Below this height, illustrations shrink so that a screen's main action stays visible.
const COMPACT_HEIGHT_POINTS = 700;

export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT_POINTS;
}
