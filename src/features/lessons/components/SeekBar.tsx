import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TOUCH_SIZE, palette, PILL_RADIUS, Row, shadows, Text, tones, useTheme } from '@/design-system';
import { formatDuration } from '@/services/i18n/dates';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 10;
// About one caption for each swipe of a screen reader.
const ADJUSTMENT_SECONDS = 5;
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  positionSeconds: number;
  durationSeconds: number;
  onSeek: (seconds: number) => void;
}

export function SeekBar({ positionSeconds, durationSeconds, onSeek }: SeekBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [travelWidth, setTravelWidth] = useState(0);
  const [dragSeconds, setDragSeconds] = useState<number>();
  const shownSeconds = dragSeconds ?? positionSeconds;
  const thumbOffset = (travelWidth * shownSeconds) / durationSeconds;
  const times = { position: formatDuration(shownSeconds), duration: formatDuration(durationSeconds) };

  function clampSeconds(seconds: number): number {
    return Math.min(Math.max(seconds, 0), durationSeconds);
  }

  function convertToSeconds(touchX: number): number {
    return clampSeconds((durationSeconds * (touchX - THUMB_SIZE / 2)) / travelWidth);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onUpdate(({ x }) => setDragSeconds(convertToSeconds(x)))
    .onEnd(({ x }) => onSeek(convertToSeconds(x)))
    .onFinalize(() => setDragSeconds(undefined));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => onSeek(convertToSeconds(x)));

  return (
    <Row gap="xxs">
      <TimeLabel time={times.position} />
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('lessons.controls.seek')}
          aria-valuemin={0}
          aria-valuemax={Math.floor(durationSeconds)}
          aria-valuenow={Math.floor(shownSeconds)}
          aria-valuetext={t('lessons.controls.position', times)}
          accessibilityActions={ADJUSTMENT_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => {
            const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
            onSeek(clampSeconds(positionSeconds + direction * ADJUSTMENT_SECONDS));
          }}
          onLayout={({ nativeEvent }) => setTravelWidth(nativeEvent.layout.width - THUMB_SIZE)}
          style={styles.touchArea}
        >
          <View style={[styles.track, { backgroundColor: colors.track }]}>
            <View style={[styles.fill, { width: thumbOffset + THUMB_SIZE / 2 }]} />
          </View>
          <View style={[styles.thumb, { left: thumbOffset }]} />
        </View>
      </GestureDetector>
      <TimeLabel time={times.duration} />
    </Row>
  );
}

function TimeLabel({ time }: { time: string }): ReactElement {
  return (
    <Text aria-hidden variant="caption" weight="bold" isSecondary align="center" style={styles.time}>
      {time}
    </Text>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 36 },
  touchArea: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: PILL_RADIUS, overflow: 'hidden' },
  fill: { height: TRACK_HEIGHT, backgroundColor: tones.accent.solid },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: PILL_RADIUS,
    borderWidth: 4,
    borderColor: tones.accent.solid,
    backgroundColor: palette.white,
    boxShadow: shadows.raised,
  },
});
