import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { getDisplayVerdict, VERDICT_TONES, VerdictIcon } from '@/components/questions/VerdictIcon';
import { Pressable, tones } from '@/design-system';
import { isOpenMistake } from '@/services/scans/questions';

import { describeVerdict } from '../describeVerdict';
import { getHeight, getWidth, type MarkLayout, type Rectangle } from '../pageLayout';

const POP_IN = {
  animationName: { from: { opacity: 0, transform: [{ scale: 1.7 }] } },
  animationDuration: 220,
  animationFillMode: 'backwards',
  animationTimingFunction: 'ease-out',
} as const;
const FADE_IN = { ...POP_IN, animationName: { from: { opacity: 0 } } } as const;

interface PageMarkProps {
  mark: MarkLayout;
  /** The part of the page that the parent view shows. */
  region: Rectangle;
  /** Points per page width. */
  scale: number;
  /** Omitted for a mark that appears at once. */
  delayMs?: number;
  onPress: () => void;
}

export function PageMark({ mark, region, scale, delayMs, onPress }: PageMarkProps): ReactElement {
  const { t } = useTranslation();
  const isAnimated = !useReducedMotion() && delayMs !== undefined;
  const { question, frame, icon } = mark;
  const verdict = getDisplayVerdict(question);
  const iconSize = getWidth(icon) * scale;
  const color = tones[VERDICT_TONES[verdict]].solid;
  const borderRadius = iconSize * 0.4;
  const frameStyle = {
    left: (frame.left - region.left) * scale,
    top: (frame.top - region.top) * scale,
    width: getWidth(frame) * scale,
    height: getHeight(frame) * scale,
  };
  const iconStyle = { left: (icon.left - frame.left) * scale, top: (icon.top - frame.top) * scale };
  return (
    <Pressable
      aria-label={describeVerdict(t, question)}
      testID="page-mark"
      onPress={onPress}
      style={[styles.positioned, frameStyle]}
    >
      {(isOpenMistake(question) || verdict === 'unsure') && (
        <Animated.View
          style={[StyleSheet.absoluteFill, isAnimated && { ...FADE_IN, animationDelay: delayMs }]}
        >
          <View style={[StyleSheet.absoluteFill, styles.tint, { borderRadius, backgroundColor: color }]} />
          <View
            style={[
              StyleSheet.absoluteFill,
              { borderRadius, borderColor: color, borderWidth: iconSize / 13 },
            ]}
          />
        </Animated.View>
      )}
      <Animated.View
        style={[styles.positioned, iconStyle, isAnimated && { ...POP_IN, animationDelay: delayMs }]}
      >
        <VerdictIcon verdict={verdict} size={iconSize} />
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({ positioned: { position: 'absolute' }, tint: { opacity: 0.08 } });
