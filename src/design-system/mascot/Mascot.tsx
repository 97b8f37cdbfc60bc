import { createContext, type ReactElement, use } from 'react';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

import { type MascotExpression, MascotFace } from './MascotFace';
import { palette } from '../tokens/colors';

export type { MascotExpression };

/** Multiplies the size of every mascot below it: secondary students get a smaller one. */
export const MascotScaleContext = createContext(1);

interface MascotProps {
  expression?: MascotExpression;
  size: number;
  isAnimated?: boolean;
}

function getIdleAnimation(expression: MascotExpression, size: number): CSSAnimationProperties {
  const transform = expression === 'think' ? [{ rotate: '4deg' }] : [{ translateY: -size * 0.03 }];
  return {
    animationName: { to: { transform } },
    animationDuration: expression === 'cheer' ? 800 : 1800,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  };
}

const OUTLINE = { fill: palette.white, stroke: palette.ink, strokeWidth: 5 };

export function Mascot({ expression = 'smile', size, isAnimated = false }: MascotProps): ReactElement {
  const scaledSize = size * use(MascotScaleContext);
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      aria-hidden
      style={isAnimated && !isMotionReduced && getIdleAnimation(expression, scaledSize)}
    >
      <Svg
        width={scaledSize}
        height={scaledSize}
        viewBox="0 0 200 200"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <G transform="rotate(-26 76 100)">
          <Rect x={56} y={38} width={32} height={72} rx={16} {...OUTLINE} />
          <Rect x={66} y={50} width={12} height={48} rx={6} fill={palette.coralTint} />
        </G>
        <G transform="rotate(20 118 100)">
          <Rect x={102} y={4} width={34} height={106} rx={17} {...OUTLINE} />
          <Rect x={112.5} y={17} width={13} height={78} rx={6.5} fill={palette.coralTint} />
        </G>
        <Path d="M100 84c40 0 66 26 66 58 0 30-28 46-66 46s-66-16-66-46c0-32 26-58 66-58z" {...OUTLINE} />
        <Ellipse cx={58} cy={152} rx={11} ry={7.5} fill={palette.coralTint} />
        <Ellipse cx={142} cy={152} rx={11} ry={7.5} fill={palette.coralTint} />
        <MascotFace expression={expression} />
        <Path d="M95 143h10l-5 5z" fill={palette.coral} stroke={palette.coral} strokeWidth={4} />
      </Svg>
    </Animated.View>
  );
}
