import phraseCases from '../../../test/fixtures/phrase-cases.json';
import { normalizePhrase } from './normalize-phrase';

function isMatch(language, phrase, transcript) {
  const key = normalizePhrase(transcript, language);
  return key !== '' && key === normalizePhrase(phrase, language);
}

it.each(phraseCases)('$language $category: "$phrase" matches "$transcript": $expected', ({ language, phrase, transcript, expected }) => {
  expect(isMatch(language, phrase, transcript)).toBe(expected);
});

it.each([
  ['tr', 'IŞIK İNDİR', 'ışık indir'],
  ['tr', 'koltuk 6', 'KOLTUK ALTI'],
  ['tr', 'Ayşe´nin yatağı', 'Ayşenin yatağı'],
  ['en', 'ｓｏｆａ　２', 'sofa two'],
  ['en', 'lie ﬂat', 'lie flat'],
  ['en', 'mumʼs bed', 'mum`s bed'],
  ['en', 'feet up 🛋️', 'feet\tup'],
  ['en', 'seat 10', 'seat ten'],
  ['de', 'FUẞTEIL AB', 'Fuss\u00ADteil ab'],
  ['de', 'Sessel 5', 'Sessel fu\u0308nf'],
  ['fr', '« ŒIL fermé »', 'oeil ferme'],
  ['fr', 'position une', 'position 1'],
  ['ru', 'ЗАКРОЙ кре\u0301сло', 'закрои\u0306 кресло'],
  ['ru', 'кровать одна — вверх', 'кровать 1 вверх'],
  ['ar', 'كرسي ۴', 'كرسي اربعه'],
  ['ar', 'مقعد ١٠', 'مقعد عشرة'],
  ['ar', 'ٱفتح الآن', '\u202Bافتح، الان\u202C'],
  ['bg', '„легло едно“', 'легло един'],
  ['es', 'cama del niño', 'cama del nino'],
  ['sq', 'divani nje', 'divani 1'],
])('%s: "%s" matches "%s"', (language, phrase, transcript) => {
  expect(isMatch(language, phrase, transcript)).toBe(true);
});

it.each([
  ['tr', 'koltuk 1i', 'koltuk biri'],
  ['en', 'seat 2', 'seat zwei'],
  ['en', 'seat 12', 'seat one two'],
  ['en', 'seat 1.5', 'seat 15'],
  ['en', 'foot rest', 'footrest'],
  ['en', '🛋️', '🛏️'],
  ['de', 'Sofa öffnen', 'Sofa oeffnen'],
  ['ru', 'сор', 'cop'],
  ['bg', 'свий', 'свии'],
  ['ar', 'مقعد ١٠', 'مقعد ١'],
])('%s: "%s" does not match "%s"', (language, phrase, transcript) => {
  expect(isMatch(language, phrase, transcript)).toBe(false);
});

it('keeps a word that names an Object property', () => {
  expect(normalizePhrase('constructor', 'en')).toBe('constructor');
});

it('leaves a key unchanged', () => {
  const keys = phraseCases.map(({ language, phrase }) => normalizePhrase(phrase, language));

  expect(keys.map((key, index) => normalizePhrase(key, phraseCases[index].language))).toEqual(keys);
});
