import i18next from 'i18next';

import './i18n';
import { formatDuration, formatRelativeDate } from './dates';

// 00:30 on 8 January in Hong Kong.
jest.useFakeTimers({ now: new Date('2027-01-07T16:30:00Z') });

test.each([
  ['en', '2027-01-07T16:00:00Z', 'Today'],
  ['en', '2027-01-07T15:59:59Z', 'Yesterday'],
  ['en', '2027-02-01T00:00:00+08:00', '1\u00A0Feb'],
  ['en', '2026-12-31T15:59:59Z', '31\u00A0Dec 2026'],
  ['zh-Hant', '2026-12-31T16:00:00Z', '1月1日'],
  ['zh-Hant', '2026-12-25T04:00:00.123456Z', '2026年12月25日'],
])('formats in %s the Hong Kong date of %s as %s', (locale, timestamp, expected) => {
  expect(formatRelativeDate(i18next.getFixedT(locale), timestamp)).toBe(expected);
});

test.each([
  [-1, '0:00'],
  [65.9, '1:05'],
  [86_400, '24:00:00'],
])('formats a duration of %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
