import { createPhraseIndex, findPhraseMatch, getPhraseIndex, isCompletePhrase } from './phrase-index';

const sofa = { id: 'N1', forwardPhrase: 'Open', backwardPhrase: 'open halfway' };
const chair = { id: 'N2', forwardPhrase: 'Sessel 2', backwardPhrase: 'Sessel zwei' };
const bed = { id: 'N3', forwardPhrase: 'halt', backwardPhrase: null };
const nodes = [sofa, chair, bed];
const englishIndex = createPhraseIndex(nodes, 'en');
const germanIndex = createPhraseIndex(nodes, 'de');

describe('findPhraseMatch', () => {
  it('returns the node and direction of the whole phrase', () => {
    expect(findPhraseMatch(englishIndex, 'Open halfway.')).toEqual({ result: 'match', node: sofa, direction: 'backward' });
  });

  it.each(['please open', 'open half', 'halfway open'])('finds no match for "%s"', (transcript) => {
    expect(findPhraseMatch(englishIndex, transcript)).toEqual({ result: 'noMatch' });
  });

  it('reports a transcript without words as nothing heard', () => {
    expect(findPhraseMatch(englishIndex, '…')).toEqual({ result: 'nothingHeard' });
  });

  it('matches neither of two phrases that a language change made equal', () => {
    expect(findPhraseMatch(germanIndex, 'Sessel 2')).toEqual({ result: 'ambiguous' });
  });

  it('does not match a phrase that a language change made a stop word', () => {
    expect(findPhraseMatch(germanIndex, 'halt')).toEqual({ result: 'stopWord' });
  });
});

describe('isCompletePhrase', () => {
  it('accepts a phrase that no other phrase extends', () => {
    expect(isCompletePhrase(englishIndex, 'open halfway')).toBe(true);
  });

  it.each([['an extended phrase', 'open'], ['a prefix', 'open half'], ['unknown text', 'close']])('rejects %s', (_, transcript) => {
    expect(isCompletePhrase(englishIndex, transcript)).toBe(false);
  });

  it('rejects a phrase that another one extends within its last word', () => {
    const index = createPhraseIndex([{ forwardPhrase: 'koltuğu aç', backwardPhrase: 'koltuğu açma' }], 'tr');

    expect(isCompletePhrase(index, 'koltuğu aç')).toBe(false);
  });
});

describe('getPhraseIndex', () => {
  it('reuses the index of the same nodes and language', () => {
    expect(getPhraseIndex(nodes, 'en')).toBe(getPhraseIndex(nodes, 'en'));
  });

  it('builds a new index after a language change', () => {
    getPhraseIndex(nodes, 'en');

    expect(getPhraseIndex(nodes, 'de')).toEqual(germanIndex);
  });
});
