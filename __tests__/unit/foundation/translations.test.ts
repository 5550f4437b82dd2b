import { resources } from '../../../src/i18n/i18n';
import { LANGUAGES } from '../../../src/i18n/languages';

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(message) {
  return [...new Set(message.match(/\{\{.+?\}\}/g))].sort();
}

const englishMessages = new Map<string, string>(flattenMessages(resources.en));

describe.each(LANGUAGES)('the %s translation', (language) => {
  const messages = flattenMessages(resources[language]);

  test('has the English keys, in each plural form of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    );
    expect(messages.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('uses the English placeholders', () => {
    const mismatches = messages.filter(([key, message]) => {
      const englishMessage = englishMessages.get(key.replace(/_many$/, '_other')) ?? '';
      return String(listPlaceholders(message)) !== String(listPlaceholders(englishMessage));
    });
    expect(mismatches).toEqual([]);
  });

  test('has no blank message', () => {
    expect(messages.filter(([, message]) => message.trim() === '')).toEqual([]);
  });

  test('avoids U+202F, for which the font has no glyph', () => {
    expect(messages.filter(([, message]) => message.includes('\u202F'))).toEqual([]);
  });
});

test('French never lets a line break before its punctuation', () => {
  const messages = flattenMessages(resources.fr);
  expect(messages.filter(([, message]) => / [?!:;%»]/.test(message))).toEqual([]);
});
