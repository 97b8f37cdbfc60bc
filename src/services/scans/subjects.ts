import type { Schemas } from '../api/types';

export type Subject = Schemas['Subject'];

export const SUBJECTS: readonly Subject[] = ['maths', 'english', 'chinese'];
