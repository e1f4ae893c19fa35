import type { Language } from './languages';
import { createI18n } from './create-i18n';

const PLURAL_CASES: { language: Language; count: number; expectedText: string }[] = [
  { language: 'ru', count: 0, expectedText: 'Введено 0 цифр' },
  { language: 'ru', count: 1, expectedText: 'Введена 1 цифра' },
  { language: 'ru', count: 2, expectedText: 'Введены 2 цифры' },
  { language: 'ru', count: 5, expectedText: 'Введено 5 цифр' },
  { language: 'ru', count: 11, expectedText: 'Введено 11 цифр' },
  { language: 'ru', count: 21, expectedText: 'Введена 21 цифра' },
  { language: 'ar', count: 0, expectedText: 'لم يتم إدخال أي رقم' },
  { language: 'ar', count: 1, expectedText: 'تم إدخال رقم واحد' },
  { language: 'ar', count: 2, expectedText: 'تم إدخال رقمين' },
  { language: 'ar', count: 3, expectedText: 'تم إدخال 3 أرقام' },
  { language: 'ar', count: 11, expectedText: 'تم إدخال 11 رقمًا' },
  { language: 'ar', count: 100, expectedText: 'تم إدخال 100 رقم' },
];

describe('with a native Intl.PluralRules', () => {
  it.each(PLURAL_CASES)('selects the $language plural form for $count', ({ language, count, expectedText }) => {
    expect(createI18n(language).t('lock.digitCount', { count })).toBe(expectedText);
  });
});

describe('without a native Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  let reloadedModule: typeof import('./create-i18n');

  beforeAll(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    jest.resetModules();
    reloadedModule = jest.requireActual('./create-i18n');
  });

  afterAll(() => {
    Object.assign(Intl, { PluralRules });
  });

  it.each(PLURAL_CASES)('selects the $language plural form for $count', ({ language, count, expectedText }) => {
    expect(reloadedModule.createI18n(language).t('lock.digitCount', { count })).toBe(expectedText);
  });
});

it.each(['{{count}}', '{{text}}', '$t(common.save)', '$&', '<b>'])('interpolates the user text %s literally', (text) => {
  // `count` has a value, so a second interpolation pass would replace `{{count}}`.
  expect(createI18n('en').t('common.quoted', { text, count: 2 })).toBe(`“${text}”`);
});
