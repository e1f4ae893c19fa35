import type { Language } from '../i18n/languages';
import numberWords from './number-words.json';

const APOSTROPHES = /['`´‘’ʼ]/g;
const DECOMPOSED_SHORT_I = 'и\u0306';
/** Combining marks, format characters, tatweel and the object replacement character. */
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}\u0640\uFFFC]/gu;
/** Arabic-Indic and Persian digits. Both blocks start at a multiple of 16. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const SEPARATORS = /[^\p{L}\p{Nd}]+/gu;

/** Spelling variants that Unicode decomposition keeps apart. */
const LETTER_REPLACEMENTS: Record<string, string> = { ı: 'i', ß: 'ss', œ: 'oe', ة: 'ه', ى: 'ي', ٱ: 'ا' };
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

function foldText(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    // Cyrillic й is a letter of its own, not an accented и.
    .replaceAll(DECOMPOSED_SHORT_I, 'й')
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(EASTERN_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(SEPARATORS, ' ')
    .trim();
}

const digitMapCache = new Map<Language, Map<string, string>>();

/** Maps each folded number word of `language`, from 0 to 10, to its digits. */
function getDigitMap(language: Language): Map<string, string> {
  const digitMap = digitMapCache.get(language) ?? new Map(
    numberWords[language].flatMap((forms, value) => forms.split('|').map(form => [foldText(form), String(value)])),
  );
  digitMapCache.set(language, digitMap);
  return digitMap;
}

/** Returns the key by which phrases are matched and kept unique. It is empty if `text` has no letter or digit. */
export function normalizePhrase(text: string, language: Language): string {
  const digitMap = getDigitMap(language);
  return foldText(text).split(' ').map(word => digitMap.get(word) ?? word).join(' ');
}
