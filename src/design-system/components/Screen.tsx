import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { useTheme } from '../theme/ThemeContext';
import { SCREEN_PADDING, spacing } from '../tokens/layout';

/** An app-wide notice that every screen shows under the status bar. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** The screen's main actions, which stay above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False for content that scrolls and pads itself, such as a FlashList. */
  isScrollable?: boolean;
  /** True inside a tab navigator, whose bar covers the bottom inset. */
  isTab?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  isTab = false,
  refreshControl,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const banner = use(ScreenBannerContext);
  const scrollProps = useScrollToFocusedInput();
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, frameStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {banner}
        {header}
        {isScrollable ? (
          <ScrollView
            {...scrollProps}
            tabIndex={0}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
