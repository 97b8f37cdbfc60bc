import { type Subject, SUBJECTS } from '@/services/scans/subjects';

import type { WeekScores } from './types';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
// In percent. While every score reaches it, the axis starts here, so that changes are easier to see.
const RAISED_AXIS_MINIMUM = 50;

export interface Headline {
  score: number;
  startsAt: string;
  isCurrentWeek: boolean;
  /** Percentage points since the previous week with work; null if there is none. */
  change: number | null;
}

/** Describes the latest week with work. */
export function getHeadline(weeks: WeekScores[]): Headline | null {
  const [latest, previous] = weeks
    .flatMap(({ startsAt, overall }) => (overall === null ? [] : { startsAt, score: overall }))
    .reverse();
  if (!latest) {
    return null;
  }
  return {
    ...latest,
    isCurrentWeek: Date.now() < Date.parse(latest.startsAt) + WEEK_MS,
    change: previous ? latest.score - previous.score : null,
  };
}

export function chooseAxisMinimum(weeks: WeekScores[]): number {
  const scores = weeks.flatMap((week) => SUBJECTS.flatMap((subject) => week[subject] ?? []));
  return Math.min(...scores) >= RAISED_AXIS_MINIMUM ? RAISED_AXIS_MINIMUM : 0;
}

export interface WeekRange {
  startIndex: number;
  endIndex: number;
}

/** Returns each run of consecutive weeks with work in `subject`. The line breaks between runs. */
export function findScoredRanges(weeks: WeekScores[], subject: Subject): WeekRange[] {
  const ranges: WeekRange[] = [];
  weeks.forEach((week, index) => {
    if (week[subject] === null) {
      return;
    }
    const lastRange = ranges.at(-1);
    if (lastRange?.endIndex === index - 1) {
      lastRange.endIndex = index;
    } else {
      ranges.push({ startIndex: index, endIndex: index });
    }
  });
  return ranges;
}
