import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSheet } from '@/components/language/language-sheet';
import { ActionRow, ListGroup, SwitchRow } from '@/components/ui/list-row';
import { useSheet } from '@/components/ui/use-sheet';
import { useAppStore } from '@/hooks/use-app-store';
import { useControllers } from '@/hooks/use-controllers';
import { useSpeechLanguage } from '@/hooks/use-speech-language';
import { LANGUAGE_DETAILS } from '@/lib/i18n/languages';
import { getPrimaryStopWord } from '@/lib/voice/stop-words';

export function VoiceGroup(): ReactNode {
  const { t } = useTranslation();
  const { savePreferences } = useControllers();
  const speechLanguage = useSpeechLanguage();
  const isSpokenStopEnabled = useAppStore('settings', settings => settings.spokenStopEnabled);
  const [languageSheet, openLanguageSheet] = useSheet();

  return (
    <ListGroup title={t('settings.groups.voice')}>
      <ActionRow
        icon="speech"
        title={t('settings.speechLanguage.title')}
        value={LANGUAGE_DETAILS[speechLanguage].nativeName}
        onPress={openLanguageSheet}
      />
      <SwitchRow
        icon="hand"
        title={t('settings.spokenStop.title')}
        description={t('settings.spokenStop.body', { word: getPrimaryStopWord(speechLanguage) })}
        isOn={isSpokenStopEnabled}
        onChange={isOn => savePreferences({ spokenStopEnabled: isOn })}
      />
      <LanguageSheet {...languageSheet} setting="speechLanguage" />
    </ListGroup>
  );
}
