import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../theme/ThemeContext';

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Skeleton({ height, width }: { height: number; width?: DimensionValue }): ReactElement {
  const { card, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { height, width, borderRadius: card.rowRadius, backgroundColor: colors.track },
        !isMotionReduced && PULSE,
      ]}
    />
  );
}
