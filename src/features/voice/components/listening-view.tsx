import type { ReactNode } from 'react';
import type { Deadline } from '@/lib/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useIsCompact } from '@/components/ui/use-is-compact';
import { useAppStore } from '@/hooks/use-app-store';
import { useSpeechLanguage } from '@/hooks/use-speech-language';
import { LANGUAGE_DETAILS } from '@/lib/i18n/languages';
import { listPhrases } from '@/lib/voice/phrase-index';
import { MicrophoneHalo } from './microphone-halo';

/** Two phrases of up to this many characters fit one row. */
const MAX_HALF_ROW_LENGTH = 18;

function PhraseSuggestions(): ReactNode {
  const { t } = useTranslation();
  const phrases = listPhrases(useAppStore('furniture', furniture => furniture.nodes));
  // More rows would push Cancel off the screen, and could not be read in time.
  const maxRowCount = useIsCompact() ? 2 : 4;
  const maxPhraseCount = maxRowCount * (phrases.some(({ text }) => text.length > MAX_HALF_ROW_LENGTH) ? 1 : 2);
  const hiddenCount = phrases.length - maxPhraseCount;

  return (
    // A screen reader that read a phrase into the open microphone would start a run.
    <View aria-hidden className="gap-2">
      <Text variant="caption" weight="semibold" color="muted" className="text-center">{t('voice.youCanSay')}</Text>
      <View className="flex-row flex-wrap items-center justify-center gap-2">
        {phrases.slice(0, maxPhraseCount).map(({ text, node, direction }) => (
          <View key={`${direction}:${node.id}`} className="max-w-full rounded-card bg-fill px-3.5 py-1.5">
            <Text weight="medium" className="text-center">{t('common.quoted', { text })}</Text>
          </View>
        ))}
        {hiddenCount > 0 && <Text weight="medium" color="muted">{`+${hiddenCount}`}</Text>}
      </View>
    </View>
  );
}

export function ListeningView({ deadline }: { deadline: Deadline }): ReactNode {
  const { t } = useTranslation();
  const language = LANGUAGE_DETAILS[useSpeechLanguage()].nativeName;
  const isCompact = useIsCompact();
  const transcript = useAppStore('voice', voice => voice.transcript);
  const isDictation = useAppStore('voice', voice => voice.purpose === 'dictation');

  return (
    <View className="gap-3 pb-2">
      <MicrophoneHalo deadline={deadline} />
      <View className="gap-1">
        <Text color="muted" className="text-center">{t('voice.listening', { language })}</Text>
        <Text variant={isCompact ? 'subheading' : 'title'} className="text-center">
          {transcript ? t('common.quoted', { text: transcript }) : t('voice.prompt')}
        </Text>
      </View>
      {isDictation ? <Text color="muted" className="text-center">{t('voice.dictationHint')}</Text> : <PhraseSuggestions />}
    </View>
  );
}
