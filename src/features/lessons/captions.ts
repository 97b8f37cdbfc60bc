import type { Locale } from '@/services/api/types';

import type { Caption } from './types';

// A seek lands on a frame, which can be just before the requested time.
const SEEK_TOLERANCE_SECONDS = 0.1;
// Within this time of a caption's start, "previous" goes to the caption before it.
const RESTART_THRESHOLD_SECONDS = 2;
const CHINESE_RUN = /[\u4E00-\u9FFF]+[.,!?]?/g;

export function findCurrentCaption(captions: Caption[], positionSeconds: number): Caption | undefined {
  return captions.findLast(({ startSeconds }) => startSeconds <= positionSeconds + SEEK_TOLERANCE_SECONDS);
}

export function findNextCaption(captions: Caption[], positionSeconds: number): Caption | undefined {
  return captions.find(({ startSeconds }) => startSeconds > positionSeconds + SEEK_TOLERANCE_SECONDS);
}

export function getPreviousStartSeconds(captions: Caption[], positionSeconds: number): number {
  return findCurrentCaption(captions, positionSeconds - RESTART_THRESHOLD_SECONDS)?.startSeconds ?? 0;
}

/** A line is spoken in one voice, so Chinese words in an English caption get lines of their own. */
export function splitSpokenLines(text: string, locale: Locale): string[] {
  const lines = locale === 'en' ? text.replace(CHINESE_RUN, '\n$&\n').split('\n') : [text];
  return lines.map((line) => line.trim()).filter((line) => line !== '');
}
