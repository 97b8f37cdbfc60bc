import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeContext';
import { palette } from '../tokens/colors';
import { MIN_TOUCH_SIZE, PILL_RADIUS, spacing } from '../tokens/layout';

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  trackColor?: string;
  unselectedTextColor?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  trackColor,
  unselectedTextColor = palette.ink,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: trackColor ?? colors.track }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              weight="bold"
              color={isSelected ? palette.ink : unselectedTextColor}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', minWidth: 208, borderRadius: PILL_RADIUS, padding: 3 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: PILL_RADIUS,
  },
  selected: { backgroundColor: palette.white },
});
