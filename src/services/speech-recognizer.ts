export type SpeechErrorCode = 'permissionDenied' | 'nothingHeard' | 'languageUnavailable' | 'network' | 'unavailable';

export type SpeechEvent
  /** The microphone is open. */
  = | { type: 'start' }
  /** The top alternative. A final transcript can be empty, and one session can have several. */
    | { type: 'result'; transcript: string; isFinal: boolean }
  /** Input volume from 0 to 1. */
    | { type: 'volume'; level: number }
    | { type: 'error'; code: SpeechErrorCode }
    | { type: 'end' };

export type SpeechOptions = {
  /** BCP 47 tag, such as `tr-TR`. */
  locale: string;
  hints: string[];
};

export type SpeechSession = {
  /** Closes the microphone and requests a final result. */
  stop: () => void;
  /** Ends the session. The listener is not called again. */
  abort: () => void;
};

export type SpeechRecognizer = {
  /**
   * Listens until stopped, or until the platform ends recognition. It may be called directly after `abort`.
   * The listener is never called synchronously, and `error` or `end` is its last event.
   */
  start: (options: SpeechOptions, listener: (event: SpeechEvent) => void) => SpeechSession;
};
