import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSheet } from '@/components/language/language-sheet';
import { ActionRow, ListGroup } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useSheet } from '@/components/ui/use-sheet';
import { useAppStore } from '@/hooks/use-app-store';
import { useControllers } from '@/hooks/use-controllers';
import { LANGUAGE_DETAILS } from '@/lib/i18n/languages';
import { useLanguage } from '@/lib/i18n/use-language';
import { THEMES } from '@/stores/records';

export function AppearanceGroup(): ReactNode {
  const { t } = useTranslation();
  const { savePreferences } = useControllers();
  const theme = useAppStore('settings', settings => settings.theme);
  const languageName = LANGUAGE_DETAILS[useLanguage()].nativeName;
  const [themeSheet, openThemeSheet] = useSheet();
  const [languageSheet, openLanguageSheet] = useSheet();

  return (
    <ListGroup title={t('settings.groups.appearance')}>
      <ActionRow icon="theme" title={t('settings.theme.title')} value={t(`settings.theme.${theme}`)} onPress={openThemeSheet} />
      <ActionRow icon="language" title={t('settings.language.title')} value={languageName} onPress={openLanguageSheet} />
      <OptionSheet
        {...themeSheet}
        title={t('settings.theme.title')}
        options={THEMES.map(value => ({ value, label: t(`settings.theme.${value}`) }))}
        value={theme}
        onChange={value => savePreferences({ theme: value })}
      />
      <LanguageSheet {...languageSheet} setting="language" />
    </ListGroup>
  );
}
