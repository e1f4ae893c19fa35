import type { Language } from './languages';
import { useTranslation } from 'react-i18next';
import { findSupportedLanguage, isRightToLeft } from './languages';

export function useLanguage(): Language {
  return findSupportedLanguage([useTranslation().i18n.language]);
}

export function useIsRightToLeft(): boolean {
  return isRightToLeft(useLanguage());
}
