import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cameraColors, SCREEN_PADDING, spacing, Stack, useIsCompact } from '@/design-system';

export function CaptureLayout({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const gap = useIsCompact() ? 'xs' : 'md';
  const padding = { paddingTop: insets.top + spacing.xs, paddingBottom: insets.bottom + spacing[gap] };
  return (
    <Stack flex={1} gap={gap} style={[styles.screen, padding]}>
      {isFocused && <StatusBar style="light" />}
      <LinearGradient colors={cameraColors.backgroundGradient} style={StyleSheet.absoluteFill} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: cameraColors.background, paddingHorizontal: SCREEN_PADDING },
});
