import type { Plan } from '../api/types';

/** Returns null for an unlimited plan. A plan cached before its reset date has its full limit again. */
export function getRemainingScanCount({ scans, resetsAt }: Plan): number | null {
  return Date.now() >= Date.parse(resetsAt) ? scans.limit : scans.remaining;
}
