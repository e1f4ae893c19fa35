import type { Language } from '../i18n/languages';
import { normalizePhrase } from './normalize-phrase';

/** The first word of a language is the one that the running card suggests. */
const STOP_WORDS: Record<Language, [string, ...string[]]> = {
  tr: ['dur', 'durdur', 'stop'],
  en: ['stop'],
  de: ['stopp', 'halt', 'stop'],
  fr: ['arrête', 'arrêtez', 'stop'],
  ru: ['стоп', 'стой', 'stop'],
  ar: ['توقف', 'قف', 'stop'],
  bg: ['стоп', 'спри', 'stop'],
  es: ['para', 'alto', 'stop'],
  sq: ['ndal', 'ndalo', 'stop'],
};

export function getPrimaryStopWord(language: Language): string {
  return STOP_WORDS[language][0];
}

/** `key` is a result of `normalizePhrase`. */
export function isStopWord(key: string, language: Language): boolean {
  return STOP_WORDS[language].some(word => normalizePhrase(word, language) === key);
}

export function containsStopWord(transcript: string, language: Language): boolean {
  return normalizePhrase(transcript, language).split(' ').some(word => isStopWord(word, language));
}
