import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { palette, type Tone, tones } from '../tokens/colors';
import { PILL_RADIUS, spacing } from '../tokens/layout';

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** A light colour in place of the tone's tint; the label is then dark. */
  backgroundColor?: string;
}

export function Badge({ label, icon: Icon, tone = 'neutral', backgroundColor }: BadgeProps): ReactElement {
  const color = backgroundColor ? palette.ink : tones[tone].text;
  return (
    <Row gap="xxs" style={[styles.badge, { backgroundColor: backgroundColor ?? tones[tone].tint }]}>
      {Icon && <Icon color={color} size={15} strokeWidth={2.4} />}
      <Text variant="caption" weight="bold" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, borderRadius: PILL_RADIUS, paddingHorizontal: spacing.sm, paddingVertical: 5 },
  label: { flexShrink: 1 },
});
