import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LanguageSheet } from '@/components/language/language-sheet';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useSheet } from '@/components/ui/use-sheet';
import { useAppStore } from '@/hooks/use-app-store';
import { useControllers } from '@/hooks/use-controllers';
import { ListeningView } from './components/listening-view';
import { VoiceMessage } from './components/voice-message';

export function VoiceOverlay(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { voice, stores } = useControllers();
  const isOpen = useAppStore('voice', state => state.isOverlayOpen);
  const phase = useAppStore('voice', state => state.phase);
  const [languageSheet, openLanguageSheet] = useSheet();

  function openPhraseEditor(): void {
    voice.closeOverlay();
    const [firstNode] = stores.furniture.getState().nodes;
    if (firstNode)
      navigation.navigate('DeviceEdit', { nodeId: firstNode.id });
    else
      navigation.navigate('Tabs', { screen: 'Devices', params: { section: 'add' } });
  }

  return (
    <>
      <Sheet isOpen={isOpen && !languageSheet.isOpen} label={t('settings.groups.voice')} onClose={voice.closeOverlay}>
        {phase.name === 'listening'
          ? <ListeningView deadline={phase.deadline} />
          : <VoiceMessage phase={phase} onAddPhrase={openPhraseEditor} onChangeLanguage={openLanguageSheet} />}
        <Button variant="secondary" label={t('common.cancel')} onPress={voice.closeOverlay} />
      </Sheet>
      <LanguageSheet {...languageSheet} setting="speechLanguage" />
    </>
  );
}
