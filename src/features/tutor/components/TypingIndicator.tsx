import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { palette, PILL_RADIUS, Row, textVariants } from '@/design-system';

const DOT_DELAYS_MS = [0, 160, 320];
const BOUNCE = {
  animationName: { to: { opacity: 0.4, transform: [{ translateY: -4 }] } },
  animationDuration: 480,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function TypingIndicator(): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Row accessible role="progressbar" aria-label={t('tutor.typing')} gap="xxs" style={styles.line}>
      {DOT_DELAYS_MS.map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={[styles.dot, !isMotionReduced && { ...BOUNCE, animationDelay }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { height: textVariants.subheading.lineHeight },
  dot: { width: 10, height: 10, borderRadius: PILL_RADIUS, backgroundColor: palette.coral },
});
