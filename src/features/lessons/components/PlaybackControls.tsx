import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, PILL_RADIUS, Pressable, Row, useIsCompact, useTheme } from '@/design-system';

import { NarrationButton } from './NarrationButton';
import { findCurrentCaption, findNextCaption, getPreviousStartSeconds } from '../captions';
import type { Playback } from '../hooks/usePlayback';
import type { Caption } from '../types';

interface PlaybackControlsProps {
  playback: Playback;
  captions: Caption[];
}

export function PlaybackControls({ playback, captions }: PlaybackControlsProps): ReactElement {
  const { t } = useTranslation();
  const { phase, isPlaying, positionSeconds, seekTo } = playback;
  const nextCaption = findNextCaption(captions, positionSeconds);
  return (
    <Row justify="space-between">
      <IconButton
        icon={RotateCcw}
        label={t('lessons.controls.restart')}
        disabled={phase === 'poster'}
        onPress={playback.replayVideo}
      />
      <IconButton
        icon={SkipBack}
        label={t('lessons.controls.previous')}
        disabled={phase === 'poster'}
        onPress={() => seekTo(getPreviousStartSeconds(captions, positionSeconds))}
      />
      <PlayButton isPlaying={isPlaying} onPress={playback.togglePlayback} />
      <IconButton
        icon={SkipForward}
        label={t('lessons.controls.next')}
        disabled={!nextCaption}
        onPress={() => nextCaption && seekTo(nextCaption.startSeconds)}
      />
      <NarrationButton
        captionText={isPlaying ? findCurrentCaption(captions, positionSeconds)?.text : undefined}
      />
    </Row>
  );
}

function PlayButton({ isPlaying, onPress }: { isPlaying: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { button, colors } = useTheme();
  const size = useIsCompact() ? 64 : 80;
  const Icon = isPlaying ? Pause : Play;
  return (
    <Pressable
      aria-label={t(isPlaying ? 'lessons.controls.pause' : 'lessons.controls.play')}
      onPress={onPress}
      style={[
        styles.playButton,
        { width: size, height: size, backgroundColor: colors.primary, boxShadow: button.shadow },
      ]}
    >
      <Icon size={size * 0.42} color={colors.onPrimary} fill={colors.onPrimary} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  playButton: { alignItems: 'center', justifyContent: 'center', borderRadius: PILL_RADIUS },
});
