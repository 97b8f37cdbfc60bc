import type { Schemas } from '@/services/api/types';

export type Thread = Schemas['TutorThreadResponse'];
export type Message = Schemas['TutorMessageResponse'];
export type MessageInput = Schemas['TutorMessageInput'];
export type TutorEvent = Schemas['TutorEvent'];
export type ReportReason = Schemas['ReplyReportReason'];
