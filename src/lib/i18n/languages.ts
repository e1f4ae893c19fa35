export const LANGUAGES = ['tr', 'en', 'de', 'fr', 'ru', 'ar', 'bg', 'es', 'sq'] as const;
export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE: Language = 'en';

export const LANGUAGE_DETAILS: Record<Language, { nativeName: string; speechLocale: string }> = {
  tr: { nativeName: 'Türkçe', speechLocale: 'tr-TR' },
  en: { nativeName: 'English', speechLocale: 'en-US' },
  de: { nativeName: 'Deutsch', speechLocale: 'de-DE' },
  fr: { nativeName: 'Français', speechLocale: 'fr-FR' },
  ru: { nativeName: 'Русский', speechLocale: 'ru-RU' },
  ar: { nativeName: 'العربية', speechLocale: 'ar-SA' },
  bg: { nativeName: 'Български', speechLocale: 'bg-BG' },
  es: { nativeName: 'Español', speechLocale: 'es-ES' },
  sq: { nativeName: 'Shqip', speechLocale: 'sq-AL' },
};

function isLanguage(code: string): code is Language {
  return Object.hasOwn(LANGUAGE_DETAILS, code);
}

export function findSupportedLanguage(languageCodes: string[]): Language {
  return languageCodes.find(isLanguage) ?? FALLBACK_LANGUAGE;
}

export function isRightToLeft(language: Language): boolean {
  return language === 'ar';
}
