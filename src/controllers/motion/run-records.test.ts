import { getRemainingMs } from '@/lib/time';
import { selectFailedStop } from '@/stores/motion-state';
import { TEST_PIN } from '../../../dev/scenarios';
import {
  crashControllers,
  createScenario,
  getMotionCommands,
  getToastKey,
  launchControllers,
  startControllers,
  startRun,
} from '../../../test/support/start-controllers';

const HOUR_MS = 3_600_000;

const getFailedStop = ({ stores }) => selectFailedStop(stores.motion.getState(), 'N1');

async function crashDuringRun(scenarioName = 'configured') {
  const app = await startControllers(createScenario(scenarioName));
  await app.controllers.lock.verifyPin(TEST_PIN);
  await startRun(app);
  crashControllers(app);
  await jest.advanceTimersByTimeAsync(1000 - app.link.roundTripMs);
  return app;
}

beforeEach(() => jest.useFakeTimers());

it('stores the node ID and endsAt before run is written', async () => {
  const app = await startControllers();
  const endsAt = Date.now() + 10_000;
  const runsAtWrite = [];
  app.link.writes.subscribe(() => runsAtWrite.push(...JSON.parse(app.storage.getItem('divan.runs')).runs));

  await startRun(app);

  expect(runsAtWrite).toEqual([{ nodeId: 'N1', endsAt }]);
});

it('does not start a run that cannot be stored', async () => {
  const app = await startControllers();
  app.storage.failsWrites = true;

  await startRun(app);

  expect(getMotionCommands(app)).toEqual([]);
  expect(getToastKey(app)).toBe('saveFailed');
});

it('removes the record once the stop is confirmed', async () => {
  const app = await startControllers();
  await startRun(app);

  app.controllers.motion.pressEmergencyStop('N1');
  await jest.advanceTimersByTimeAsync(100);

  expect(app.stores.runs.getState().runs).toEqual([]);
});

describe('launch after a crash', () => {
  it.each(['configured', 'locked'])('stops the motor in the %s scenario', async (scenarioName) => {
    const simulation = await crashDuringRun(scenarioName);

    expect(simulation.gateway.getMovingNodeIds()).toEqual(['N1']);
    await startControllers(simulation);
    expect(simulation.gateway.getMovingNodeIds()).toEqual([]);
  });

  it('shows the notice with the remaining time of the run', async () => {
    const app = launchControllers(await crashDuringRun());

    expect(getRemainingMs(getFailedStop(app).deadline)).toBe(9000);
  });

  it('caps the remaining time at 60 s if the clock was set back', async () => {
    const simulation = await crashDuringRun();
    jest.setSystemTime(Date.now() - HOUR_MS);

    expect(getRemainingMs(getFailedStop(launchControllers(simulation)).deadline)).toBe(60_000);
  });

  it('stops the motor if the clock was set forward past the deadline', async () => {
    const simulation = await crashDuringRun();
    jest.setSystemTime(Date.now() + HOUR_MS);

    const { gateway } = await startControllers(simulation);

    expect(gateway.getMovingNodeIds()).toEqual([]);
  });

  it('stops a motor that outlasts the stored deadline because its run was delivered late', async () => {
    const app = await startControllers();
    app.link.roundTripMs = 900;
    await startRun(app);
    crashControllers(app);
    app.link.roundTripMs = 30;
    await jest.advanceTimersByTimeAsync(9000);

    launchControllers(app);
    await jest.advanceTimersByTimeAsync(300);

    expect(app.gateway.getMovingNodeIds()).toEqual([]);
  });

  it('ends the notice at the deadline, and the undelivered stop 60 s after the launch', async () => {
    const simulation = await crashDuringRun();
    simulation.gateway.setReachable(false);
    const app = launchControllers(simulation);

    await jest.advanceTimersByTimeAsync(9000);
    expect(getFailedStop(app)).toBeNull();
    await jest.advanceTimersByTimeAsync(51_000);
    expect(app.stores.motion.getState().pendingStops).toEqual([]);
  });

  it('shows no notice for a run whose deadline has passed', async () => {
    const simulation = await crashDuringRun();
    simulation.gateway.setReachable(false);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(getFailedStop(await startControllers(simulation))).toBeNull();
  });
});
