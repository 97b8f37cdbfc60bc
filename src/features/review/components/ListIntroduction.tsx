import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Notice, spacing, Stack, Text } from '@/design-system';

interface ListIntroductionProps {
  text: string;
  /** Says why the list's actions are unavailable, in place of `text`. */
  restriction: string | undefined;
}

export function ListIntroduction({ text, restriction }: ListIntroductionProps): ReactElement {
  return (
    <Stack style={styles.container}>
      {restriction ? (
        <Notice tone="neutral" message={restriction} />
      ) : (
        <Text variant="caption" isSecondary>
          {text}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.sm } });
