import '@/services/i18n/i18n';

import { convertToUtterance } from './convertToUtterance';

test.each([
  ['36 + 47 = _', 'en', '36 plus 47 equals blank'],
  ['29 ÷ 4 = 7…1', 'en', '29 divided by 4 equals 7 remainder 1'],
  ['●● = _', 'en', 'dot dot equals blank'],
  ['5 − −3', 'en', '5 minus negative 3'],
  ['x^2 + √9', 'en', 'x squared plus the square root of 9'],
  ['2 × (3 + 4)', 'en', '2 times open bracket 3 plus 4 close bracket'],
  ['2 1/3', 'zh-Hant', '2又3分之1'],
  ['29 ÷ 4 = 7…1', 'zh-Hant', '29 除以 4 等於 7 餘 1'],
])('speaks %s in %s', (source, locale, text) => {
  expect(convertToUtterance(source, locale)).toEqual({ text, locale });
});

test.each([
  ['Add 6 + 7.', 'zh-Hant', 'en'],
  ['先算 6 + 7。', 'en', 'zh-Hant'],
])('the words of %s decide its language', (source, appLocale, expected) => {
  expect(convertToUtterance(source, appLocale).locale).toBe(expected);
});
