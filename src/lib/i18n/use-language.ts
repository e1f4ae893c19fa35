import type { Language } from './languages';
import { useTranslation } from 'react-i18next';
import { findSupportedLanguage } from './languages';

export function useLanguage(): Language {
  return findSupportedLanguage([useTranslation().i18n.language]);
}
