import { create } from 'zustand';

/** The unsent text of each question's composer, by question id. It outlives the screen. */
export const useDraftStore = create<Record<string, string | undefined>>(() => ({}));

export function getDraft(questionId: string): string {
  return useDraftStore.getState()[questionId] ?? '';
}

export function setDraft(questionId: string, text: string): void {
  useDraftStore.setState({ [questionId]: text });
}

/** The text of a reply while it streams, by reply id. Outside the thread, a token re-renders one message. */
export const useStreamedTextStore = create<Record<string, string | undefined>>(() => ({}));
