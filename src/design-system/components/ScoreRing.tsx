import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeContext';
import { tones } from '../tokens/colors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_DURATION_MS = 700;

interface ScoreRingProps {
  earned: number;
  available: number;
  size?: number;
  trackColor?: string;
  isAnimated?: boolean;
}

export function ScoreRing({
  earned,
  available,
  size = 54,
  trackColor,
  isAnimated = false,
}: ScoreRingProps): ReactElement {
  const { colors } = useTheme();
  const strokeWidth = size / 10;
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const fraction = available > 0 ? earned / available : 0;
  const filledFraction = useSharedValue(isAnimated ? 0 : fraction);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - filledFraction.get()) }));

  useEffect(() => {
    filledFraction.set(isAnimated ? withTiming(fraction, { duration: FILL_DURATION_MS }) : fraction);
  }, [filledFraction, fraction, isAnimated]);

  const score = `${earned}/${available}`;
  // A long score such as "87.5/90" shrinks to stay inside the ring.
  const fontSize = size * Math.min(0.28, 1.2 / score.length);
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circle} stroke={trackColor ?? colors.track} />
        {fraction > 0 && (
          <AnimatedCircle
            {...circle}
            stroke={tones.correct.solid}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        )}
      </Svg>
      <Text weight="bold" allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.4 }}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
