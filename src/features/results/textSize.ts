import type { TextVariant } from '@/design-system';
import { detectLocale } from '@/services/speech/language';

// In characters: what fits one line of a card on the smallest phone, in each size.
const MAX_DISPLAY_LENGTH = 14;
const MAX_TITLE_LENGTH = 22;
// In characters: one or two words.
const MAX_TITLE_PROSE_LENGTH = 10;

/** Short calculations are large; sentences are set at a size for reading. */
export function chooseTextVariant(text: string): TextVariant {
  if (detectLocale(text)) {
    return text.length <= MAX_TITLE_PROSE_LENGTH ? 'title' : 'subheading';
  }
  if (text.length <= MAX_DISPLAY_LENGTH) {
    return 'display';
  }
  return text.length <= MAX_TITLE_LENGTH ? 'title' : 'heading';
}
