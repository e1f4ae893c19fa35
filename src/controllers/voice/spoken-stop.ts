import type { ControllerContext } from '../controller-context';
import type { MotionController } from '../motion/motion-controller';
import type { Timer } from '@/lib/time';
import type { Unsubscribe } from '@/services/emitter';
import type { SpeechSession } from '@/services/speech-recognizer';
import { LANGUAGE_DETAILS } from '@/lib/i18n/languages';
import { containsStopWord, getPrimaryStopWord } from '@/lib/voice/stop-words';
import { combineCleanups } from '@/services/emitter';
import { getSpeechLanguage } from '@/stores/language-selectors';

/** Bounds the restart rate if the recognizer ends each session at once. */
const RESTART_DELAY_MS = 100;

/** While a run is active and the setting is on, listens for a stop word. Nothing else that it hears has an effect. */
export function startSpokenStop({ services: { speech }, stores }: ControllerContext, motion: MotionController): Unsubscribe {
  let session: SpeechSession | undefined;
  let restartTimer: Timer | undefined;

  function stopListening(): void {
    clearTimeout(restartTimer);
    if (!session)
      return;
    session.abort();
    session = undefined;
    stores.voice.setState({ isSpokenStopActive: false });
  }

  function startListening(nodeId: string): void {
    const language = getSpeechLanguage(stores);
    const options = { locale: LANGUAGE_DETAILS[language].speechLocale, hints: [getPrimaryStopWord(language)] };
    session = speech.start(options, (event) => {
      if (event.type === 'start')
        stores.voice.setState({ isSpokenStopActive: true });
      if (event.type === 'result' && containsStopWord(event.transcript, language))
        motion.pressEmergencyStop(nodeId);
      if (event.type === 'end' || event.type === 'error') {
        stopListening();
        // The platform ends a session after an utterance or silence. Any other error would only recur.
        if (event.type === 'end' || event.code === 'nothingHeard')
          restartTimer = setTimeout(() => startListening(nodeId), RESTART_DELAY_MS);
      }
    });
  }

  return combineCleanups([
    stores.motion.subscribe(({ activeMotion }, previousState) => {
      if (activeMotion === previousState.activeMotion)
        return;
      stopListening();
      if (activeMotion?.kind === 'run' && stores.settings.getState().spokenStopEnabled)
        startListening(activeMotion.nodeId);
    }),
    stopListening,
  ]);
}
