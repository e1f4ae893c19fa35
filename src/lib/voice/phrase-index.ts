import type { Direction, FurnitureNode } from '../furniture/model';
import type { Language } from '../i18n/languages';
import { DIRECTIONS } from '../furniture/model';
import { normalizePhrase } from './normalize-phrase';
import { isStopWord } from './stop-words';

type SavedPhrase = { text: string; node: FurnitureNode; direction: Direction };

export type PhraseIndex = { language: Language; entries: (SavedPhrase & { key: string })[] };

type PhraseMatch
  = | { result: 'match'; node: FurnitureNode; direction: Direction }
    | { result: 'nothingHeard' | 'noMatch' | 'stopWord' | 'ambiguous' };

export function listPhrases(nodes: FurnitureNode[]): SavedPhrase[] {
  return nodes.flatMap(node => DIRECTIONS.flatMap((direction) => {
    const text = node[`${direction}Phrase`];
    return text === null ? [] : [{ text, node, direction }];
  }));
}

export function createPhraseIndex(nodes: FurnitureNode[], language: Language): PhraseIndex {
  return { language, entries: listPhrases(nodes).map(phrase => ({ ...phrase, key: normalizePhrase(phrase.text, language) })) };
}

const indexCache = new WeakMap<FurnitureNode[], PhraseIndex>();

/** Returns the index of `nodes`, which is built once per array and language. */
export function getPhraseIndex(nodes: FurnitureNode[], language: Language): PhraseIndex {
  const cachedIndex = indexCache.get(nodes);
  const index = cachedIndex?.language === language ? cachedIndex : createPhraseIndex(nodes, language);
  indexCache.set(nodes, index);
  return index;
}

export function findPhraseMatch({ language, entries }: PhraseIndex, transcript: string): PhraseMatch {
  const key = normalizePhrase(transcript, language);
  if (key === '')
    return { result: 'nothingHeard' };
  // A change of the speech language can turn a saved phrase into a stop word, or make two phrases equal.
  if (isStopWord(key, language))
    return { result: 'stopWord' };
  const [match, secondMatch] = entries.filter(entry => entry.key === key);
  if (!match)
    return { result: 'noMatch' };
  return secondMatch ? { result: 'ambiguous' } : { result: 'match', node: match.node, direction: match.direction };
}

/** `true` if `transcript` equals a saved phrase that no other saved phrase extends. */
export function isCompletePhrase({ language, entries }: PhraseIndex, transcript: string): boolean {
  const key = normalizePhrase(transcript, language);
  const candidates = entries.filter(entry => entry.key.startsWith(key));
  return candidates.length > 0 && candidates.every(entry => entry.key === key);
}
