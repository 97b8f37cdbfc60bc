import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ICON_BUTTON_SIZE, IconButton, Row, SCREEN_PADDING, spacing, Text } from '@/design-system';

interface ScreenHeaderProps {
  title?: string;
  leftAction?: 'back' | 'close' | 'none';
  /** Replaces going back. */
  onLeftAction?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leftAction = 'back',
  onLeftAction,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" justify="space-between" style={styles.header}>
      <View style={styles.side}>
        {leftAction !== 'none' && (
          <IconButton
            icon={leftAction === 'back' ? ChevronLeft : X}
            label={t(`common.${leftAction}`)}
            onPress={onLeftAction ?? navigation.goBack}
          />
        )}
      </View>
      {title !== undefined && (
        <Text role="heading" variant="heading" align="center" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      )}
      <Row justify="flex-end" style={styles.side}>
        {trailing}
      </Row>
    </Row>
  );
}

/** The large title of a tab's screen. */
export function TabHeader({ title, trailing }: { title: string; trailing?: ReactNode }): ReactElement {
  return (
    <Row gap="xs" style={styles.header}>
      <Text role="heading" variant="display" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: ICON_BUTTON_SIZE + 2 * spacing.xs,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.xs,
  },
  side: { minWidth: ICON_BUTTON_SIZE },
  title: { flex: 1 },
});
