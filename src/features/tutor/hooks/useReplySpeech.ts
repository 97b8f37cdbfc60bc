import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { convertLinesToUtterances } from '@/components/maths/convertToUtterance';
import type { Locale } from '@/services/api/types';
import { useActiveChild } from '@/services/children/activeChild';
import { useLocale } from '@/services/i18n/useLocale';
import { useSpeech, type Utterance } from '@/services/speech/useSpeech';

import type { Message } from '../types';

export interface ReplySpeech {
  speakingReplyId: string | undefined;
  toggleSpeech: (reply: Message) => void;
  /** Tells a screen reader about a finished reply, or reads it to a child who cannot read yet. */
  announceReply: (reply: Message) => void;
}

// A voice would read the marker as "minus".
const LIST_MARKERS = /^\s*[-*] /gm;

function listUtterances(text: string, locale: Locale): Utterance[] {
  return convertLinesToUtterances(text.replace(LIST_MARKERS, ''), locale);
}

export function useReplySpeech(): ReplySpeech {
  const locale = useLocale();
  const isKindergarten = useActiveChild().grade.startsWith('K');
  const { isSpeaking, startSpeaking, stopSpeaking } = useSpeech();
  const [lastSpokenId, setLastSpokenId] = useState<string>();
  const speakingReplyId = isSpeaking ? lastSpokenId : undefined;

  function speakReply(reply: Message): void {
    setLastSpokenId(reply.id);
    startSpeaking(listUtterances(reply.text, locale));
  }

  async function announceReply(reply: Message): Promise<void> {
    const spokenLines = listUtterances(reply.text, locale).map(({ text }) => text);
    AccessibilityInfo.announceForAccessibility(spokenLines.join(' '));
    if (isKindergarten && !(await AccessibilityInfo.isScreenReaderEnabled())) {
      speakReply(reply);
    }
  }

  return {
    speakingReplyId,
    toggleSpeech: (reply) => (reply.id === speakingReplyId ? stopSpeaking() : speakReply(reply)),
    announceReply: (reply) => void announceReply(reply),
  };
}
