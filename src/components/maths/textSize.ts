import type { TextVariant } from '@/design-system';
import { detectLocale } from '@/services/speech/language';

// In characters: what fits one line of a card in each size.
const MAX_DISPLAY_LENGTH = 11;
const MAX_TITLE_LENGTH = 20;
// In characters: one or two words.
const MAX_TITLE_PROSE_LENGTH = 8;

/** Short calculations are large; sentences are set at a size for reading. */
export function chooseTextVariant(text: string, isCompact: boolean): TextVariant {
  if (detectLocale(text)) {
    return text.length <= MAX_TITLE_PROSE_LENGTH ? 'title' : 'subheading';
  }
  // A stacked denominator adds no width.
  const { length } = text.replace(/\/\d+/g, '');
  if (length <= MAX_DISPLAY_LENGTH && !isCompact) {
    return 'display';
  }
  return length <= MAX_TITLE_LENGTH ? 'title' : 'heading';
}
