import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { type Tone, tones } from '../tokens/colors';
import { spacing } from '../tokens/layout';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ReactNode;
}

export function Notice({
  message,
  tone = 'attention',
  icon: Icon = Info,
  action,
}: NoticeProps): ReactElement {
  const { tint, text } = tones[tone];
  useAnnouncement(message);
  return (
    <Row role="alert" gap="sm" style={[styles.notice, { backgroundColor: tint }]}>
      <Icon color={text} size={20} strokeWidth={2.4} />
      <Text variant="caption" weight="bold" color={text} style={styles.message}>
        {message}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: 16, paddingHorizontal: spacing.md },
  message: { flex: 1, paddingVertical: spacing.sm },
});
