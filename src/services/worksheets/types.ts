import type { Schemas } from '../api/types';

export type PracticeTopic = Schemas['PracticeTopicResponse'];
export type Worksheet = Schemas['WorksheetResponse'];
export type WorksheetChoice = Omit<Schemas['WorksheetInput'], 'id'>;
export type WorksheetQuestion = Schemas['WorksheetQuestionResponse'];
export type WorksheetSummary = Schemas['WorksheetSummary'];
