import { type ReactElement, type ReactNode, useState } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A touch target that shrinks and dims while pressed, and fades when disabled. */
export function Pressable({
  style,
  disabled,
  role = 'button',
  ...pressableProps
}: PressableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          transform: [{ scale: isPressed && !isMotionReduced ? 0.97 : 1 }],
          transitionProperty: 'transform',
          transitionDuration: 90,
        },
        isPressed && { opacity: 0.85 },
        disabled && { opacity: 0.45 },
      ]}
      {...pressableProps}
    />
  );
}
