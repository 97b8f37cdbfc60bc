import type { Schemas } from '@/services/api/types';
import type { PracticeTopic } from '@/services/worksheets/types';

export function filterBySubject(topics: PracticeTopic[], subject: Schemas['Subject']): PracticeTopic[] {
  return topics.filter(({ topic }) => topic.subject === subject);
}
