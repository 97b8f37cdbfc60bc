import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { palette, type Tone, tones } from '@/design-system';
import type { Question, Verdict } from '@/services/scans/types';

/** `corrected` is a mistake that the child has since put right. */
export type DisplayVerdict = Verdict | 'corrected';

export const VERDICT_TONES: Record<DisplayVerdict, Tone> = {
  correct: 'correct',
  corrected: 'accent',
  partial: 'attention',
  incorrect: 'incorrect',
  unanswered: 'attention',
  unsure: 'attention',
  not_marked: 'neutral',
};

const TICK_PATH = 'M10.5 16.5l3.8 3.8 7.2-8';

// On a 32-unit grid. An outlined icon marks a state that is not a judgement of a written answer.
const GLYPHS: Record<DisplayVerdict, { path: string; isOutlined: boolean }> = {
  correct: { path: TICK_PATH, isOutlined: false },
  incorrect: { path: 'M11.5 11.5l9 9m0-9l-9 9', isOutlined: false },
  // A half-filled circle.
  partial: { path: 'M16 9a7 7 0 0 1 0 14a7 7 0 0 1 0-14v14M13.5 10v12M11 12v8', isOutlined: false },
  unsure: { path: 'M12.3 12.5a3.8 3.8 0 0 1 7.4 1c0 2.4-3.7 2.4-3.7 4.5m0 4.7v.1', isOutlined: false },
  corrected: { path: TICK_PATH, isOutlined: true },
  unanswered: { path: 'M10.5 16v.1M16 16v.1M21.5 16v.1', isOutlined: true },
  not_marked: { path: 'M11 16h10', isOutlined: true },
};

export function getDisplayVerdict({
  verdict,
  isCorrected,
}: Pick<Question, 'verdict' | 'isCorrected'>): DisplayVerdict {
  return isCorrected ? 'corrected' : verdict;
}

/** Decorative: the enclosing control or the text beside it names the verdict. */
export function VerdictIcon({
  verdict,
  size = 32,
}: {
  verdict: DisplayVerdict;
  size?: number;
}): ReactElement {
  const { path, isOutlined } = GLYPHS[verdict];
  const { solid, tint } = tones[VERDICT_TONES[verdict]];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32" style={{ minWidth: size }}>
      <Circle cx={16} cy={16} r={16} fill={palette.white} />
      <Circle cx={16} cy={16} r={13} fill={isOutlined ? tint : solid} stroke={solid} strokeWidth={2} />
      <Path
        d={path}
        fill="none"
        stroke={isOutlined ? solid : palette.white}
        strokeWidth={2.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
