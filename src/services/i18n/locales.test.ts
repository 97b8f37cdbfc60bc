import { en } from './locales/en';
import { zhHant } from './locales/zh-Hant';

function flattenStrings(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[`${prefix}${key}`, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

/** Maps each key to its sorted placeholders. Chinese has no singular, so `_one` keys are left out. */
function getPlaceholdersByKey(tree) {
  return Object.fromEntries(
    flattenStrings(tree)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, [...new Set(text.match(/(?<={{)\w+/g))].sort()]),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey(zhHant)).toEqual(getPlaceholdersByKey(en));
});

test('no string is empty', () => {
  expect([...flattenStrings(en), ...flattenStrings(zhHant)].filter(([, text]) => text === '')).toEqual([]);
});

test('Chinese strings use Hong Kong wording', () => {
  const nonLocalWords = /學習單|訂正|視頻|登錄|郵箱|簡訊|短信|隱私|個資|上傳|保存|設置|網路|方案|幼兒園|照片/;

  expect(flattenStrings(zhHant).filter(([, text]) => nonLocalWords.test(text))).toEqual([]);
});

test.each([
  ['手機', /(?<!手提)電話|裝置/],
  ['紀錄', /記錄/],
  ['放棄', /捨棄/],
])('Chinese strings use %s and none of its synonyms', (_term, synonyms) => {
  expect(flattenStrings(zhHant).filter(([, text]) => synonyms.test(text))).toEqual([]);
});
