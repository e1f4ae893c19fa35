import { createScenario, getMotionCommands, startControllers, startRun } from '../../../test/support/start-controllers';

const getMotionOps = app => getMotionCommands(app).map(command => command.op);

async function startAppWithRun(settings) {
  const app = await startControllers(createScenario('configured', { settings: { spokenStopEnabled: true, ...settings } }));
  await startRun(app);
  return app;
}

beforeEach(() => jest.useFakeTimers());

it('is off by default', async () => {
  const app = await startControllers();

  await startRun(app);

  expect(app.speech.isListening()).toBe(false);
});

it.each([
  ['en', 'oh please Stop it'],
  ['fr', 'mais arrete !'],
  ['ru', 'stop'],
])('stops the run on a stop word anywhere in an interim result: %s "%s"', async (speechLanguage, transcript) => {
  const app = await startAppWithRun({ speechLanguage });

  app.speech.emit({ type: 'result', transcript, isFinal: false });

  expect(getMotionOps(app)).toEqual(['run', 'stop']);
});

it.each(['time to read', 'stopwatch', 'dur'])('ignores "%s" in English', async (transcript) => {
  const app = await startAppWithRun();

  app.speech.emit({ type: 'result', transcript, isFinal: true });

  expect(getMotionOps(app)).toEqual(['run']);
});

it.each([{ type: 'end' }, { type: 'error', code: 'nothingHeard' }])('is inactive after %j until it has restarted', async (event) => {
  const { speech, stores } = await startAppWithRun();

  speech.emit(event);
  expect(stores.voice.getState().isSpokenStopActive).toBe(false);
  await jest.advanceTimersByTimeAsync(200);
  expect(stores.voice.getState().isSpokenStopActive).toBe(true);
});

it('does not restart after an error that would recur', async () => {
  const { speech } = await startAppWithRun();

  speech.emit({ type: 'error', code: 'network' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(speech.isListening()).toBe(false);
});

it('closes the microphone when the run ends', async () => {
  const { speech, stores } = await startAppWithRun();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(speech.isListening()).toBe(false);
  expect(stores.voice.getState().isSpokenStopActive).toBe(false);
});
