import type { ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionErrorEvent, ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import type { SpeechEvent, SpeechSession } from '@/services/speech-recognizer';
import { ExpoSpeechRecognitionModule, SpeechRecognizerErrorAndroid } from 'expo-speech-recognition';
import { Platform } from 'react-native';

/** iOS emits no `end` after it fails to create a recognizer. */
const END_TIMEOUT_MS = 1000;
/** The library's volume scale is -2 to 10, and values below 0 are inaudible. */
const MAX_VOLUME = 10;

export type RecognitionEvent = Exclude<SpeechEvent, { type: 'error' }> | { type: 'error'; code: ExpoSpeechRecognitionErrorCode };
type RecognitionListener = (event: RecognitionEvent) => void;

type Recognition = {
  options: ExpoSpeechRecognitionOptions;
  /** `null` after an abort or an error, while the recognition only waits for `end`. */
  listener: RecognitionListener | null;
  hasStarted: boolean;
  isStopRequested: boolean;
};

export type RecognitionQueue = {
  enqueue: (options: ExpoSpeechRecognitionOptions, listener: RecognitionListener) => SpeechSession;
};

/**
 * The library's events carry no session ID. To attribute them, a recognition starts only after its predecessor's `end`,
 * and results that precede its own `start` are dropped.
 */
export function createRecognitionQueue(): RecognitionQueue {
  /** The first entry is the one that the library is running. */
  const recognitions: Recognition[] = [];
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  function advanceQueue(): void {
    clearTimeout(endTimer);
    recognitions.shift();
    if (recognitions[0]) {
      ExpoSpeechRecognitionModule.start(recognitions[0].options);
    }
  }

  function detachListener(recognition: Recognition): void {
    recognition.listener = null;
    endTimer = setTimeout(advanceQueue, END_TIMEOUT_MS);
  }

  function forwardEvent(event: RecognitionEvent): void {
    if (recognitions[0]?.hasStarted) {
      recognitions[0].listener?.(event);
    }
  }

  function handleStart(): void {
    const [recognition] = recognitions;
    if (!recognition?.listener) {
      ExpoSpeechRecognitionModule.abort();
      return;
    }
    recognition.hasStarted = true;
    if (recognition.isStopRequested) {
      ExpoSpeechRecognitionModule.stop();
    }
    recognition.listener({ type: 'start' });
  }

  function handleError({ error, code }: ExpoSpeechRecognitionErrorEvent): void {
    const [recognition] = recognitions;
    if (!recognition?.listener || error === 'aborted') {
      return;
    }
    // Android repeats `nomatch` as an error, although the recognition ends normally.
    if (recognition.hasStarted && code === SpeechRecognizerErrorAndroid.ERROR_NO_MATCH) {
      return;
    }
    const { listener } = recognition;
    detachListener(recognition);
    listener({ type: 'error', code: error });
  }

  function handleEnd(): void {
    const [recognition] = recognitions;
    // An abort that coincides with the normal end produces a second `end`, which the successor must not take as its own.
    if (!recognition || (recognition.listener && !recognition.hasStarted)) {
      return;
    }
    advanceQueue();
    recognition.listener?.({ type: 'end' });
  }

  function stopRecognition(recognition: Recognition): void {
    if (recognition === recognitions[0] && recognition.listener && recognition.hasStarted && !recognition.isStopRequested) {
      ExpoSpeechRecognitionModule.stop();
    }
    recognition.isStopRequested = true;
  }

  function abortRecognition(recognition: Recognition): void {
    const index = recognitions.indexOf(recognition);
    if (index > 0) {
      recognitions.splice(index, 1);
    }
    else if (index === 0 && recognition.listener) {
      detachListener(recognition);
      // On iOS an abort can overtake a pending start and leave the microphone open, so `handleStart` issues it instead.
      if (recognition.hasStarted || Platform.OS === 'android') {
        ExpoSpeechRecognitionModule.abort();
      }
    }
  }

  ExpoSpeechRecognitionModule.addListener('start', handleStart);
  ExpoSpeechRecognitionModule.addListener('error', handleError);
  ExpoSpeechRecognitionModule.addListener('end', handleEnd);
  ExpoSpeechRecognitionModule.addListener('nomatch', () => forwardEvent({ type: 'result', transcript: '', isFinal: true }));
  ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) => {
    forwardEvent({ type: 'result', transcript: results[0]?.transcript.trim() ?? '', isFinal });
  });
  ExpoSpeechRecognitionModule.addListener('volumechange', ({ value }) => {
    forwardEvent({ type: 'volume', level: Math.min(Math.max(value / MAX_VOLUME, 0), 1) });
  });

  return {
    enqueue(options, listener) {
      const recognition: Recognition = { options, listener, hasStarted: false, isStopRequested: false };
      recognitions.push(recognition);
      if (recognitions.length === 1) {
        ExpoSpeechRecognitionModule.start(options);
      }
      return { stop: () => stopRecognition(recognition), abort: () => abortRecognition(recognition) };
    },
  };
}
