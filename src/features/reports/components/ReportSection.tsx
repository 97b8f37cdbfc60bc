import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, spacing, Stack, Text } from '@/design-system';

interface ReportSectionProps {
  title: string;
  testID?: string;
  children: ReactNode;
}

export function ReportSection({ title, testID, children }: ReportSectionProps): ReactElement {
  return (
    <Stack gap="xs" testID={testID}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      <Card style={styles.card}>{children}</Card>
    </Stack>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
