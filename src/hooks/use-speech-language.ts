import type { Language } from '@/lib/i18n/languages';
import { useLanguage } from '@/lib/i18n/use-language';
import { useAppStore } from './use-app-store';

export function useSpeechLanguage(): Language {
  const appLanguage = useLanguage();
  return useAppStore('settings', settings => settings.speechLanguage) ?? appLanguage;
}
