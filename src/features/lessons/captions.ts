import type { Locale } from '@/services/api/types';

import type { Caption } from './types';

// A seek lands on a frame, which can be just before the requested time.
const SEEK_TOLERANCE_SECONDS = 0.1;
// Within this time of a caption's start, "previous" goes to the caption before it.
const RESTART_THRESHOLD_SECONDS = 2;
const CHINESE_RUN = /[\u4E00-\u9FFF]+[.,!?]?/g;
const SUFFIX = / -([a-z]+)/g;
const SPACED_OPERATOR = / ([+−×÷=]) /g;

export function findCurrentCaption(captions: Caption[], positionSeconds: number): Caption | undefined {
  return captions.findLast(({ startSeconds }) => startSeconds <= positionSeconds + SEEK_TOLERANCE_SECONDS);
}

export function findNextCaption(captions: Caption[], positionSeconds: number): Caption | undefined {
  return captions.find(({ startSeconds }) => startSeconds > positionSeconds + SEEK_TOLERANCE_SECONDS);
}

export function getPreviousStartSeconds(captions: Caption[], positionSeconds: number): number {
  return findCurrentCaption(captions, positionSeconds - RESTART_THRESHOLD_SECONDS)?.startSeconds ?? 0;
}

export function keepCalculationsTogether(text: string): string {
  return text.replace(SPACED_OPERATOR, '\u00A0$1\u00A0');
}

/** "-s" would otherwise be spoken as "negative s". */
function spellOutSuffixes(text: string): string {
  return text.replace(SUFFIX, (_, letters: string) => ` ${letters.toUpperCase().split('').join(' ')}`);
}

/** A line is spoken in one voice, so Chinese words in an English caption get lines of their own. */
export function splitSpokenLines(text: string, locale: Locale): string[] {
  const lines = locale === 'en' ? text.replace(CHINESE_RUN, '\n$&\n').split('\n') : [text];
  return lines.map((line) => spellOutSuffixes(line).trim()).filter((line) => line !== '');
}
