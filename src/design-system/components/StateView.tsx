import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot, type MascotExpression } from '../mascot/Mascot';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeContext';
import { useIsCompact } from '../theme/useIsCompact';
import { PILL_RADIUS, spacing } from '../tokens/layout';

interface StateViewProps {
  expression: MascotExpression;
  title: string;
  hint?: string;
  /** True inside a section of a screen. */
  isSmall?: boolean;
  /** The actions that lead on from this state. */
  children?: ReactNode;
}

/** An empty, error or success state: mascot, title, hint and action. */
export function StateView({
  expression,
  title,
  hint,
  isSmall = false,
  children,
}: StateViewProps): ReactElement {
  const { colors } = useTheme();
  const discSize = useIsCompact() || isSmall ? 108 : 176;
  return (
    <Stack gap="xs" align="center" justify="center" style={styles.container}>
      <View
        style={[styles.disc, { width: discSize, height: discSize, backgroundColor: colors.illustration }]}
      >
        <Mascot expression={expression} size={discSize * 0.8} isAnimated />
      </View>
      <Text role="heading" variant={isSmall ? 'heading' : 'title'} align="center">
        {title}
      </Text>
      {hint !== undefined && (
        <Text isSecondary align="center" style={styles.hint}>
          {hint}
        </Text>
      )}
      {children && (
        <Stack gap="xs" style={styles.actions}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.md },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    marginBottom: spacing.xs,
  },
  hint: { maxWidth: 320 },
  actions: { minWidth: 248, marginTop: spacing.xs },
});
