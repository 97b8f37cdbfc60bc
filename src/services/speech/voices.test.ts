import { getVoiceOptions } from './voices';

const MANDARIN = { identifier: 'cmn-cn-x-ccc-local', language: 'zh-CN' };
const CANTONESE = { identifier: 'yue-hk-x-jar-local', language: 'yue-HK' };
const ONLINE_CANTONESE = { identifier: 'yue-hk-x-jar-network', language: 'yue-HK' };
const AMERICAN = { identifier: 'en-us-x-sfg-local', language: 'en-US' };
const BRITISH = { identifier: 'en-gb-x-gba-local', language: 'en-GB' };

test.each([
  ['Cantonese, not Mandarin', 'zh-Hant', [MANDARIN, CANTONESE], CANTONESE],
  ['a voice that works offline', 'zh-Hant', [ONLINE_CANTONESE, CANTONESE], CANTONESE],
  ['British before American English', 'en', [AMERICAN, BRITISH], BRITISH],
])('selects %s', (_description, locale, voices, expectedVoice) => {
  expect(getVoiceOptions(voices, locale).voice).toBe(expectedVoice.identifier);
});

test('leaves the voice to the system when none matches', () => {
  expect(getVoiceOptions([MANDARIN], 'zh-Hant')).toEqual({ language: 'zh-HK' });
});
