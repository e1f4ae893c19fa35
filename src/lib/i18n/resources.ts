import type { Language } from './languages';
import ar from '@/translations/ar.json';
import bg from '@/translations/bg.json';
import de from '@/translations/de.json';
import en from '@/translations/en.json';
import es from '@/translations/es.json';
import fr from '@/translations/fr.json';
import ru from '@/translations/ru.json';
import sq from '@/translations/sq.json';
import tr from '@/translations/tr.json';

type TranslationTree = { [key: string]: string | TranslationTree };

/** English is the source language. The other translations are model-written. */
export const resources: Record<Language, { translation: TranslationTree }> = {
  tr: { translation: tr },
  en: { translation: en },
  de: { translation: de },
  fr: { translation: fr },
  ru: { translation: ru },
  ar: { translation: ar },
  bg: { translation: bg },
  es: { translation: es },
  sq: { translation: sq },
};
