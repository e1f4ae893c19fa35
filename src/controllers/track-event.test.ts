import { createScenario, startControllers, startRun } from '../../test/support/start-controllers';

beforeEach(() => jest.useFakeTimers());

it('sends no event by default', async () => {
  const app = await startControllers();

  await startRun(app);

  expect(app.monitor.calls).toEqual([]);
});

it('sends only the installId and the event name while analytics is on', async () => {
  const app = await startControllers(createScenario('configured', { settings: { analyticsEnabled: true } }));
  const { installId } = app.stores.settings.getState();

  await startRun(app);

  expect(app.monitor.calls.map(call => call.event)).toEqual([{ installId, name: 'app_opened' }, { installId, name: 'run_started' }]);
});
