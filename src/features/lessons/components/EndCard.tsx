import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, StateView, useTheme } from '@/design-system';

/** Covers the video once it has ended. */
export function EndCard({ onReplay }: { onReplay: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}>
      <StateView isSmall expression="cheer" title={t('lessons.ended.title')}>
        <Button
          isSmall
          variant="tinted"
          icon={RotateCcw}
          label={t('lessons.ended.replay')}
          onPress={onReplay}
        />
      </StateView>
    </View>
  );
}
