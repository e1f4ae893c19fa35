import type { PropsWithChildren, ReactNode } from 'react';
import type { IconName } from '@/components/ui/icons';
import type { OverlayPhase } from '@/stores/voice-state';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconHalo } from '@/components/ui/icon-halo';
import { Message } from '@/components/ui/message';
import { Text } from '@/components/ui/text';
import { useAppStore } from '@/hooks/use-app-store';
import { useControllers } from '@/hooks/use-controllers';
import { useSpeechLanguage } from '@/hooks/use-speech-language';
import { LANGUAGE_DETAILS } from '@/lib/i18n/languages';

type FailureProps = PropsWithChildren<{ icon: IconName; title: string; body: string }>;

/** Listening has ended without motion: shows why, what was heard, and Try again. */
function ListeningFailure({ icon, title, body, children }: FailureProps): ReactNode {
  const { t } = useTranslation();
  const { voice } = useControllers();
  const transcript = useAppStore('voice', state => state.transcript);

  return (
    <Message picture={<IconHalo icon={icon} tone="warning" />} title={title} body={body}>
      {transcript !== '' && (
        <View className="-mt-1 mb-2 max-w-full self-center rounded-card bg-warning-tint px-4 py-2.5">
          <Text variant="cardTitle" numberOfLines={3}>{t('common.quoted', { text: transcript })}</Text>
        </View>
      )}
      <Button icon="microphone" label={t('common.tryAgain')} onPress={voice.retryListening} />
      {children}
    </Message>
  );
}

type Props = { phase: Exclude<OverlayPhase, { name: 'listening' }>; onAddPhrase: () => void; onChangeLanguage: () => void };

/** Every state of the overlay in which the microphone is closed. */
export function VoiceMessage({ phase, onAddPhrase, onChangeLanguage }: Props): ReactNode {
  const { t } = useTranslation();
  const { voice, services } = useControllers();
  const language = LANGUAGE_DETAILS[useSpeechLanguage()].nativeName;
  const hasNodes = useAppStore('furniture', furniture => furniture.nodes.length > 0);

  if (phase.name === 'notRecognized') {
    return (
      <ListeningFailure icon="speech" title={t('voice.notRecognized')} body={t(`voice.causes.${phase.cause}`, { language })}>
        {phase.cause === 'languageUnavailable' && (
          <Button variant="secondary" label={t('voice.changeLanguage')} onPress={onChangeLanguage} />
        )}
      </ListeningFailure>
    );
  }
  if (phase.name === 'nodeOffline') {
    const title = t('devices.pieceOffline.title', { nickname: phase.nickname });
    return <ListeningFailure icon="unplug" title={title} body={t('devices.pieceOffline.body')} />;
  }

  const text = { title: t(`voice.${phase.name}.title`), body: t(`voice.${phase.name}.body`) };
  switch (phase.name) {
    case 'gatewayOffline':
      return <ListeningFailure icon="gateway" {...text} />;
    case 'explanation':
      return (
        <Message picture={<IconHalo icon="microphone" />} {...text}>
          <Button label={t('voice.explanation.action')} onPress={voice.requestMicrophone} />
        </Message>
      );
    case 'microphoneDenied':
      return (
        <Message picture={<IconHalo icon="microphoneOff" tone="warning" />} {...text}>
          <Button label={t('common.openSettings')} onPress={services.permissions.openAppSettings} />
        </Message>
      );
    case 'noPhrases':
      return (
        <Message picture={<IconHalo icon="phrase" />} {...text}>
          <Button label={t(hasNodes ? 'devices.phraseInvitation.title' : 'devices.empty.action')} onPress={onAddPhrase} />
        </Message>
      );
  }
}
