import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Mascot, palette, Row, spacing, Sparkle, Text, useIsCompact } from '@/design-system';
import { isSecondaryGrade, useActiveChild } from '@/services/children/activeChild';
import { useIsOnline } from '@/services/network/network';
import { useOpenCapture } from '@/services/scanQueue/useOpenCapture';

import { QuotaMeter } from './QuotaMeter';

// The prompt is already large, and above this scale its two lines break into four.
const MAX_PROMPT_FONT_SCALE = 1.1;

export function CaptureCard(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isOnline = useIsOnline();
  const openCapture = useOpenCapture();
  const ageGroup = isSecondaryGrade(useActiveChild().grade) ? 'secondary' : 'primary';
  return (
    <Card backgroundColor={palette.apricot} style={styles.card}>
      <View>
        <Row>
          <Text
            role="heading"
            variant={isCompact ? 'heading' : 'title'}
            maxFontSizeMultiplier={MAX_PROMPT_FONT_SCALE}
            style={styles.prompt}
          >
            {t(isOnline ? `home.prompt.${ageGroup}` : 'home.prompt.offline')}
          </Text>
          <View style={styles.mascot}>
            <Mascot expression={isOnline ? 'smile' : 'asleep'} size={isCompact ? 96 : 130} isAnimated />
            <Sparkle color={palette.white} size={20} top="6%" left={-8} />
            <Sparkle color={palette.coral} size={13} bottom="30%" right={-4} />
          </View>
        </Row>
        <Button icon={Camera} label={t('home.snap')} onPress={openCapture} />
      </View>
      <QuotaMeter />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.lg,
  },
  prompt: { flex: 1, paddingVertical: spacing.sm },
  // The negative margin puts the mascot's chin behind the button.
  mascot: { alignSelf: 'flex-end', marginBottom: -spacing.sm },
});
