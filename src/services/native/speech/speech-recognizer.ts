import type { ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import type { RecognitionEvent, RecognitionQueue } from './recognition-queue';
import type { SpeechErrorCode, SpeechEvent, SpeechOptions, SpeechRecognizer, SpeechSession } from '@/services/speech-recognizer';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { TIMED_OUT, waitWithTimeout } from '../promises';
import { createRecognitionQueue } from './recognition-queue';

const VOLUME_INTERVAL_MS = 100;
/** The query binds to a system service that may never answer. */
const INSTALLED_LOCALES_TIMEOUT_MS = 1000;

const ERROR_CODES: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechErrorCode>> = {
  'not-allowed': 'permissionDenied',
  'no-speech': 'nothingHeard',
  'speech-timeout': 'nothingHeard',
  'language-not-supported': 'languageUnavailable',
  'network': 'network',
};

/** How iOS and Android, in this order, report a missing or disabled on-device model. */
const MISSING_MODEL_ERROR_CODES: ExpoSpeechRecognitionErrorCode[] = ['service-not-allowed', 'language-not-supported'];

function toRecognitionOptions({ locale, hints }: SpeechOptions, isOnDevice: boolean): ExpoSpeechRecognitionOptions {
  return {
    lang: locale,
    contextualStrings: hints,
    interimResults: true,
    maxAlternatives: 1,
    // Otherwise iOS stops after 3 s without a result, even if the user has not spoken yet.
    continuous: Platform.OS === 'ios',
    requiresOnDeviceRecognition: isOnDevice,
    // The default dictation models tend to miss one-word phrases.
    iosTaskHint: 'confirmation',
    androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
    volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
  };
}

/** On iOS `isRecognitionAvailable` describes the phone's language, not the requested one, which `start` checks itself. */
function isSpeechServiceAvailable(): boolean {
  return Platform.OS === 'ios' || ExpoSpeechRecognitionModule.isRecognitionAvailable();
}

function startSession(
  queue: RecognitionQueue,
  shouldTryOnDevice: Promise<boolean>,
  options: SpeechOptions,
  listener: (event: SpeechEvent) => void,
): SpeechSession {
  let recognition: SpeechSession | undefined;
  let isOnDevice = false;
  let hasStarted = false;
  let isStopRequested = false;
  let isAborted = false;

  function startRecognition(): void {
    if (!isOnDevice && !isSpeechServiceAvailable()) {
      listener({ type: 'error', code: 'unavailable' });
      return;
    }
    recognition = queue.enqueue(toRecognitionOptions(options, isOnDevice), handleEvent);
    if (isStopRequested) {
      recognition.stop();
    }
  }

  function handleError(code: ExpoSpeechRecognitionErrorCode): void {
    if (isOnDevice && MISSING_MODEL_ERROR_CODES.includes(code)) {
      isOnDevice = false;
      startRecognition();
    }
    else {
      listener({ type: 'error', code: ERROR_CODES[code] ?? 'unavailable' });
    }
  }

  function handleEvent(event: RecognitionEvent): void {
    if (event.type === 'error') {
      handleError(event.code);
    }
    // The fallback recognition emits a second `start`.
    else if (event.type !== 'start' || !hasStarted) {
      hasStarted = true;
      listener(event);
    }
  }

  void shouldTryOnDevice.then((result) => {
    isOnDevice = result;
    if (!isAborted) {
      startRecognition();
    }
  });

  return {
    stop() {
      isStopRequested = true;
      recognition?.stop();
    },
    abort() {
      isAborted = true;
      recognition?.abort();
    },
  };
}

export function createSpeechRecognizer(): SpeechRecognizer {
  const queue = createRecognitionQueue();
  let installedLocales: Promise<string[]> | undefined;

  async function shouldTryOnDevice(locale: string): Promise<boolean> {
    // iOS lists every locale as installed, and itself ignores the on-device option where it is unsupported.
    if (Platform.OS === 'ios') {
      return true;
    }
    // Queried once per launch, so that a restart has no added delay. A failed query means that no model is usable.
    installedLocales ??= ExpoSpeechRecognitionModule.getSupportedLocales({}).then(result => result.installedLocales, () => []);
    const locales = await waitWithTimeout(installedLocales, INSTALLED_LOCALES_TIMEOUT_MS);
    return locales !== TIMED_OUT && locales.includes(locale);
  }

  return { start: (options, listener) => startSession(queue, shouldTryOnDevice(options.locale), options, listener) };
}
