import { createScenario, startControllers } from '../../../test/support/start-controllers';

beforeEach(() => jest.useFakeTimers());

it('observes the adapter on iOS only once the permission is granted', async () => {
  const simulation = createScenario('fresh');
  simulation.permissions.bluetoothPermissionKind = 'bluetooth';
  const { bluetooth, controllers } = await startControllers(simulation);

  expect(bluetooth.changes.getListenerCount()).toBe(0);
  await controllers.bluetoothAccess.requestPermission();
  expect(bluetooth.changes.getListenerCount()).toBe(1);
});

it('keeps a denial that the check on Android reports as requestable', async () => {
  const { controllers, permissions, stores } = await startControllers(createScenario('fresh'));
  permissions.promptAnswer = 'denied';
  await controllers.bluetoothAccess.requestPermission();

  permissions.statuses.bluetooth = 'requestable';
  await controllers.bluetoothAccess.checkPermission();

  expect(stores.bluetoothAccess.getState().permission).toBe('denied');
});

it('checks the permission without a prompt on return to the foreground', async () => {
  const { lifecycle, permissions, stores } = await startControllers(createScenario('fresh'));

  lifecycle.setState('background');
  permissions.statuses.bluetooth = 'granted';
  lifecycle.setState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(stores.bluetoothAccess.getState().permission).toBe('granted');
  expect(permissions.requestedNames).toEqual([]);
});
