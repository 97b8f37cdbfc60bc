import type { Schemas } from '@/services/api/types';

export type Lesson = Schemas['LessonResponse'];
export type Caption = Schemas['CaptionResponse'];
