import { subjectValues } from '../api/schema';
import type { Schemas } from '../api/types';

export type Subject = Schemas['Subject'];

export const SUBJECTS: readonly Subject[] = subjectValues;

export function filterBySubject<Item extends { topic: { subject: Subject } }>(
  items: Item[],
  subject: Subject,
): Item[] {
  return items.filter(({ topic }) => topic.subject === subject);
}
