import type { Direction } from '../furniture/model';
import type { PhraseIndex } from './phrase-index';
import { isBlank, isTextTooLong } from '../furniture/text-rules';
import { normalizePhrase } from './normalize-phrase';
import { isStopWord } from './stop-words';

export type PhraseError
  = | { code: 'tooLong' | 'phraseWithoutWords' | 'phraseReserved' }
    | { code: 'phraseUsed'; nickname: string; direction: Direction };

type PhraseDraft = { nickname: string; forwardPhrase: string; backwardPhrase: string };

/** Validates the phrase of `draft` for `direction`. `index` holds the phrases of every other node. */
export function validatePhrase(draft: PhraseDraft, direction: Direction, index: PhraseIndex): PhraseError | undefined {
  const text = draft[`${direction}Phrase`];
  if (isBlank(text))
    return undefined;
  if (isTextTooLong(text))
    return { code: 'tooLong' };

  const key = normalizePhrase(text, index.language);
  if (key === '')
    return { code: 'phraseWithoutWords' };
  if (isStopWord(key, index.language))
    return { code: 'phraseReserved' };

  const duplicate = index.entries.find(entry => entry.key === key);
  if (duplicate)
    return { code: 'phraseUsed', nickname: duplicate.node.nickname, direction: duplicate.direction };
  // Two equal phrases of one node are one error, shown at the second field.
  if (direction === 'backward' && key === normalizePhrase(draft.forwardPhrase, index.language))
    return { code: 'phraseUsed', nickname: draft.nickname.trim(), direction: 'forward' };
  return undefined;
}
