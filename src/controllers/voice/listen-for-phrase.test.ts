import { createPhraseIndex } from '@/lib/voice/phrase-index';
import { FakeSpeech } from '../../../dev/fakes/fake-speech';
import { listenForPhrase } from './listen-for-phrase';

const index = createPhraseIndex([{ forwardPhrase: 'open', backwardPhrase: 'open halfway' }], 'en');

const emitInterim = (speech, transcript) => speech.emit({ type: 'result', transcript, isFinal: false });
const emitFinal = (speech, transcript) => speech.emit({ type: 'result', transcript, isFinal: true });

function startListening() {
  const speech = new FakeSpeech();
  const outcomes = [];
  const onOutcome = outcome => outcomes.push(outcome);
  const cancelListening = listenForPhrase({ speech, index, onOutcome, onTranscript: jest.fn(), onVolume: jest.fn() });
  return { speech, outcomes, cancelListening };
}

/** Returns the time until the app asks the recognizer for its final result. */
function measureListeningMs(speech) {
  const startTimeMs = performance.now();
  jest.runAllTimers();
  return performance.now() - startTimeMs - speech.finalizationMs;
}

beforeEach(() => jest.useFakeTimers());

describe('end of listening', () => {
  it.each([
    [600, 'a phrase that no other phrase extends', 'open halfway'],
    [1500, 'a phrase that another phrase extends', 'open'],
    [1500, 'text that matches nothing', 'hello'],
    [6000, 'silence', ''],
  ])('comes %i ms after %s', (expectedMs, _, transcript) => {
    const { speech } = startListening();

    emitInterim(speech, transcript);

    expect(measureListeningMs(speech)).toBe(expectedMs);
  });

  it('is delayed by a change of the transcript', () => {
    const { speech } = startListening();
    emitInterim(speech, 'open halfway');
    jest.advanceTimersByTime(500);

    emitInterim(speech, 'open halfway please');

    expect(measureListeningMs(speech)).toBe(1500);
  });

  it('is not delayed by a change of case or punctuation', () => {
    const { speech } = startListening();
    emitInterim(speech, 'open halfway');
    jest.advanceTimersByTime(500);

    emitInterim(speech, 'Open halfway.');

    expect(measureListeningMs(speech)).toBe(100);
  });
});

describe('outcome', () => {
  it('is the first final result, not an earlier interim result', () => {
    const { speech, outcomes } = startListening();

    emitInterim(speech, 'open');
    emitFinal(speech, ' opening');
    emitFinal(speech, ' open');

    expect(outcomes).toEqual([{ transcript: 'opening' }]);
  });

  it('is the last interim result once recognition ends after an empty final result', () => {
    const { speech, outcomes } = startListening();
    emitInterim(speech, 'open');

    emitFinal(speech, '');
    expect(outcomes).toEqual([]);
    speech.emit({ type: 'end' });
    expect(outcomes).toEqual([{ transcript: 'open' }]);
  });

  it('is the error, not an interim result before it', () => {
    const { speech, outcomes } = startListening();
    emitInterim(speech, 'open');

    speech.emit({ type: 'error', code: 'network' });

    expect(outcomes).toEqual([{ failure: 'network' }]);
  });

  it('is nothingHeard after silence', () => {
    const { outcomes } = startListening();

    jest.runAllTimers();

    expect(outcomes).toEqual([{ failure: 'nothingHeard' }]);
  });

  it('is truncated if the transcript was still changing at the limit', () => {
    const { speech, outcomes } = startListening();
    jest.advanceTimersByTime(5900);

    emitInterim(speech, 'open');
    jest.runAllTimers();

    expect(outcomes).toEqual([{ failure: 'truncated' }]);
  });

  it('is a failure, with recognition aborted, if no final result arrives within 2 s', () => {
    const { speech, outcomes } = startListening();
    speech.finalizesOnStop = false;

    emitInterim(speech, 'open halfway');
    jest.advanceTimersByTime(600 + 2000);

    expect(outcomes).toEqual([{ failure: 'unavailable' }]);
    expect(speech.isListening()).toBe(false);
  });

  it('is not reported after a cancel', () => {
    const { speech, outcomes, cancelListening } = startListening();
    emitInterim(speech, 'open');

    cancelListening();
    emitFinal(speech, 'open');
    jest.runAllTimers();

    expect(outcomes).toEqual([]);
  });
});

it('reports no transcript if recognition ends without any final result', () => {
  const { speech, outcomes } = startListening();
  emitInterim(speech, 'open');

  speech.emit({ type: 'end' });

  expect(outcomes).toEqual([{ failure: 'unavailable' }]);
});
