import { validateNickname } from './text-rules';

it.each(['', '  ', '\u200F\uFFFC'])('requires a nickname with a visible character: %j', (nickname) => {
  expect(validateNickname(nickname)).toBe('nicknameRequired');
});

it('rejects a nickname of 41 characters', () => {
  expect(validateNickname('a'.repeat(41))).toBe('tooLong');
});

it('counts code points, not UTF-16 units', () => {
  expect(validateNickname('🪑'.repeat(40))).toBeUndefined();
});

it('does not count surrounding whitespace', () => {
  expect(validateNickname(` ${'a'.repeat(40)} `)).toBeUndefined();
});
