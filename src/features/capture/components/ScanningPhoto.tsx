import { Image, type ImageSource } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import {
  cameraColors,
  Mascot,
  type MascotExpression,
  shadows,
  spacing,
  tones,
  useIsCompact,
  useTheme,
} from '@/design-system';

import type { Stage } from '../processingStage';

const EXPRESSIONS: Record<Stage, MascotExpression> = {
  queued: 'asleep',
  sending: 'smile',
  marking: 'think',
  quotaUsedUp: 'asleep',
  childArchived: 'asleep',
  uploadFailed: 'worried',
  tooLarge: 'worried',
  invalidPhoto: 'worried',
  unreadable: 'worried',
  markingFailed: 'worried',
};

const SWEEP = {
  animationName: {
    from: { transform: [{ translateY: '-100%' }] },
    to: { transform: [{ translateY: '25%' }] },
  },
  animationDuration: 2200,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

function ScanLine(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.scanner, !isMotionReduced && SWEEP]}>
      <LinearGradient colors={cameraColors.scanTrailGradient} style={styles.trail} />
      <View style={styles.line} />
    </Animated.View>
  );
}

export function ScanningPhoto({ source, stage }: { source: ImageSource | null; stage: Stage }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  return (
    <View style={styles.container}>
      <View style={[styles.photo, { backgroundColor: colors.track }]}>
        <Image
          source={source}
          accessibilityLabel={t('capture.photo')}
          cachePolicy="memory"
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
        {stage === 'marking' && <ScanLine />}
      </View>
      <View style={styles.mascot}>
        <Mascot expression={EXPRESSIONS[stage]} size={isCompact ? 76 : 108} isAnimated />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 110, maxHeight: 420, marginHorizontal: spacing.xs },
  photo: { flex: 1, overflow: 'hidden', borderRadius: 24, boxShadow: shadows.raised },
  scanner: { justifyContent: 'flex-end', transform: [{ translateY: '-45%' }] },
  trail: { height: '25%' },
  line: { height: 4, backgroundColor: tones.correct.solid },
  mascot: { position: 'absolute', right: -spacing.md, bottom: -spacing.xl },
});
