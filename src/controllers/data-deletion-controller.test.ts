import { createScenario, getToastKey, startControllers } from '../../test/support/start-controllers';

const getInstallId = ({ stores }) => stores.settings.getState().installId;
const getQueuedIds = ({ stores }) => stores.deletionQueue.getState().installIds;

/** Returns the deleted `installId` once the request has settled. */
async function deleteData(app) {
  const installId = getInstallId(app);
  await Promise.all([app.controllers.dataDeletion.deleteData(), jest.advanceTimersByTimeAsync(1000)]);
  return installId;
}

beforeEach(() => jest.useFakeTimers());

it('leaves no nickname, phrase, gateway ID or PIN record in either storage', async () => {
  const app = await startControllers(createScenario('locked'));

  await deleteData(app);

  expect([...app.storage.items.values()].join()).not.toMatch(/Living room|sofa|GW-7F21/i);
  expect(app.secureStorage.items.size).toBe(0);
});

it('resets the settings under a new installId', async () => {
  const app = await startControllers(createScenario('locked', { settings: { theme: 'dark', analyticsEnabled: true } }));

  const installId = await deleteData(app);

  expect(app.stores.settings.getState()).toMatchObject({ pinEnabled: false, theme: 'system', analyticsEnabled: false });
  expect(getInstallId(app)).not.toBe(installId);
});

it('opens the wizard before the service has answered', async () => {
  const { controllers, stores } = await startControllers();

  void controllers.dataDeletion.deleteData();

  expect(stores.setup.getState().isOpen).toBe(true);
});

it('sends the old installId although analytics is off', async () => {
  const app = await startControllers();

  const installId = await deleteData(app);

  expect(app.monitor.calls).toEqual([{ method: 'requestDeletion', installId }]);
  expect(getToastKey(app)).toBe('deletionSent');
});

it('keeps every refused request queued', async () => {
  const app = await startControllers();
  app.monitor.acceptsDeletion = false;

  const installIds = [await deleteData(app), await deleteData(app)];

  expect(getQueuedIds(app)).toEqual(installIds);
  expect(getToastKey(app)).toBe('deletionQueued');
});

it('sends a queued request at the next launch', async () => {
  const firstApp = await startControllers();
  firstApp.monitor.acceptsDeletion = false;
  const installId = await deleteData(firstApp);
  firstApp.stopControllers();

  firstApp.monitor.acceptsDeletion = true;
  const app = await startControllers(firstApp);

  expect(app.monitor.calls).toMatchObject([{ installId }, { installId }]);
  expect(getQueuedIds(app)).toEqual([]);
});

it('sends and queues nothing in a build without monitoring URLs', async () => {
  const app = await startControllers();
  app.monitor.isConfigured = false;

  await deleteData(app);

  expect(app.monitor.calls).toEqual([]);
  expect(getQueuedIds(app)).toEqual([]);
  expect(getToastKey(app)).toBe('deletionLocalOnly');
});

it('keeps the PIN lock and reports the failure if storage cannot be written', async () => {
  const app = await startControllers(createScenario('locked'));
  app.storage.failsWrites = true;

  await deleteData(app);

  expect(app.stores.lock.getState().status).toBe('locked');
  expect(getToastKey(app)).toBe('saveFailed');
});
