import type { Timer } from '@/lib/time';
import type { PhraseIndex } from '@/lib/voice/phrase-index';
import type { SpeechErrorCode, SpeechEvent, SpeechRecognizer } from '@/services/speech-recognizer';
import { LANGUAGE_DETAILS } from '@/lib/i18n/languages';
import { normalizePhrase } from '@/lib/voice/normalize-phrase';
import { isCompletePhrase } from '@/lib/voice/phrase-index';

export const LISTENING_LIMIT_MS = 6000;
/** Silence after a saved phrase that no other phrase extends. */
const COMPLETE_PHRASE_SILENCE_MS = 600;
const SILENCE_MS = 1500;
const FINAL_RESULT_TIMEOUT_MS = 2000;

export type ListeningOutcome = { transcript: string } | { failure: SpeechErrorCode | 'truncated' };

type ListeningOptions = {
  speech: SpeechRecognizer;
  index: PhraseIndex;
  onTranscript: (transcript: string) => void;
  onVolume: (level: number) => void;
  /** Called once, unless listening is cancelled first. */
  onOutcome: (outcome: ListeningOutcome) => void;
};

/** Listens for one utterance, and returns a function that cancels listening. */
export function listenForPhrase({ speech, index, onTranscript, onVolume, onOutcome }: ListeningOptions): () => void {
  let lastTranscript = '';
  let lastKey = '';
  let hasFinalResult = false;
  let stopCause: 'silence' | 'limit' | null = null;
  let silenceTimer: Timer | undefined;
  let finalResultTimer: Timer | undefined;

  const limitTimer = setTimeout(() => requestFinalResult('limit'), LISTENING_LIMIT_MS);
  const session = speech.start(
    { locale: LANGUAGE_DETAILS[index.language].speechLocale, hints: index.entries.map(entry => entry.text) },
    handleEvent,
  );

  function cancelListening(): void {
    [limitTimer, silenceTimer, finalResultTimer].forEach(timer => clearTimeout(timer));
    session.abort();
  }

  function reportOutcome(outcome: ListeningOutcome): void {
    cancelListening();
    onOutcome(outcome);
  }

  function reportTranscript(): void {
    if (lastKey === '')
      return reportOutcome({ failure: 'nothingHeard' });
    // The limit came before the silence that ends an utterance, so its last words may be missing.
    if (stopCause === 'limit')
      return reportOutcome({ failure: 'truncated' });
    reportOutcome(hasFinalResult ? { transcript: lastTranscript } : { failure: 'unavailable' });
  }

  function requestFinalResult(cause: 'silence' | 'limit'): void {
    if (stopCause)
      return;
    stopCause = cause;
    finalResultTimer = setTimeout(() => reportOutcome({ failure: lastKey ? 'unavailable' : 'nothingHeard' }), FINAL_RESULT_TIMEOUT_MS);
    session.stop();
  }

  function handleResult(transcript: string, isFinal: boolean): void {
    const key = normalizePhrase(transcript, index.language);
    if (key === '') {
      // After an empty final result, the last interim result counts if recognition ends normally.
      hasFinalResult ||= isFinal;
      return;
    }
    if (key !== lastKey) {
      const silenceMs = isCompletePhrase(index, transcript) ? COMPLETE_PHRASE_SILENCE_MS : SILENCE_MS;
      clearTimeout(silenceTimer);
      silenceTimer = setTimeout(() => requestFinalResult('silence'), silenceMs);
    }
    hasFinalResult = isFinal;
    lastKey = key;
    lastTranscript = transcript.trim();
    onTranscript(lastTranscript);
    if (isFinal)
      reportTranscript();
  }

  function handleEvent(event: SpeechEvent): void {
    switch (event.type) {
      case 'result':
        return handleResult(event.transcript, event.isFinal);
      case 'volume':
        return onVolume(event.level);
      case 'error':
        return reportOutcome({ failure: event.code });
      case 'end':
        return reportTranscript();
    }
  }

  return cancelListening;
}
