import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';

/** Returns the part of expo-video's player that the app uses. `emitEvent` stands in for the native side. */
export function createFakeVideoPlayer() {
  const emitter = new EventEmitter();
  const player = {
    status: 'readyToPlay',
    playing: false,
    currentTime: 0,
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    emitEvent: (eventName, payload) => act(() => void emitter.emit(eventName, payload)),
  };

  function setPlaying(isPlaying) {
    player.playing = isPlaying;
    emitter.emit('playingChange', { isPlaying });
  }

  return player;
}
