import { StackActions, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  IconButton,
  Pressable,
  Row,
  SCREEN_PADDING,
  spacing,
  Stack,
  Text,
  useTheme,
} from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';

// A greeting with a longer name does not fit one line of the title size on a small phone.
const MAX_TITLE_NAME_LENGTH = 8;

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { id: childId, name, grade, avatarColor } = useActiveChild();
  return (
    <Row gap="xs" justify="space-between" style={styles.header}>
      <Pressable
        aria-label={t('home.editProfile', { name })}
        onPress={() => navigation.navigate('ChildForm', { childId })}
        style={styles.profile}
      >
        <Avatar name={name} color={avatarColor} />
        <Stack style={styles.labels}>
          <Text variant={name.length > MAX_TITLE_NAME_LENGTH ? 'subheading' : 'title'} numberOfLines={2}>
            {t('home.greeting', { name })}
          </Text>
          <Row gap="xxs">
            <Text variant="caption" isSecondary>
              {t(`common.grade.${grade}`)}
            </Text>
            <Pencil color={colors.secondaryText} size={12} strokeWidth={2.4} />
          </Row>
        </Stack>
      </Pressable>
      <IconButton
        icon={Users}
        label={t('home.switchProfile')}
        onPress={() => navigation.dispatch(StackActions.popTo('ProfilePicker'))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.xs },
  profile: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flexShrink: 1 },
});
