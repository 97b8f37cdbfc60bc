import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { Button, ProgressBar, SCREEN_PADDING, spacing, tones } from '@/design-system';

interface RoundHeaderProps {
  index: number;
  total: number;
  isCorrected: boolean;
  onSkip: () => void;
}

export function RoundHeader({ index, total, isCorrected, onSkip }: RoundHeaderProps): ReactElement {
  const { t } = useTranslation();
  const position = t('mistakes.fix.position', { number: index + 1, total });
  return (
    <>
      <ScreenHeader
        leftAction="close"
        title={position}
        trailing={!isCorrected && <Button variant="link" label={t('mistakes.fix.skip')} onPress={onSkip} />}
      />
      <View style={styles.progress}>
        <ProgressBar
          fraction={(isCorrected ? index + 1 : index) / total}
          label={position}
          color={tones.correct.solid}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.xs },
});
