import type { Stores } from './create-stores';
import type { Language } from '@/lib/i18n/languages';

export function getAppLanguage(stores: Stores): Language {
  return stores.settings.getState().language ?? stores.system.getState().deviceLanguage;
}

export function getSpeechLanguage(stores: Stores): Language {
  return stores.settings.getState().speechLanguage ?? getAppLanguage(stores);
}
