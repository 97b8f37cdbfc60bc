import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Mascot,
  palette,
  PILL_RADIUS,
  Row,
  shadows,
  spacing,
  Sparkle,
  Text,
  tones,
  useIsCompact,
} from '@/design-system';

export function WelcomeIllustration(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const size = isCompact ? 168 : 270;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Mascot expression="cheer" size={size * 0.82} isAnimated />
      <Row gap="xs" style={[styles.bubble, styles.sumBubble, { left: isCompact ? -62 : -42 }]}>
        <Text variant={isCompact ? 'caption' : 'body'} weight="bold" allowFontScaling={false}>
          {t('auth.welcome.sampleSum')}
        </Text>
        <View style={styles.tick}>
          <Check color={palette.white} size={15} strokeWidth={3.4} />
        </View>
      </Row>
      <View style={[styles.bubble, styles.questionBubble, { right: isCompact ? -54 : -36 }]}>
        <Text weight="bold" allowFontScaling={false}>
          {t('auth.welcome.sampleQuestion')}
        </Text>
      </View>
      <Sparkle color={palette.yellow} size={26} top={10} right={-14} />
      <Sparkle color={palette.blue} size={22} top="60%" left={-10} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.apricot,
  },
  bubble: {
    position: 'absolute',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.white,
    boxShadow: shadows.card,
  },
  sumBubble: { top: '2%', transform: [{ rotate: '-8deg' }] },
  questionBubble: { bottom: '8%', transform: [{ rotate: '6deg' }] },
  tick: { padding: spacing.xxs, borderRadius: PILL_RADIUS, backgroundColor: tones.correct.solid },
});
