import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';

export interface Size {
  width: number;
  height: number;
}

interface PinchZoom {
  gesture: ComposedGesture;
  contentStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  multiplyZoom: (factor: number) => void;
}

// At this zoom a 2,000-pixel photo has no more detail to show.
export const MAX_ZOOM = 4;

function getMaxOffset(contentLength: number, viewportLength: number): number {
  'worklet';
  return Math.max(0, (contentLength - viewportLength) / 2);
}

/**
 * Pinch and pan for content that is centred in `viewport` and has `fittedSize` at zoom 1.
 * Lay the content out at `MAX_ZOOM`: `contentStyle` only scales it down, which keeps it sharp.
 */
export function usePinchZoom(viewport: Size, fittedSize: Size): PinchZoom {
  const zoom = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const getOffsetLimits = (targetZoom: number): { x: [number, number]; y: [number, number] } => {
    'worklet';
    const maxX = getMaxOffset(fittedSize.width * targetZoom, viewport.width);
    const maxY = getMaxOffset(fittedSize.height * targetZoom, viewport.height);
    return { x: [-maxX, maxX], y: [-maxY, maxY] };
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextZoom = clamp(zoom.get() * scaleChange, 1, MAX_ZOOM);
    const ratio = nextZoom / zoom.get();
    const limits = getOffsetLimits(nextZoom);
    // The point between the fingers stays under them.
    offsetX.set(clamp(offsetX.get() * ratio + (focalX - viewport.width / 2) * (1 - ratio), ...limits.x));
    offsetY.set(clamp(offsetY.get() * ratio + (focalY - viewport.height / 2) * (1 - ratio), ...limits.y));
    zoom.set(nextZoom);
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const limits = getOffsetLimits(zoom.get());
      offsetX.set(clamp(offsetX.get() + changeX, ...limits.x));
      offsetY.set(clamp(offsetY.get() + changeY, ...limits.y));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const limits = getOffsetLimits(zoom.get());
      offsetX.set(withDecay({ velocity: velocityX, clamp: limits.x }));
      offsetY.set(withDecay({ velocity: velocityY, clamp: limits.y }));
    });

  function multiplyZoom(factor: number): void {
    const nextZoom = clamp(zoom.get() * factor, 1, MAX_ZOOM);
    const ratio = nextZoom / zoom.get();
    const limits = getOffsetLimits(nextZoom);
    offsetX.set(withTiming(clamp(offsetX.get() * ratio, ...limits.x)));
    offsetY.set(withTiming(clamp(offsetY.get() * ratio, ...limits.y)));
    zoom.set(withTiming(nextZoom));
  }

  const contentStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: zoom.get() / MAX_ZOOM },
    ],
  }));

  return { gesture: Gesture.Simultaneous(pinch, pan), contentStyle, multiplyZoom };
}
