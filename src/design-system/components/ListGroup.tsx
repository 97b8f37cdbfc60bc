import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Pressable } from '../primitives/Pressable';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeContext';
import { tones } from '../tokens/colors';
import { spacing } from '../tokens/layout';

export function ListGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack gap="xs">
      {title !== undefined && (
        <Text role="heading" variant="caption" weight="bold" isSecondary style={styles.title}>
          {title}
        </Text>
      )}
      <Card isRow style={styles.group}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && { borderTopWidth: 1, borderColor: colors.border }}>{row}</View>
        ))}
      </Card>
    </Stack>
  );
}

interface ListRowProps {
  label: string;
  hint?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  label,
  hint,
  icon: Icon,
  leading,
  trailing,
  isDestructive = false,
  disabled,
  onPress,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const tone = isDestructive ? tones.incorrect : tones.accent;
  const content = (
    <Row gap="sm" style={styles.row}>
      {leading}
      {Icon && (
        <View style={[styles.iconTile, { backgroundColor: tone.tint }]}>
          <Icon color={tone.text} size={18} strokeWidth={2.2} />
        </View>
      )}
      <Stack flex={1}>
        <Text weight="bold" color={isDestructive ? tone.text : colors.text}>
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" isSecondary>
            {hint}
          </Text>
        )}
      </Stack>
      {trailing}
      {onPress && <ChevronRight color={colors.secondaryText} size={20} />}
    </Row>
  );
  return onPress ? (
    <Pressable disabled={disabled} onPress={() => onPress()}>
      {content}
    </Pressable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xxs },
  group: { paddingVertical: 0 },
  row: { minHeight: 54, paddingVertical: spacing.xs },
  iconTile: { width: 32, height: 32, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
});
