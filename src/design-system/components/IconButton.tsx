import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Pressable } from '../primitives/Pressable';
import { palette } from '../tokens/colors';
import { PILL_RADIUS, shadows } from '../tokens/layout';

export const ICON_BUTTON_SIZE = 48;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: string;
  backgroundColor?: string;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = palette.ink,
  backgroundColor = palette.white,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon color={color} size={22} strokeWidth={2.4} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: ICON_BUTTON_SIZE,
    height: ICON_BUTTON_SIZE,
    borderRadius: PILL_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: shadows.card,
  },
});
