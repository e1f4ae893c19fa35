import type { i18n as I18n } from 'i18next';
import type { Language } from './languages';
import { createInstance } from 'i18next';
import { FALLBACK_LANGUAGE } from './languages';
import { resources } from './resources';
// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources,
    initAsync: false,
    // React Native renders no HTML, so escaping would corrupt nicknames and phrases.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
