import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '@/design-system';
import { useServices } from '@/services/ServicesProvider';

import { PlaybackErrorNotice } from './LessonNotices';
import { PlaybackControls } from './PlaybackControls';
import { SeekBar } from './SeekBar';
import { Transcript } from './Transcript';
import { VideoFrame } from './VideoFrame';
import { findCurrentCaption } from '../captions';
import { usePlayback } from '../hooks/usePlayback';
import type { Lesson } from '../types';

interface LessonPlayerProps {
  lesson: Lesson;
  onRetry: () => void;
}

export function LessonPlayer({ lesson, onRetry }: LessonPlayerProps): ReactElement {
  const { apiUrl } = useServices();
  const playback = usePlayback(apiUrl + lesson.videoUrl);
  const { captions, durationSeconds } = lesson;
  const { positionSeconds, seekTo } = playback;

  if (playback.hasFailed) {
    return <PlaybackErrorNotice onRetry={onRetry} />;
  }
  return (
    <>
      <Stack gap="xxs" style={styles.player}>
        <VideoFrame playback={playback} posterUrl={apiUrl + lesson.posterUrl} title={lesson.title} />
        <SeekBar positionSeconds={positionSeconds} durationSeconds={durationSeconds} onSeek={seekTo} />
        <PlaybackControls playback={playback} captions={captions} />
      </Stack>
      <Transcript
        captions={captions}
        currentCaption={findCurrentCaption(captions, positionSeconds)}
        onSeek={seekTo}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // On a wide screen, a full-width square would push the controls out of view.
  player: { width: '100%', maxWidth: 480, alignSelf: 'center' },
});
