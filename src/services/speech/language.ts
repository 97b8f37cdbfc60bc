import type { Locale } from '../api/types';

const CHINESE_CHARACTER = /[\u3001-\u9FFF\uFF01-\uFF1F]/;
// Shorter runs of letters are variables or units.
const ENGLISH_WORD = /[A-Za-z]{3}/;

export function containsChinese(text: string): boolean {
  return CHINESE_CHARACTER.test(text);
}

/** Returns undefined for text without words, such as "36 + 47". */
export function detectLocale(text: string): Locale | undefined {
  if (containsChinese(text)) {
    return 'zh-Hant';
  }
  return ENGLISH_WORD.test(text) ? 'en' : undefined;
}
