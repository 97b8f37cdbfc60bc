import type { Schemas } from '@/services/api/types';

export type Report = Schemas['ReportResponse'];
export type Growth = Schemas['Growth'];
export type WeekScores = Schemas['WeekScores'];
export type TopicMastery = Schemas['TopicMasteryResponse'];
