import type { Subject } from '@/services/scans/subjects';

import type { Mistake, MistakeSummary } from './types';

export function isSameGroup(first: Mistake, second: Mistake | undefined): boolean {
  return first.subject === second?.subject && first.topic?.code === second.topic?.code;
}

export function countSubjectMistakes({ groups }: MistakeSummary, subject: Subject): number {
  return groups
    .filter((group) => group.subject === subject)
    .reduce((total, group) => total + group.openCount, 0);
}

export function countGroupMistakes(
  { groups }: MistakeSummary,
  { subject, topic }: Mistake,
): number | undefined {
  return groups.find((group) => group.subject === subject && group.topicCode === (topic?.code ?? null))
    ?.openCount;
}
