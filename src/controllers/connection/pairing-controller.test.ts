import { createScenario, LAUNCH_MS, startControllers } from '../../../test/support/start-controllers';

async function startFreshInstall() {
  const app = await startControllers(createScenario('fresh'));
  await app.controllers.bluetoothAccess.requestPermission();
  return app;
}

/** Returns the pairing state once the longest handshake has ended. */
async function selectGateway({ controllers, stores }, { bleDeviceId, name }) {
  void controllers.pairing.selectGateway({ bleDeviceId, name, signalLevel: 'good' });
  await jest.advanceTimersByTimeAsync(31_000);
  return stores.pairing.getState();
}

beforeEach(() => jest.useFakeTimers());

it('reads the ID and firmware of the selected gateway', async () => {
  const app = await startFreshInstall();

  expect(await selectGateway(app, app.gateway)).toMatchObject({ status: 'identified', identity: { id: 'GW-7F21', firmware: '1.4' } });
});

it.each([[1, 'identified'], [2, 'failed']])('retries a failed connect once: %i failures end as %s', async (failureCount, status) => {
  const app = await startFreshInstall();
  app.link.failingConnectCount = failureCount;

  expect(await selectGateway(app, app.gateway)).toMatchObject({ status });
});

it('reports a device that never answers info as not a gateway', async () => {
  const app = await startFreshInstall();
  app.gateway.answersInfo = false;

  expect(await selectGateway(app, app.gateway)).toMatchObject({ status: 'failed', failure: 'notGateway' });
});

it('leaves no connection when cancelled during the attempt', async () => {
  const { controllers, gateway, stores } = await startFreshInstall();
  void controllers.pairing.selectGateway(gateway);
  await jest.advanceTimersByTimeAsync(100);

  controllers.pairing.cancelPairing();
  await jest.advanceTimersByTimeAsync(5000);

  expect(stores.pairing.getState()).toEqual({ status: 'idle' });
  expect(gateway.client).toBeNull();
});

describe('with a saved gateway', () => {
  it('stores a changed bleDeviceId and keeps the furniture', async () => {
    const simulation = createScenario();
    simulation.gateway.bleDeviceId = 'changed-device-id';
    const app = await startControllers(simulation);
    const { nodes } = app.stores.furniture.getState();

    await selectGateway(app, app.gateway);

    expect(app.stores.furniture.getState()).toMatchObject({ gateway: { bleDeviceId: 'changed-device-id' }, nodes });
  });

  it('refuses a gateway with another ID', async () => {
    const app = await startControllers();

    expect(await selectGateway(app, app.neighborGateway)).toMatchObject({ status: 'failed', failure: 'wrongGateway' });
  });

  it('returns to the saved gateway when cancelled', async () => {
    const app = await startControllers();
    await selectGateway(app, app.neighborGateway);

    app.controllers.pairing.cancelPairing();
    await jest.advanceTimersByTimeAsync(LAUNCH_MS);

    expect(app.gateway.client).not.toBeNull();
  });
});
