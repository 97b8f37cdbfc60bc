import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Pressable } from '../primitives/Pressable';
import { useTheme } from '../theme/ThemeContext';
import { spacing } from '../tokens/layout';

interface CardProps extends ViewProps {
  /** A list row has a smaller radius and less padding. */
  isRow?: boolean;
  backgroundColor?: string;
  onPress?: () => void;
}

export function Card({
  isRow = false,
  backgroundColor,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const { card, colors } = useTheme();
  const cardStyle = {
    backgroundColor: backgroundColor ?? colors.surface,
    borderRadius: isRow ? card.rowRadius : card.radius,
    borderWidth: card.borderWidth,
    borderColor: colors.border,
    boxShadow: card.shadow,
    paddingHorizontal: spacing.md,
    paddingVertical: isRow ? spacing.sm : spacing.md,
  };
  return onPress ? (
    <Pressable onPress={() => onPress()} style={[cardStyle, style]} {...viewProps} />
  ) : (
    <View style={[cardStyle, style]} {...viewProps} />
  );
}
