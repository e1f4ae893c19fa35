import ar from '@/translations/ar.json';
import de from '@/translations/de.json';
import en from '@/translations/en.json';
import ru from '@/translations/ru.json';

export const resources = {
  en: { translation: en },
  de: { translation: de },
  ru: { translation: ru },
  ar: { translation: ar },
};
