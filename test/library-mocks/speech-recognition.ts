import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

export const START_LATENCY_MS = 50;
export const END_LATENCY_MS = 20;

const ANDROID_ERROR_NO_MATCH = 7;

const emitter = new EventEmitter();
let startTimer: ReturnType<typeof setTimeout> | undefined;

function createState() {
  return {
    isServiceAvailable: true,
    queryInstalledLocales: async (): Promise<string[]> => [],
    /** Replaces the events of a successful start. */
    startFault: null as (() => void) | null,
    isMicrophoneOpen: false,
    startOptions: [] as ExpoSpeechRecognitionOptions[],
    stopCount: 0,
  };
}

/** The simulated speech service. */
export const speechState = createState();

export function resetSpeechRecognition(): void {
  emitter.removeAllListeners();
  Object.assign(speechState, createState());
}

export function emitNativeEvent(eventName: string, payload: object | null = null): void {
  emitter.emit(eventName, payload);
}

export function emitResult(transcripts: string[], { isFinal = false } = {}): void {
  emitNativeEvent('result', { isFinal, results: transcripts.map(transcript => ({ transcript, confidence: 1, segments: [] })) });
}

export function emitEnd(): void {
  speechState.isMicrophoneOpen = false;
  emitNativeEvent('audioend');
  emitNativeEvent('end');
}

export function failRecognition(error: string, code?: number): void {
  emitNativeEvent('error', { error, message: error, code });
  setTimeout(emitEnd, END_LATENCY_MS);
}

export function endWithNoMatch(): void {
  emitNativeEvent('nomatch');
  if (Platform.OS === 'android') {
    emitNativeEvent('error', { error: 'no-speech', message: 'No speech was detected.', code: ANDROID_ERROR_NO_MATCH });
  }
  emitEnd();
}

function openMicrophone(): void {
  speechState.isMicrophoneOpen = true;
  const eventNames = Platform.OS === 'android' ? ['audiostart', 'start'] : ['start', 'audiostart'];
  eventNames.forEach(eventName => emitNativeEvent(eventName));
}

/** The module for `jest.mock`. */
export const speechRecognitionModule = {
  SpeechRecognizerErrorAndroid: { ERROR_NO_MATCH: ANDROID_ERROR_NO_MATCH },
  ExpoSpeechRecognitionModule: {
    addListener: (eventName: string, listener: () => void) => emitter.on(eventName, listener),
    isRecognitionAvailable: () => speechState.isServiceAvailable,
    getSupportedLocales: async () => ({ locales: [], installedLocales: await speechState.queryInstalledLocales() }),
    start(options: ExpoSpeechRecognitionOptions) {
      speechState.startOptions.push(options);
      startTimer = setTimeout(speechState.startFault ?? openMicrophone, START_LATENCY_MS);
    },
    // The test emits the final result. A stop has no effect before the microphone is open.
    stop() {
      speechState.stopCount += speechState.isMicrophoneOpen ? 1 : 0;
    },
    abort() {
      // Android runs the calls in order. iOS runs them as independent tasks, so a pending start survives.
      if (Platform.OS === 'android') {
        clearTimeout(startTimer);
      }
      setTimeout(() => failRecognition('aborted'), 0);
    },
  },
};
