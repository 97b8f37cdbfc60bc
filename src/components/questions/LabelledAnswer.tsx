import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Stack, Text } from '@/design-system';

import { MathText } from '../maths/MathText';

export function LabelledAnswer({ label, answer }: { label: string; answer: string }): ReactElement {
  return (
    <Stack style={styles.container}>
      <Text variant="caption" isSecondary>
        {label}
      </Text>
      <MathText variant="subheading">{answer}</MathText>
    </Stack>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, maxWidth: '100%' } });
