import type { ReactNode } from 'react';
import type { Run } from '@/stores/motion-state';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountdownBar } from '@/components/ui/countdown-bar';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAppStore } from '@/hooks/use-app-store';
import { useSpeechLanguage } from '@/hooks/use-speech-language';
import { getPrimaryStopWord } from '@/lib/voice/stop-words';

export function RunProgress({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const word = getPrimaryStopWord(useSpeechLanguage());
  const isSpokenStopEnabled = useAppStore('settings', settings => settings.spokenStopEnabled);
  const isListening = useAppStore('voice', voice => voice.isSpokenStopActive);

  return (
    <>
      <CountdownBar deadline={run.deadline} durationMs={run.durationMs} />
      {isSpokenStopEnabled && (
        // The row keeps its height between recognition sessions, so that emergency stop does not move.
        <View className="-my-1 min-h-10 flex-row items-center justify-center gap-2">
          {isListening && (
            <>
              <Icon name="microphone" color="accent-text" size={16} />
              <Text variant="caption" weight="semibold" color="accent-text" className="shrink">
                {t('motion.spokenStopHint', { word })}
              </Text>
            </>
          )}
        </View>
      )}
    </>
  );
}
