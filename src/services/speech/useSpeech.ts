import { useFocusEffect } from '@react-navigation/native';
import * as Speech from 'expo-speech';
import { useCallback, useId } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { getVoiceOptions, listSelectableVoices } from './voices';
import type { Locale } from '../api/types';

export interface Utterance {
  text: string;
  locale: Locale;
}

interface SpeechControls {
  isSpeaking: boolean;
  startSpeaking: (utterances: Utterance[]) => void;
  stopSpeaking: () => void;
}

// A fraction of the normal rate, at which a young child can follow a calculation.
const SPEECH_RATE = 0.9;

/** The device has one voice, so at most one playback exists. */
const usePlaybackStore = create<{ playback: { ownerId: string } | null }>(() => ({ playback: null }));

function stopPlayback(ownerId: string): void {
  if (usePlaybackStore.getState().playback?.ownerId === ownerId) {
    usePlaybackStore.setState({ playback: null });
    void Speech.stop();
  }
}

async function startPlayback(ownerId: string, utterances: Utterance[]): Promise<void> {
  const playback = { ownerId };
  const isCurrent = (): boolean => usePlaybackStore.getState().playback === playback;

  function finishPlayback(): void {
    if (isCurrent()) {
      stopPlayback(ownerId);
    }
  }

  usePlaybackStore.setState({ playback });
  await Speech.stop();
  const voices = await listSelectableVoices();
  if (!isCurrent()) {
    return;
  }
  for (const utterance of utterances) {
    Speech.speak(utterance.text, {
      ...getVoiceOptions(voices, utterance.locale),
      rate: SPEECH_RATE,
      // The system's audio session on iOS is not muted by the silent switch.
      useApplicationAudioSession: false,
      onDone: utterance === utterances.at(-1) ? finishPlayback : undefined,
      onStopped: finishPlayback,
      onError: finishPlayback,
    });
  }
}

/** Speech that stops when another starts, the screen is left, or the app leaves the foreground. */
export function useSpeech(): SpeechControls {
  const ownerId = useId();
  const isSpeaking = usePlaybackStore(({ playback }) => playback?.ownerId === ownerId);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', () => stopPlayback(ownerId));
      return () => {
        subscription.remove();
        stopPlayback(ownerId);
      };
    }, [ownerId]),
  );

  return {
    isSpeaking,
    startSpeaking: (utterances) => void startPlayback(ownerId, utterances),
    stopSpeaking: () => stopPlayback(ownerId),
  };
}
