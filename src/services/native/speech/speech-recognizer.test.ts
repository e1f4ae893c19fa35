import type { SpeechEvent } from '@/services/speech-recognizer';
import { PLATFORMS, setPlatform } from '../../../../test/library-mocks/platform';
import { emitEnd, emitResult, failRecognition, resetSpeechRecognition, speechState } from '../../../../test/library-mocks/speech-recognition';
import { createSpeechRecognizer } from './speech-recognizer';

jest.mock('expo-speech-recognition', () => jest.requireActual('../../../../test/library-mocks/speech-recognition').speechRecognitionModule);
jest.useFakeTimers();

function startSession(recognizer = createSpeechRecognizer()) {
  const events: SpeechEvent[] = [];
  const session = recognizer.start({ locale: 'tr-TR', hints: ['koltuğu aç'] }, event => events.push(event));
  return { session, events };
}

async function startListening(recognizer = createSpeechRecognizer()) {
  const { events } = startSession(recognizer);
  await jest.runAllTimersAsync();
  return { recognizer, events };
}

function getOnDeviceFlags() {
  return speechState.startOptions.map(options => options.requiresOnDeviceRecognition);
}

beforeEach(() => {
  jest.clearAllTimers();
  resetSpeechRecognition();
});

describe.each(PLATFORMS)('speech recognizer on %s', (platform) => {
  beforeEach(() => setPlatform(platform));

  it('requests the locale, the hints, interim results and the volume', async () => {
    await startListening();

    expect(speechState.startOptions).toMatchObject([
      { lang: 'tr-TR', contextualStrings: ['koltuğu aç'], interimResults: true, volumeChangeEventOptions: { enabled: true } },
    ]);
  });

  it.each([
    ['not-allowed', 'permissionDenied'],
    ['no-speech', 'nothingHeard'],
    ['speech-timeout', 'nothingHeard'],
    ['language-not-supported', 'languageUnavailable'],
    ['network', 'network'],
    ['service-not-allowed', 'unavailable'],
    ['interrupted', 'unavailable'],
    ['too-many-requests', 'unavailable'],
  ])('reports the error %s as %s', async (nativeError, code) => {
    speechState.startFault = () => failRecognition(nativeError);

    const { events } = await startListening();

    expect(events).toEqual([{ type: 'error', code }]);
  });

  it('continues the session with the speech service when the on-device model is unusable', async () => {
    speechState.queryInstalledLocales = async () => ['tr-TR'];
    const { events } = await startListening();

    failRecognition(platform === 'ios' ? 'service-not-allowed' : 'language-not-supported');
    await jest.runAllTimersAsync();
    emitResult(['aç']);

    expect(getOnDeviceFlags()).toEqual([true, false]);
    expect(events).toEqual([{ type: 'start' }, { type: 'result', transcript: 'aç', isFinal: false }]);
  });

  it('never opens the microphone after an immediate abort', async () => {
    startSession().session.abort();
    await jest.runAllTimersAsync();

    expect(speechState.startOptions).toEqual([]);
  });

  it('discards a result that arrives after abort', async () => {
    const { session, events } = startSession();
    await jest.runAllTimersAsync();

    session.abort();
    emitResult(['koltuğu aç'], { isFinal: true });

    expect(events).toEqual([{ type: 'start' }]);
  });

  it('applies an immediate stop once the microphone is open', async () => {
    startSession().session.stop();
    await jest.runAllTimersAsync();

    expect(speechState.stopCount).toBe(1);
  });
});

describe('speech recognizer on android only', () => {
  beforeEach(() => setPlatform('android'));

  it('recognizes on the device when the locale is installed', async () => {
    speechState.queryInstalledLocales = async () => ['en-US', 'tr-TR'];

    await startListening();

    expect(getOnDeviceFlags()).toEqual([true]);
  });

  it.each([
    ['lacks the locale', async () => ['en-US']],
    ['fails', () => Promise.reject(new Error('error_14'))],
    ['never completes', () => new Promise<string[]>(() => {})],
  ])('uses the speech service when the query for installed locales %s', async (_, queryInstalledLocales) => {
    speechState.queryInstalledLocales = queryInstalledLocales;

    await startListening();

    expect(getOnDeviceFlags()).toEqual([false]);
  });

  it('queries the installed locales once', async () => {
    speechState.queryInstalledLocales = jest.fn(async () => []);
    const { recognizer } = await startListening();
    emitEnd();

    await startListening(recognizer);

    expect(speechState.queryInstalledLocales).toHaveBeenCalledTimes(1);
  });

  it('reports a missing speech service asynchronously', async () => {
    speechState.isServiceAvailable = false;

    const { events } = startSession();
    expect(events).toEqual([]);
    await jest.runAllTimersAsync();

    expect(events).toEqual([{ type: 'error', code: 'unavailable' }]);
  });
});

describe('speech recognizer on ios only', () => {
  beforeEach(() => setPlatform('ios'));

  it('uses continuous mode, which has no 3 s silence timer', async () => {
    await startListening();

    expect(speechState.startOptions).toMatchObject([{ continuous: true }]);
  });

  it('starts although the language of the phone itself has no recognizer', async () => {
    speechState.isServiceAvailable = false;

    const { events } = await startListening();

    expect(events).toEqual([{ type: 'start' }]);
  });
});
