import { selectLanguage } from '.';
import { en } from './en';
import { ja } from './ja';

/** Japanese has no singular, so `_one` keys are left out. */
function listKeys(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, message]) => {
    if (typeof message === 'object' && !Array.isArray(message)) {
      return listKeys(message, `${prefix}${key}.`);
    }
    return key.endsWith('_one') ? [] : [prefix + key];
  });
}

it('has the same keys in English and Japanese', () => {
  expect(listKeys(ja).sort()).toEqual(listKeys(en).sort());
});

it("selects the first supported language in the system's order", () => {
  expect(selectLanguage(['fr', 'ja', 'en'])).toBe('ja');
});

it('selects English when no system language is supported', () => {
  expect(selectLanguage(['fr'])).toBe('en');
});
