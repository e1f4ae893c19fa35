import { getRemainingMs } from '@/lib/time';
import { TEST_PIN } from '../../dev/scenarios';
import { createScenario, getToastKey, LAUNCH_MS, startControllers } from '../../test/support/start-controllers';

const OTHER_PIN = '975310';
const HOUR_MS = 3_600_000;

const getStatus = ({ stores }) => stores.lock.getState().status;
const getLockoutMs = ({ stores }) => getRemainingMs(stores.lock.getState().lockoutDeadline ?? 0);
const getStoredRecord = ({ secureStorage }) => JSON.parse(secureStorage.getItem('divan.pin'));

async function startLockedApp(failedAttemptCount = 0) {
  const app = await startControllers(createScenario('locked'));
  for (let index = 0; index < failedAttemptCount; index += 1)
    await app.controllers.lock.verifyPin(OTHER_PIN);
  return app;
}

async function startUnlockedApp() {
  const app = await startLockedApp();
  await app.controllers.lock.verifyPin(TEST_PIN);
  return app;
}

function restartApp(app) {
  app.stopControllers();
  return startControllers(app);
}

/** Timers and the monotonic clock pause while the phone sleeps, so only the wall clock moves. */
async function suspendApp({ lifecycle }, elapsedMs) {
  lifecycle.setState('background');
  jest.setSystemTime(Date.now() + elapsedMs);
  lifecycle.setState('active');
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());

describe('lock', () => {
  it('is locked at a cold start until the correct PIN is entered', async () => {
    const app = await startLockedApp(1);

    expect(getStatus(app)).toBe('locked');
    await app.controllers.lock.verifyPin(TEST_PIN);
    expect(getStatus(app)).toBe('unlocked');
  });

  it.each([['unlocked', 59_999], ['locked', 60_000], ['locked', -1]])('is %s after %i ms in the background', async (status, elapsedMs) => {
    const app = await startUnlockedApp();

    await suspendApp(app, elapsedMs);

    expect(getStatus(app)).toBe(status);
  });

  it.each([
    ['missing', storage => storage.items.clear()],
    ['invalid', storage => storage.setItem('divan.pin', '{}')],
  ])('accepts no PIN while its record is %s', async (_, damageRecord) => {
    const simulation = createScenario('locked');
    damageRecord(simulation.secureStorage);
    const app = await startControllers(simulation);

    expect(await app.controllers.lock.verifyPin(TEST_PIN)).toBe('blocked');
    expect(getStatus(app)).toBe('unreadable');
  });

  it('recovers on Retry after a failed read', async () => {
    const simulation = createScenario('locked');
    simulation.secureStorage.failsReads = true;
    const { controllers, secureStorage } = await startControllers(simulation);

    secureStorage.failsReads = false;
    await controllers.lock.loadRecord();

    expect(await controllers.lock.verifyPin(TEST_PIN)).toBe('correct');
  });

  it('ignores a record left by an earlier installation', async () => {
    const simulation = createScenario('locked');
    simulation.storage.items.clear();

    expect(getStatus(await startControllers(simulation))).toBe('unlocked');
  });
});

describe('lockout', () => {
  it('blocks even the correct PIN for 30 s after five wrong ones', async () => {
    const { controllers } = await startLockedApp(5);

    await jest.advanceTimersByTimeAsync(29_999);
    expect(await controllers.lock.verifyPin(TEST_PIN)).toBe('blocked');
    await jest.advanceTimersByTimeAsync(1);
    expect(await controllers.lock.verifyPin(TEST_PIN)).toBe('correct');
  });

  it('counts failed attempts across a restart', async () => {
    const app = await restartApp(await startLockedApp(4));

    await app.controllers.lock.verifyPin(OTHER_PIN);

    expect(getLockoutMs(app)).toBe(30_000);
  });

  it('resets the count on the correct PIN', async () => {
    const app = await startLockedApp(4);

    await app.controllers.lock.verifyPin(TEST_PIN);

    expect(getStoredRecord(app).failedAttempts).toBe(0);
  });

  it('checks one PIN at a time', async () => {
    const { controllers: { lock } } = await startLockedApp();

    expect(await Promise.all([lock.verifyPin(OTHER_PIN), lock.verifyPin(TEST_PIN)])).toEqual(['wrong', 'blocked']);
  });

  it('is not shortened by a restart', async () => {
    const app = await restartApp(await startLockedApp(5));

    expect(getLockoutMs(app)).toBe(30_000 - LAUNCH_MS);
  });

  it('is not extended past 30 s by a clock that was set back before a restart', async () => {
    const app = await startLockedApp(5);

    jest.setSystemTime(Date.now() - HOUR_MS);

    expect(getLockoutMs(await restartApp(app))).toBe(30_000 - LAUNCH_MS);
  });

  it('is not extended by a clock that was set back in the background', async () => {
    const app = await startLockedApp(5);
    await jest.advanceTimersByTimeAsync(10_000);

    await suspendApp(app, -HOUR_MS);

    expect(getLockoutMs(app)).toBe(20_000);
  });

  it('counts the time that the phone was asleep', async () => {
    const app = await startLockedApp(5);

    await suspendApp(app, 20_000);

    expect(getLockoutMs(app)).toBe(10_000);
  });
});

describe('setting', () => {
  it('locks the next launch with the saved PIN', async () => {
    const firstApp = await startControllers();
    await firstApp.controllers.lock.savePin(OTHER_PIN);

    const app = await restartApp(firstApp);

    expect(getStatus(app)).toBe('locked');
    expect(await app.controllers.lock.verifyPin(OTHER_PIN)).toBe('correct');
  });

  it('salts the hash anew on each save', async () => {
    const app = await startUnlockedApp();
    const { pinHash } = getStoredRecord(app);

    await app.controllers.lock.savePin(TEST_PIN);

    expect(getStoredRecord(app).pinHash).not.toBe(pinHash);
  });

  it('stays off, with a toast, if the record cannot be stored', async () => {
    const app = await startControllers();
    app.secureStorage.failsWrites = true;

    await app.controllers.lock.savePin(OTHER_PIN);

    expect(app.stores.settings.getState().pinEnabled).toBe(false);
    expect(getToastKey(app)).toBe('saveFailed');
  });

  it('reports a changed PIN as saved even if the settings cannot be written', async () => {
    const { controllers, storage } = await startUnlockedApp();
    storage.failsWrites = true;

    expect(await controllers.lock.savePin(OTHER_PIN)).toBe(true);
    expect(await controllers.lock.verifyPin(OTHER_PIN)).toBe('correct');
  });

  it('removes the record when turned off', async () => {
    const app = await startUnlockedApp();

    app.controllers.lock.disablePin();

    expect(getStoredRecord(app)).toBeNull();
    expect(getStatus(await restartApp(app))).toBe('unlocked');
  });
});
