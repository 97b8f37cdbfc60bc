import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

interface SparkleProps extends Pick<ViewStyle, 'top' | 'right' | 'bottom' | 'left'> {
  color: string;
  size: number;
}

/** A decorative star, positioned absolutely in its parent. */
export function Sparkle({ color, size, ...offsets }: SparkleProps): ReactElement {
  return (
    <View aria-hidden style={{ position: 'absolute', pointerEvents: 'none', ...offsets }}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d="M12 0q2 10 12 12-10 2-12 12-2-10-12-12 10-2 12-12z" fill={color} />
      </Svg>
    </View>
  );
}
