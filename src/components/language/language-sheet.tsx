import type { ReactNode } from 'react';
import type { SheetState } from '../ui/sheet';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '@/hooks/use-app-store';
import { useControllers } from '@/hooks/use-controllers';
import { LANGUAGE_DETAILS, LANGUAGES } from '@/lib/i18n/languages';
import { OptionSheet } from '../ui/option-sheet';

const LANGUAGE_OPTIONS = LANGUAGES.map(language => ({ value: language, label: LANGUAGE_DETAILS[language].nativeName, language }));

export function LanguageSheet({ setting, ...sheet }: SheetState & { setting: 'language' | 'speechLanguage' }): ReactNode {
  const { t } = useTranslation();
  const { savePreferences } = useControllers();
  const value = useAppStore('settings', settings => settings[setting]);

  return (
    <OptionSheet
      {...sheet}
      title={t(`settings.${setting}.title`)}
      options={[{ value: null, label: t(`settings.${setting}.automatic`) }, ...LANGUAGE_OPTIONS]}
      value={value}
      onChange={language => savePreferences({ [setting]: language })}
    />
  );
}
