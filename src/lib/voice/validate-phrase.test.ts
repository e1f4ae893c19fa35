import { createPhraseIndex } from './phrase-index';
import { validatePhrase } from './validate-phrase';

const otherNodes = [{ nickname: 'Corner Sofa', forwardPhrase: null, backwardPhrase: 'close' }];

function validateBackwardPhrase(backwardPhrase, language = 'en') {
  const draft = { nickname: 'Guest Bed', forwardPhrase: 'bed up', backwardPhrase };
  return validatePhrase(draft, 'backward', createPhraseIndex(otherNodes, language));
}

it.each([['a blank field', ' '], ['an unused phrase', 'bed down'], ['a phrase around a stop word', 'bus stop']])('accepts %s', (_, text) => {
  expect(validateBackwardPhrase(text)).toBeUndefined();
});

it('rejects a phrase of 41 characters', () => {
  expect(validateBackwardPhrase('a'.repeat(41))).toEqual({ code: 'tooLong' });
});

it('rejects a phrase without a letter or digit', () => {
  expect(validateBackwardPhrase('?!')).toEqual({ code: 'phraseWithoutWords' });
});

it('names the node and direction that already use the phrase', () => {
  expect(validateBackwardPhrase('Close!')).toEqual({ code: 'phraseUsed', nickname: 'Corner Sofa', direction: 'backward' });
});

it('rejects the other phrase of the same node', () => {
  expect(validateBackwardPhrase('Bed up')).toEqual({ code: 'phraseUsed', nickname: 'Guest Bed', direction: 'forward' });
});

it.each([
  ['en', []],
  ['tr', ['dur', 'durdur']],
  ['de', ['stopp', 'halt']],
  ['fr', ['arrête', 'arrêtez']],
  ['ru', ['стоп', 'стой']],
  ['ar', ['توقف', 'قف']],
  ['bg', ['стоп', 'спри']],
  ['es', ['para', 'alto']],
  ['sq', ['ndal', 'ndalo']],
])('reserves "stop" and the stop words of %s', (language, stopWords) => {
  for (const word of ['Stop!', ...stopWords])
    expect(validateBackwardPhrase(word, language)).toEqual({ code: 'phraseReserved' });
});
