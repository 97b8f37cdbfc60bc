import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { PILL_RADIUS, spacing, tones, useAnnouncement, useTheme } from '@/design-system';

export const PIN_LENGTH = 4;

const SHAKE = {
  animationName: { '25%': { transform: [{ translateX: -8 }] }, '75%': { transform: [{ translateX: 8 }] } },
  animationDuration: 120,
  animationIterationCount: 3,
} as const;

const PULSE = {
  animationName: { to: { opacity: 0.35 } },
  animationDuration: 500,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface PinDotsProps {
  filledCount: number;
  hasError: boolean;
  isBusy: boolean;
}

export function PinDots({ filledCount, hasError, isBusy }: PinDotsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isAnimated = !useReducedMotion();
  const emptyStyle = { borderColor: hasError ? tones.incorrect.solid : colors.placeholder };
  const filledStyle = { borderColor: colors.primary, backgroundColor: colors.primary };
  const label = t('parent.pin.progress', { entered: filledCount, total: PIN_LENGTH });
  useAnnouncement(filledCount > 0 ? label : undefined);
  return (
    <Animated.View
      accessible
      role="status"

      aria-busy={isBusy}
      aria-label={label}
      style={[styles.row, isAnimated && hasError && SHAKE, isAnimated && isBusy && PULSE]}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < filledCount ? filledStyle : emptyStyle]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xxs },
  dot: { width: 18, height: 18, borderWidth: 2, borderRadius: PILL_RADIUS },
});
