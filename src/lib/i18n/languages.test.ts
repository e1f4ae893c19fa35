import { findSupportedLanguage, isRightToLeft, LANGUAGES } from './languages';

describe('findSupportedLanguage', () => {
  it.each(LANGUAGES)('selects the device language %s', (language) => {
    expect(findSupportedLanguage([language])).toBe(language);
  });

  it('selects the first supported language in the order of preference', () => {
    expect(findSupportedLanguage(['ja', 'ru', 'tr'])).toBe('ru');
  });

  it('falls back to English when no device language is supported', () => {
    expect(findSupportedLanguage(['ja', 'it'])).toBe('en');
  });

  it('falls back to English when the device reports no language', () => {
    expect(findSupportedLanguage([])).toBe('en');
  });
});

describe('isRightToLeft', () => {
  it('is true only for Arabic', () => {
    expect(LANGUAGES.filter(isRightToLeft)).toEqual(['ar']);
  });
});
