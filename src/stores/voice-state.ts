import type { Deadline } from '@/lib/time';
import type { SpeechErrorCode } from '@/services/speech-recognizer';

type RecognitionFailure = Exclude<SpeechErrorCode, 'permissionDenied'> | 'truncated' | 'noMatch' | 'stopWord' | 'ambiguous';

export type OverlayPhase
  = | { name: 'explanation' }
    | { name: 'microphoneDenied' }
    | { name: 'noPhrases' }
    | { name: 'listening'; deadline: Deadline }
    | { name: 'notRecognized'; cause: RecognitionFailure }
    | { name: 'nodeOffline'; nickname: string }
    | { name: 'gatewayOffline' };

export type VoiceState = {
  isOverlayOpen: boolean;
  /** `dictation` fills a phrase field and never moves furniture. */
  purpose: 'command' | 'dictation';
  /** Keeps its last value while the overlay closes. */
  phase: OverlayPhase;
  transcript: string;
  /** Input volume from 0 to 1. */
  volumeLevel: number;
  /** The microphone is open for a stop word. */
  isSpokenStopActive: boolean;
};

export function isMicrophoneOpen({ isOverlayOpen, phase, isSpokenStopActive }: VoiceState): boolean {
  return isSpokenStopActive || (isOverlayOpen && phase.name === 'listening');
}
