import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { palette } from '../tokens/colors';
import { PILL_RADIUS } from '../tokens/layout';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: string;
  trackColor?: string;
}

export function ProgressBar({
  fraction,
  label,
  color = palette.purple,
  trackColor,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(Math.max(fraction, 0), 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: trackColor ?? colors.track }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 10, borderRadius: PILL_RADIUS, overflow: 'hidden' } });
