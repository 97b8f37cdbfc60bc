import type { Question } from '@/services/scans/types';
import { containsChinese } from '@/services/speech/language';

// About two lines of a list row; a Chinese character is twice as wide as a Latin one.
const MAX_LATIN_LENGTH = 48;
const MAX_CHINESE_LENGTH = 24;
const SINGLE_LINE = /^.+$/;

function truncateText(text: string): string {
  const characters = [...text];
  const maxLength = containsChinese(text) ? MAX_CHINESE_LENGTH : MAX_LATIN_LENGTH;
  if (characters.length <= maxLength) {
    return text;
  }
  // Part of a word or number would read as another one.
  const prefix = characters.slice(0, maxLength).join('');
  return `${prefix.replace(/ ?[\w./^]*$/, '')}…`;
}

/** Shortens a question for a list row. A short one with a single blank is shown as the child completed it. */
export function summarizeQuestion({
  questionText,
  studentAnswer,
  verdict,
}: Pick<Question, 'questionText' | 'studentAnswer' | 'verdict'>): string {
  const text = questionText.replace(/\s+/g, ' ');
  const parts = text.split(/_+/);
  const completedText = parts.join(studentAnswer);
  const canFillBlank =
    verdict !== 'unsure' &&
    SINGLE_LINE.test(studentAnswer) &&
    parts.length === 2 &&
    truncateText(completedText) === completedText;
  return canFillBlank ? completedText : truncateText(text);
}
