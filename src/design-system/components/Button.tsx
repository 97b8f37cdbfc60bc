import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeContext';
import type { Theme } from '../theme/themes';
import { useIsCompact } from '../theme/useIsCompact';
import { palette, tones } from '../tokens/colors';
import { MIN_TOUCH_SIZE, spacing } from '../tokens/layout';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'destructive' | 'link';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isSmall?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const STANDARD_HEIGHT = 52;

function getVariantStyle(variant: ButtonVariant, { colors, button }: Theme): ViewStyle & { color: string } {
  switch (variant) {
    case 'primary':
      return { color: colors.onPrimary, backgroundColor: colors.primary, boxShadow: button.shadow };
    case 'secondary':
      return {
        color: colors.text,
        backgroundColor: colors.surface,
        borderWidth: 2,
        borderColor: colors.border,
      };
    case 'tinted':
      return { color: tones.accent.text, backgroundColor: tones.accent.tint };
    case 'destructive':
      return { color: palette.white, backgroundColor: tones.incorrect.text };
    case 'link':
      return { color: tones.accent.text, paddingHorizontal: spacing.xxs };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isSmall = variant === 'link',
  isLoading = false,
  disabled = false,
  style,
  testID,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const isProminent = !useIsCompact() && variant === 'primary';
  const { color, ...variantStyle } = getVariantStyle(variant, theme);
  const height = isProminent ? theme.button.height : STANDARD_HEIGHT;
  const labelVariant = isProminent ? theme.button.labelVariant : 'subheading';
  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : () => onPress()}
      testID={testID}
      style={[
        styles.button,
        { minHeight: isSmall ? MIN_TOUCH_SIZE : height, borderRadius: theme.button.radius },
        variantStyle,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && Icon && <Icon color={color} size={isSmall ? 18 : 22} strokeWidth={2.4} />}
      <Text
        variant={isSmall ? 'body' : labelVariant}
        weight="bold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
  },
  label: { flexShrink: 1 },
});
