import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { palette } from '../tokens/colors';
import { MIN_TOUCH_SIZE, PILL_RADIUS, spacing } from '../tokens/layout';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Set for a chip in a group of choices; omitted for an action. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  leading?: ReactNode;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected,
  accessibilityLabel = label,
  leading,
  disabled,
  style,
}: ChipProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, style, isSelected && styles.selected]}
    >
      {leading}
      <Text
        weight="bold"
        color={isSelected ? palette.white : palette.ink}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.white,
  },
  selected: { backgroundColor: palette.ink },
  label: { flexShrink: 1 },
});
