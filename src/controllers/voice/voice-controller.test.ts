import {
  createScenario,
  getMotionCommands,
  getNode,
  getToastKey,
  startControllers,
  startRun,
} from '../../../test/support/start-controllers';

const getPhase = ({ stores }) => stores.voice.getState().phase;

async function speakText({ speech }, text) {
  speech.speak(text);
  await jest.advanceTimersByTimeAsync(2500);
}

async function speakCommand(app, text) {
  await app.controllers.voice.startCommand();
  await speakText(app, text);
}

beforeEach(() => jest.useFakeTimers());

describe('command', () => {
  it('starts one run for a matching phrase and closes the overlay', async () => {
    const app = await startControllers();

    await speakCommand(app, 'Sit me up');

    expect(getMotionCommands(app)).toEqual([{ op: 'run', node: 'N2', dir: 'back', sec: 10 }]);
    expect(app.stores.voice.getState().isOverlayOpen).toBe(false);
  });

  it('shows a transcript that matches nothing, and moves nothing', async () => {
    const app = await startControllers();

    await speakCommand(app, 'the sofa open');

    expect(app.stores.voice.getState()).toMatchObject({ transcript: 'the sofa open', phase: { name: 'notRecognized', cause: 'noMatch' } });
    expect(getMotionCommands(app)).toEqual([]);
  });

  it('matches a phrase that was edited since the previous command', async () => {
    const app = await startControllers();
    await speakCommand(app, 'bed up');

    app.controllers.furniture.updateNode('N3', { ...getNode(app, 'N3'), forwardPhrase: 'bed up' });
    await speakCommand(app, 'bed up');

    expect(app.gateway.getMovingNodeIds()).toEqual(['N3']);
  });

  it('reports an offline gateway', async () => {
    const app = await startControllers();
    app.gateway.setReachable(false);

    await speakCommand(app, 'open the sofa');

    expect(getPhase(app)).toEqual({ name: 'gatewayOffline' });
  });

  it('names the matched node if it is offline', async () => {
    const app = await startControllers();
    app.gateway.setNodeOnline('N1', false);

    await speakCommand(app, 'open the sofa');

    expect(getPhase(app)).toEqual({ name: 'nodeOffline', nickname: 'Corner Sofa' });
  });

  it('does not listen while no phrase is saved', async () => {
    const app = await startControllers(createScenario('empty'));

    await app.controllers.voice.startCommand();

    expect(getPhase(app)).toEqual({ name: 'noPhrases' });
    expect(app.speech.isListening()).toBe(false);
  });

  it('stops a run with a toast before the overlay covers emergency stop', async () => {
    const app = await startControllers();
    await startRun(app);

    await app.controllers.voice.startCommand();

    expect(getMotionCommands(app).at(-1)).toEqual({ op: 'stop', node: 'N1' });
    expect(getToastKey(app)).toBe('stoppedToListen');
  });
});

describe('recognition', () => {
  it('gets the saved phrases as hints', async () => {
    const { controllers, speech } = await startControllers();

    await controllers.voice.startCommand();

    expect(speech.lastOptions.hints).toEqual(['open the sofa', 'close the sofa', 'time to read', 'sit me up']);
  });

  it.each([
    ['sq-AL', { language: 'sq' }],
    ['de-DE', { language: 'sq', speechLanguage: 'de' }],
  ])('uses %s for the settings %j', async (locale, settings) => {
    const { controllers, speech } = await startControllers(createScenario('configured', { settings }));

    await controllers.voice.startCommand();

    expect(speech.lastOptions.locale).toBe(locale);
  });

  it.each([
    ['languageUnavailable', { name: 'notRecognized', cause: 'languageUnavailable' }],
    ['permissionDenied', { name: 'microphoneDenied' }],
  ])('shows the cause of error %s', async (code, expectedPhase) => {
    const app = await startControllers();
    await app.controllers.voice.startCommand();

    app.speech.emit({ type: 'error', code });

    expect(getPhase(app)).toEqual(expectedPhase);
  });

  it.each([
    ['the overlay closes', app => app.controllers.voice.closeOverlay()],
    ['the app leaves the foreground', app => app.lifecycle.setState('inactive')],
  ])('is cancelled when %s', async (_, cancelListening) => {
    const app = await startControllers();
    await app.controllers.voice.startCommand();

    cancelListening(app);

    expect(app.speech.isListening()).toBe(false);
  });

  it('does not start if the overlay closes during the permission check', async () => {
    const { controllers, speech } = await startControllers();

    const opening = controllers.voice.startCommand();
    controllers.voice.closeOverlay();
    await opening;

    expect(speech.isListening()).toBe(false);
  });
});

describe('microphone permission', () => {
  it('is explained before the system prompt', async () => {
    const app = await startControllers();
    app.permissions.statuses.microphone = 'requestable';

    await app.controllers.voice.startCommand();

    expect(getPhase(app)).toEqual({ name: 'explanation' });
    expect(app.permissions.requestedNames).toEqual([]);
  });

  it('leads to listening, although its prompt takes the app out of the foreground', async () => {
    const { controllers, lifecycle, permissions, speech } = await startControllers();
    permissions.statuses.microphone = 'requestable';
    await controllers.voice.startCommand();

    const request = controllers.voice.requestMicrophone();
    lifecycle.setState('background');
    lifecycle.setState('active');
    await request;

    expect(speech.isListening()).toBe(true);
  });

  it('takes precedence over the other states when denied', async () => {
    const app = await startControllers(createScenario('empty'));
    app.permissions.statuses.microphone = 'denied';

    await app.controllers.voice.startCommand();

    expect(getPhase(app)).toEqual({ name: 'microphoneDenied' });
  });
});

describe('dictation', () => {
  it('returns the transcript of a saved phrase and moves nothing', async () => {
    const app = await startControllers();
    const onDictated = jest.fn();
    await app.controllers.voice.startDictation(onDictated);

    await speakText(app, 'open the sofa');

    expect(onDictated.mock.calls).toEqual([['open the sofa']]);
    expect(getMotionCommands(app)).toEqual([]);
  });

  it('remains a dictation on Try again', async () => {
    const app = await startControllers();
    const onDictated = jest.fn();
    await app.controllers.voice.startDictation(onDictated);
    app.speech.emit({ type: 'error', code: 'nothingHeard' });

    await app.controllers.voice.retryListening();
    await speakText(app, 'open the sofa');

    expect(onDictated).toHaveBeenCalledWith('open the sofa');
  });
});
