import type { RecognitionEvent } from './recognition-queue';
import { PLATFORMS, setPlatform } from '../../../../test/library-mocks/platform';
import {
  emitEnd,
  emitNativeEvent,
  emitResult,
  END_LATENCY_MS,
  endWithNoMatch,
  failRecognition,
  resetSpeechRecognition,
  speechState,
  START_LATENCY_MS,
} from '../../../../test/library-mocks/speech-recognition';
import { createRecognitionQueue } from './recognition-queue';

jest.mock('expo-speech-recognition', () => jest.requireActual('../../../../test/library-mocks/speech-recognition').speechRecognitionModule);
jest.useFakeTimers();

function enqueueRecognition(queue = createRecognitionQueue()) {
  const events: RecognitionEvent[] = [];
  const session = queue.enqueue({ lang: 'en-US' }, event => events.push(event));
  return { queue, session, events };
}

async function startRecognition() {
  const recognition = enqueueRecognition();
  await jest.advanceTimersByTimeAsync(START_LATENCY_MS);
  return recognition;
}

describe.each(PLATFORMS)('recognition queue on %s', (platform) => {
  beforeEach(() => {
    jest.clearAllTimers();
    resetSpeechRecognition();
    setPlatform(platform);
  });

  it('reports start, the top alternative of each result, and end', async () => {
    const { events } = await startRecognition();

    emitResult(['open']);
    emitResult(['open the sofa', 'open the soda'], { isFinal: true });
    emitEnd();

    expect(events).toEqual([
      { type: 'start' },
      { type: 'result', transcript: 'open', isFinal: false },
      { type: 'result', transcript: 'open the sofa', isFinal: true },
      { type: 'end' },
    ]);
  });

  it.each([[[' close'], 'close'], [[''], ''], [[], '']])('reports the final alternatives %j as "%s"', async (transcripts, transcript) => {
    const { events } = await startRecognition();

    emitResult(transcripts, { isFinal: true });

    expect(events.at(-1)).toEqual({ type: 'result', transcript, isFinal: true });
  });

  it('reports nomatch as an empty final result and a normal end', async () => {
    const { events } = await startRecognition();

    endWithNoMatch();

    expect(events).toEqual([{ type: 'start' }, { type: 'result', transcript: '', isFinal: true }, { type: 'end' }]);
  });

  it.each([[-2, 0], [5, 0.5], [12, 1]])('reports volume %d as level %d', async (value, level) => {
    const { events } = await startRecognition();

    emitNativeEvent('volumechange', { value });

    expect(events.at(-1)).toEqual({ type: 'volume', level });
  });

  it('reports nothing after an error', async () => {
    const { events } = await startRecognition();

    failRecognition('network');
    emitResult(['open'], { isFinal: true });
    await jest.runAllTimersAsync();

    expect(events).toEqual([{ type: 'start' }, { type: 'error', code: 'network' }]);
  });

  it('still reports the final result after stop', async () => {
    const { session, events } = await startRecognition();

    session.stop();
    emitResult(['open'], { isFinal: true });

    expect(events.at(-1)).toEqual({ type: 'result', transcript: 'open', isFinal: true });
  });

  it('passes a repeated stop on once', async () => {
    const { session } = await startRecognition();

    session.stop();
    session.stop();

    expect(speechState.stopCount).toBe(1);
  });

  it('defers a stop until the microphone is open', async () => {
    enqueueRecognition().session.stop();
    await jest.runAllTimersAsync();

    expect(speechState.stopCount).toBe(1);
  });

  it('reports nothing after abort', async () => {
    const { session, events } = await startRecognition();

    session.abort();
    emitResult(['open'], { isFinal: true });
    await jest.runAllTimersAsync();

    expect(events).toEqual([{ type: 'start' }]);
  });

  it.each([0, START_LATENCY_MS])('closes the microphone on an abort after %d ms', async (delayMs) => {
    const { session } = enqueueRecognition();
    await jest.advanceTimersByTimeAsync(delayMs);

    session.abort();
    await jest.runAllTimersAsync();

    expect(speechState.isMicrophoneOpen).toBe(false);
  });

  it('does not start the next recognition before the aborted one has ended', async () => {
    const { queue, session } = await startRecognition();

    session.abort();
    enqueueRecognition(queue);
    await jest.advanceTimersByTimeAsync(END_LATENCY_MS - 1);

    expect(speechState.startOptions).toHaveLength(1);
  });

  it.each([0, START_LATENCY_MS])('restarts directly after an abort at %d ms', async (delayMs) => {
    const { queue, session } = enqueueRecognition();
    await jest.advanceTimersByTimeAsync(delayMs);

    session.abort();
    const { events } = enqueueRecognition(queue);
    await jest.runAllTimersAsync();

    expect(events).toEqual([{ type: 'start' }]);
    expect(speechState.isMicrophoneOpen).toBe(true);
  });

  it.each([
    ['result', () => emitResult(['open'], { isFinal: true })],
    ['end', emitEnd],
    ['aborted error', () => emitNativeEvent('error', { error: 'aborted' })],
  ])('does not attribute a late %s to the next recognition', async (_, emitLateEvent) => {
    const { queue, session } = await startRecognition();
    session.abort();
    const { events } = enqueueRecognition(queue);
    await jest.advanceTimersByTimeAsync(END_LATENCY_MS + 1);

    emitLateEvent();
    await jest.runAllTimersAsync();

    expect(events).toEqual([{ type: 'start' }]);
  });

  it('starts the next recognition when an error is never followed by end', async () => {
    speechState.startFault = () => emitNativeEvent('error', { error: 'not-allowed' });
    const { queue } = await startRecognition();
    speechState.startFault = null;

    const { events } = enqueueRecognition(queue);
    await jest.runAllTimersAsync();

    expect(events).toEqual([{ type: 'start' }]);
  });

  it('never starts a recognition that was aborted while waiting', async () => {
    const { queue, session } = await startRecognition();

    session.abort();
    enqueueRecognition(queue).session.abort();
    await jest.runAllTimersAsync();

    expect(speechState.startOptions).toHaveLength(1);
  });

  it('ignores stop and abort of a recognition that has ended', async () => {
    const { queue, session } = await startRecognition();
    emitEnd();
    enqueueRecognition(queue);
    await jest.runAllTimersAsync();

    session.stop();
    session.abort();
    await jest.runAllTimersAsync();

    expect(speechState).toMatchObject({ stopCount: 0, isMicrophoneOpen: true });
  });
});
