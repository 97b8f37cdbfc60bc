import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Badge,
  Card,
  palette,
  PILL_RADIUS,
  Pressable,
  shadows,
  spacing,
  Stack,
  Text,
  useIsCompact,
  useTheme,
} from '@/design-system';
import type { Child } from '@/services/api/types';

export function ProfileCard({ child, onPress }: { child: Child; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="profile-card" onPress={onPress} style={styles.card}>
      <Avatar name={child.name} color={child.avatarColor} size={useIsCompact() ? 60 : 88} />
      <Stack style={styles.labels}>
        <Text variant="heading" align="center" numberOfLines={2}>
          {child.name}
        </Text>
        <Text variant="caption" isSecondary align="center">
          {t(`common.grade.${child.grade}`)}
        </Text>
      </Stack>
      {child.archived && <Badge icon={Lock} label={t('children.picker.readOnly')} />}
    </Card>
  );
}

export function AddProfileCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { card } = useTheme();
  const minHeight = useIsCompact() ? 155 : 183;
  return (
    <Pressable
      onPress={onPress}
      style={[styles.card, styles.outline, { borderRadius: card.radius, minHeight }]}
    >
      <View style={styles.plus}>
        <Plus color={palette.ink} size={24} strokeWidth={2.4} />
      </View>
      <Text weight="bold" align="center">
        {t('children.picker.add')}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '48%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
  },
  labels: { alignSelf: 'stretch' },
  outline: { justifyContent: 'center', borderWidth: 2, borderStyle: 'dashed', borderColor: palette.sand },
  plus: {
    padding: spacing.sm,
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.white,
    boxShadow: shadows.card,
  },
});
