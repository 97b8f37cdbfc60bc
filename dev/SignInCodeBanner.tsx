import { palette, spacing } from '@/design-system';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { create } from 'zustand';

const useLatestCodeStore = create<{ code: string | null }>(() => ({ code: null }));

/**
 * Wraps `fetch` to pick up the code that the development server attaches to a response in place of
 * sending it. The next successful write, which is the code's verification, hides it.
 */
export const fetchAndRecordCode: typeof fetch = async (input, init) => {
  const response = await fetch(input, init);
  if (response.ok && input instanceof Request && input.method !== 'GET') {
    useLatestCodeStore.setState({ code: response.headers.get('X-Dev-Code') });
  }
  return response;
};

export function SignInCodeBanner(): ReactElement | null {
  const code = useLatestCodeStore((state) => state.code);
  return code ? (
    <Text testID="dev-code" selectable style={styles.banner}>
      Dev code: {code}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + spacing.md,
    right: spacing.lg,
    padding: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: palette.ink,
    color: palette.white,
    fontWeight: 'bold',
  },
});
