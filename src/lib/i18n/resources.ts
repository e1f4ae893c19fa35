import en from '@/translations/en.json';

export const resources = {
  en: { translation: en },
};
