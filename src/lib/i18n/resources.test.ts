import type { Language } from './languages';
import { containsStopWord } from '../voice/stop-words';
import { LANGUAGES } from './languages';
import { resources } from './resources';

type Entry = { key: string; text: string };

const PLACEHOLDER = /\{\{.*?\}\}/g;
const COUNT_PLACEHOLDER = '{{count}}';
const TEXT_PLACEHOLDER = /\{\{(?:nickname|name|text|id|version|language|word)\}\}/;
const BIDI_ISOLATE = /\u2068.*?\u2069/g;
/** The first letter is Arabic, or a right-to-left mark precedes it. */
const RIGHT_TO_LEFT_START = /^\P{L}*[\p{Script=Arabic}\u200F]/u;
/** Covers the plural rules that depend on the last two digits of a count. */
const SAMPLE_COUNTS = Array.from({ length: 200 }, (_, count) => count);

function flattenTree(tree: object, prefix = ''): Entry[] {
  return Object.entries(tree).flatMap(([name, value]) => (
    typeof value === 'string' ? [{ key: `${prefix}${name}`, text: value }] : flattenTree(value, `${prefix}${name}.`)
  ));
}

function listEntries(language: Language): Entry[] {
  return flattenTree(resources[language].translation);
}

/** Splits `gateway.pieceCount_few` into `gateway.pieceCount` and `few`. */
function parseKey(key: string) {
  const [baseKey, pluralCategory] = key.split('_');
  return { baseKey, pluralCategory };
}

function listBaseKeys(language: Language) {
  return [...new Set(listEntries(language).map(({ key }) => parseKey(key).baseKey))].sort();
}

function listPluralKeys(language: Language): string[] {
  return listEntries(language).map(({ key }) => key).filter(key => parseKey(key).pluralCategory).sort();
}

function listPlaceholders(text: string): string[] {
  return [...new Set(text.match(PLACEHOLDER))].sort();
}

/** `true` if exactly one count selects `pluralCategory`, as for Arabic `two` but not for Russian `one` (1, 21, 31). */
function impliesCount(language: Language, pluralCategory: string): boolean {
  const pluralRules = new Intl.PluralRules(language);
  return SAMPLE_COUNTS.filter(count => pluralRules.select(count) === pluralCategory).length === 1;
}

const englishTexts = new Map(listEntries('en').map(({ key, text }) => [key, text]));

describe.each(LANGUAGES)('the %s translation', (language) => {
  const entries = listEntries(language);

  it('has exactly the English keys', () => {
    expect(listBaseKeys(language)).toEqual(listBaseKeys('en'));
  });

  it('has exactly the plural forms of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const baseKeys = new Set(listPluralKeys('en').map(key => parseKey(key).baseKey));
    const expectedKeys = [...baseKeys].flatMap(baseKey => pluralCategories.map(category => `${baseKey}_${category}`));

    expect(listPluralKeys(language)).toEqual(expectedKeys.sort());
  });

  it('has the English placeholders, except a count that the plural form implies', () => {
    for (const { key, text } of entries) {
      const { baseKey, pluralCategory } = parseKey(key);
      const englishText = englishTexts.get(pluralCategory ? `${baseKey}_other` : key) ?? '';
      const impliedPlaceholder = pluralCategory && impliesCount(language, pluralCategory) ? COUNT_PLACEHOLDER : '';

      expect({ [key]: listPlaceholders(text + impliedPlaceholder) }).toEqual({ [key]: listPlaceholders(englishText) });
    }
  });

  it('has no empty text', () => {
    expect(entries.filter(({ text }) => text.trim() === '')).toEqual([]);
  });

  it('has no stop word in its example phrases', () => {
    const examples = entries.filter(({ key }) => key.startsWith('form.phrasePlaceholder.'));

    expect(examples).not.toEqual([]);
    expect(examples.filter(({ text }) => containsStopWord(text, language))).toEqual([]);
  });
});

describe('the text direction of the ar translation', () => {
  const entries = listEntries('ar');

  it('is right-to-left at the start of every text', () => {
    expect(entries.filter(({ text }) => !RIGHT_TO_LEFT_START.test(text.replace(PLACEHOLDER, '')))).toEqual([]);
  });

  it('is isolated from placeholders that can hold left-to-right text', () => {
    expect(entries.filter(({ text }) => TEXT_PLACEHOLDER.test(text.replace(BIDI_ISOLATE, '')))).toEqual([]);
  });
});
