import type { Schemas } from '../api/types';

export type Scan = Schemas['ScanResponse'];
export type ScanPage = Schemas['PageResponse'];
export type Question = Schemas['QuestionResponse'];
export type Verdict = Schemas['Verdict'];
