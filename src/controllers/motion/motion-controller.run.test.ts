import { selectEmergencyStopNodeIds } from '@/stores/motion-state';
import {
  createScenario,
  getMotionCommands,
  getNode,
  getToastKey,
  startControllers,
  startRun,
} from '../../../test/support/start-controllers';

const RUN = { op: 'run', node: 'N1', dir: 'fwd', sec: 10 };
const STOP = { op: 'stop', node: 'N1' };

const getEmergencyStopNodeIds = ({ stores }) => [...selectEmergencyStopNodeIds(stores.motion.getState())];

async function startAppWithRun() {
  const app = await startControllers();
  await startRun(app);
  return app;
}

beforeEach(() => jest.useFakeTimers());

it('shows emergency stop for its node before run is written', async () => {
  const app = await startControllers();
  const nodeIdsAtWrite = [];
  app.link.writes.subscribe(() => nodeIdsAtWrite.push(...getEmergencyStopNodeIds(app)));

  await startRun(app);

  expect(nodeIdsAtWrite).toEqual(['N1']);
});

it('does not start behind the lock screen', async () => {
  const app = await startControllers(createScenario('locked'));

  await startRun(app);

  expect(getMotionCommands(app)).toEqual([]);
});

it('keeps the screen awake until the run ends', async () => {
  const { phone } = await startAppWithRun();

  expect(phone.keepAwakeTags.size).toBe(1);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(phone.keepAwakeTags.size).toBe(0);
});

it('writes stop at once and hides the button on emergency stop', async () => {
  const app = await startAppWithRun();

  app.controllers.motion.pressEmergencyStop('N1');

  expect(getMotionCommands(app)).toEqual([RUN, STOP]);
  expect(getEmergencyStopNodeIds(app)).toEqual([]);
});

it.each([['ignores', 699], ['accepts', 700]])('%s a first press %i ms after emergency stop', async (outcome, delayMs) => {
  const app = await startAppWithRun();
  app.controllers.motion.pressEmergencyStop('N1');
  await jest.advanceTimersByTimeAsync(delayMs);

  const releaseHold = app.controllers.motion.startHold(getNode(app, 'N1'), 'forward');

  expect(releaseHold !== null).toBe(outcome === 'accepts');
});

it('stops the motor when a late idle ends the run', async () => {
  const app = await startAppWithRun();

  app.gateway.emitFrame('{"evt":"state","node":"N1","motion":"idle"}');
  await jest.advanceTimersByTimeAsync(100);

  expect(getEmergencyStopNodeIds(app)).toEqual([]);
  expect(app.gateway.getMovingNodeIds()).toEqual([]);
});

it.each([
  ['idle of another node', app => app.gateway.stopMotor('N2')],
  ['an unknown motion value', app => app.gateway.emitFrame('{"evt":"state","node":"N1","motion":"calibrating"}')],
  ['stopHold', app => app.controllers.motion.stopHold()],
])('continues after %s', async (_, emitInput) => {
  const app = await startAppWithRun();

  emitInput(app);
  await jest.advanceTimersByTimeAsync(100);

  expect(getMotionCommands(app)).toEqual([RUN]);
});

it.each([-3_600_000, 0, 3_600_000])('ends at its deadline without idle, with the wall clock shifted by %i ms', async (offsetMs) => {
  const app = await startAppWithRun();
  app.gateway.reportsIdle = false;
  jest.setSystemTime(Date.now() + offsetMs);

  await jest.advanceTimersByTimeAsync(9900);
  expect(getMotionCommands(app)).toEqual([RUN]);
  await jest.advanceTimersByTimeAsync(100);
  expect(getMotionCommands(app)).toEqual([RUN, STOP]);
  expect(app.stores.motion.getState()).toEqual({ activeMotion: null, pendingStops: [] });
});

it('stops with a toast when the app leaves the foreground', async () => {
  const app = await startAppWithRun();

  app.lifecycle.setState('background');

  expect(getMotionCommands(app)).toEqual([RUN, STOP]);
  expect(getToastKey(app)).toBe('stoppedLeftApp');
});

it('stops a run that arrived without an acknowledgement', async () => {
  const app = await startControllers();
  app.gateway.lostAcknowledgementCount = 1;

  await startRun(app);
  await jest.advanceTimersByTimeAsync(2000);

  expect(getMotionCommands(app)).toEqual([RUN, STOP]);
  expect(app.gateway.getMovingNodeIds()).toEqual([]);
});

it('keeps emergency stop after link loss until it is pressed', async () => {
  const app = await startAppWithRun();

  app.gateway.setReachable(false);
  expect(getEmergencyStopNodeIds(app)).toEqual(['N1']);
  app.controllers.motion.pressEmergencyStop('N1');
  expect(getEmergencyStopNodeIds(app)).toEqual([]);
});
