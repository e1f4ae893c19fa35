import type { Timer } from '@/lib/time';
import type { SpeechEvent, SpeechOptions, SpeechRecognizer, SpeechSession } from '@/services/speech-recognizer';

export const WORD_INTERVAL_MS = 150;
/** Without `stop`, the recognizer finalizes after this much silence, as iOS does by default. */
const DEFAULT_SILENCE_MS = 3000;

type Session = { listener: (event: SpeechEvent) => void; transcript: string; timers: Timer[] };

export class FakeSpeech implements SpeechRecognizer {
  /** While `false`, `stop` yields no event. */
  finalizesOnStop = true;
  /** Time from the end of listening to the final result. */
  finalizationMs = 50;
  lastOptions: SpeechOptions | null = null;
  private session: Session | null = null;

  isListening(): boolean {
    return this.session !== null;
  }

  start(options: SpeechOptions, listener: Session['listener']): SpeechSession {
    this.endSession();
    const session: Session = { listener, transcript: '', timers: [] };
    this.session = session;
    this.lastOptions = options;
    this.schedule(0, () => this.emit({ type: 'start' }));
    return {
      stop: () => {
        if (this.session !== session)
          return;
        this.clearTimers();
        if (this.finalizesOnStop)
          this.schedule(this.finalizationMs, () => this.finalize());
      },
      abort: () => {
        if (this.session === session)
          this.endSession();
      },
    };
  }

  /** Emits one interim result per word, the first at once. The final result follows `stop` or the default silence. */
  speak(text: string): void {
    this.clearTimers();
    const words = text.split(' ');
    words.forEach((word, index) => this.schedule(index * WORD_INTERVAL_MS, () => {
      this.emit({ type: 'volume', level: Math.min(1, 0.3 + word.length / 8) });
      this.emit({ type: 'result', transcript: words.slice(0, index + 1).join(' '), isFinal: false });
    }));
    const lastWordDelayMs = (words.length - 1) * WORD_INTERVAL_MS;
    this.schedule(lastWordDelayMs + WORD_INTERVAL_MS, () => this.emit({ type: 'volume', level: 0 }));
    this.schedule(lastWordDelayMs + DEFAULT_SILENCE_MS + this.finalizationMs, () => this.finalize());
  }

  /** Delivers one event to the open session, if there is one. */
  emit(event: SpeechEvent): void {
    const { session } = this;
    if (session && event.type === 'result')
      session.transcript = event.transcript;
    if (event.type === 'end' || event.type === 'error')
      this.endSession();
    session?.listener(event);
  }

  private finalize(): void {
    const { session } = this;
    this.emit({ type: 'result', transcript: session?.transcript ?? '', isFinal: true });
    // The final result may have led the app to start another session.
    if (this.session === session)
      this.emit({ type: 'end' });
  }

  private schedule(delayMs: number, callback: () => void): void {
    this.session?.timers.push(setTimeout(callback, delayMs));
  }

  private clearTimers(): void {
    this.session?.timers.splice(0).forEach(timer => clearTimeout(timer));
  }

  private endSession(): void {
    this.clearTimers();
    this.session = null;
  }
}
