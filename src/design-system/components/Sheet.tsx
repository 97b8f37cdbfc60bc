import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeContext';
import { palette } from '../tokens/colors';
import { PILL_RADIUS, SCREEN_PADDING, spacing } from '../tokens/layout';

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** The accessibility label of the backdrop, which closes the sheet. */
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

const SLIDE_IN = {
  animationName: { from: { transform: [{ translateY: 80 }] } },
  animationDuration: 220,
  animationTimingFunction: 'ease-out',
} as const;

/** Closes the keyboard and does not avoid it, so a text input belongs on a Screen. */
export function Sheet({ isVisible, title, closeLabel, onClose, children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onShow={Keyboard.dismiss}
      onRequestClose={onClose}
    >
      <View onAccessibilityEscape={onClose} style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={closeLabel}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + spacing.xxl }]}
        />
        <Animated.View
          style={[
            styles.sheet,
            { backgroundColor: colors.background, paddingBottom: insets.bottom },
            !isMotionReduced && SLIDE_IN,
          ]}
        >
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            bounces={false}
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  backdrop: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  sheet: { flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  handle: { alignSelf: 'center', width: 40, height: 5, marginTop: spacing.xs, borderRadius: PILL_RADIUS },
  content: { gap: spacing.sm, padding: SCREEN_PADDING, paddingTop: spacing.md },
});
