import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const POSITION_UPDATE_INTERVAL_SECONDS = 0.25;

type Phase = 'poster' | 'started' | 'ended';

export interface Playback {
  player: VideoPlayer;
  phase: Phase;
  positionSeconds: number;
  isPlaying: boolean;
  isLoading: boolean;
  hasFailed: boolean;
  /** Plays, pauses, or replays a video that has ended. */
  togglePlayback: () => void;
  replayVideo: () => void;
  seekTo: (seconds: number) => void;
}

function configurePlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = POSITION_UPDATE_INTERVAL_SECONDS;
  // Lessons are silent, so they must not interrupt speech or another app's audio.
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
}

/** Unlike `seekBy`, setting `currentTime` is accurate to the frame. */
function setPlayerTime(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}

export function usePlayback(videoUrl: string): Playback {
  const player = useVideoPlayer(videoUrl, configurePlayer);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const [phase, setPhase] = useState<Phase>('poster');
  const [positionSeconds, setPositionSeconds] = useState(0);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => setPositionSeconds(currentTime));
  useEventListener(player, 'playToEnd', () => {
    // Android would otherwise resume at the next seek.
    player.pause();
    setPhase('ended');
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') {
        player.pause();
      }
    });
    return () => subscription.remove();
  }, [player]);

  function seekTo(seconds: number): void {
    setPlayerTime(player, seconds);
    setPositionSeconds(seconds);
    setPhase('started');
  }

  function replayVideo(): void {
    seekTo(0);
    player.play();
  }

  function togglePlayback(): void {
    if (phase === 'ended') {
      replayVideo();
    } else if (isPlaying) {
      player.pause();
    } else {
      setPhase('started');
      player.play();
    }
  }

  return {
    player,
    phase,
    positionSeconds,
    isPlaying,
    // A player is idle before it starts loading, and also after the video has ended.
    isLoading: status === 'loading' || (status === 'idle' && phase !== 'ended'),
    hasFailed: status === 'error',
    togglePlayback,
    replayVideo,
    seekTo,
  };
}
