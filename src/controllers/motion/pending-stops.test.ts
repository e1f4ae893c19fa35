import { selectFailedStop } from '@/stores/motion-state';
import { getMotionCommands, getNode, LAUNCH_MS, startControllers, startRun } from '../../../test/support/start-controllers';

const STOP = { op: 'stop', node: 'N1' };

const getPendingNodeIds = ({ stores }) => stores.motion.getState().pendingStops.map(stop => stop.nodeId);
const isNoticeShown = ({ stores }) => selectFailedStop(stores.motion.getState(), 'N1') !== null;

/** Presses emergency stop during a run of N1. The frame log starts with that press. */
async function stopRun({ ignoredStopCount = 0, failingWriteCount = 0, isReachable = true } = {}) {
  const app = await startControllers();
  await startRun(app);
  app.gateway.setReachable(isReachable);
  app.gateway.ignoredStopCount = ignoredStopCount;
  app.link.failingWriteCount = failingWriteCount;
  app.link.sentFrames.length = 0;
  app.controllers.motion.pressEmergencyStop('N1');
  return app;
}

beforeEach(() => jest.useFakeTimers());

describe('attempts', () => {
  it('writes a confirmed stop once', async () => {
    const app = await stopRun();

    await jest.advanceTimersByTimeAsync(2000);

    expect(getMotionCommands(app)).toEqual([STOP]);
    expect(getPendingNodeIds(app)).toEqual([]);
  });

  it('writes a stop without effect three times, 300 ms apart', async () => {
    const { link } = await stopRun({ ignoredStopCount: Infinity });
    const pressTimeMs = performance.now();

    await jest.advanceTimersByTimeAsync(5000);

    expect(link.sentFrames.map(frame => frame.timeMs - pressTimeMs)).toEqual([0, 300, 600]);
  });

  it('writes the stop first after a verified reconnect', async () => {
    const { gateway, link } = await stopRun({ isReachable: false });
    await jest.advanceTimersByTimeAsync(3000);

    gateway.setReachable(true);
    await jest.advanceTimersByTimeAsync(LAUNCH_MS);

    expect(link.getSentCommands()).toEqual([{ op: 'info' }, STOP, { op: 'discover' }]);
  });

  it('repeats an unacknowledged stop in spite of an idle', async () => {
    const { gateway } = await stopRun({ failingWriteCount: 1 });

    gateway.emitFrame('{"evt":"state","node":"N1","motion":"idle"}');
    await jest.advanceTimersByTimeAsync(400);

    expect(gateway.getMovingNodeIds()).toEqual([]);
  });

  it('ends at the deadline of the run', async () => {
    const app = await stopRun({ isReachable: false });

    await jest.advanceTimersByTimeAsync(9900);
    expect(getPendingNodeIds(app)).toEqual(['N1']);
    await jest.advanceTimersByTimeAsync(100);
    expect(getPendingNodeIds(app)).toEqual([]);
  });
});

describe('new motion', () => {
  it('does not stop a new run of the same node', async () => {
    const app = await stopRun({ ignoredStopCount: 1 });
    await jest.advanceTimersByTimeAsync(100);

    await startRun(app);
    await jest.advanceTimersByTimeAsync(2000);

    expect(app.gateway.getMovingNodeIds()).toEqual(['N1']);
    expect(getPendingNodeIds(app)).toEqual([]);
  });

  it('starts only after an unacknowledged stop was written again', async () => {
    const app = await stopRun({ failingWriteCount: 1 });
    await jest.advanceTimersByTimeAsync(100);

    await startRun(app, 'N2');

    expect(getMotionCommands(app)).toMatchObject([STOP, STOP, { op: 'run', node: 'N2' }]);
  });

  it('does not start if the stop before it fails', async () => {
    const app = await startControllers();
    await startRun(app);
    app.link.failingWriteCount = 1;

    app.controllers.motion.startHold(getNode(app, 'N2'), 'forward');
    await jest.advanceTimersByTimeAsync(2000);

    expect(getMotionCommands(app).filter(command => command.op === 'move')).toEqual([]);
  });
});

describe('notice', () => {
  it('appears after the third attempt stayed unconfirmed', async () => {
    const app = await stopRun({ ignoredStopCount: Infinity });

    await jest.advanceTimersByTimeAsync(599);
    expect(isNoticeShown(app)).toBe(false);
    await jest.advanceTimersByTimeAsync(301);
    expect(isNoticeShown(app)).toBe(true);
  });

  it.each([['a failed write', { failingWriteCount: 1 }], ['link loss', { isReachable: false }]])('appears after %s', async (_, faults) => {
    const app = await stopRun(faults);

    await jest.advanceTimersByTimeAsync(0);

    expect(isNoticeShown(app)).toBe(true);
  });

  it('appears after an error event', async () => {
    const app = await stopRun({ ignoredStopCount: 1 });

    app.gateway.emitFrame('{"evt":"error","code":"NODE_OFFLINE","node":"N1"}');
    await jest.advanceTimersByTimeAsync(50);

    expect(isNoticeShown(app)).toBe(true);
  });

  it('disappears on a later idle', async () => {
    const app = await stopRun({ ignoredStopCount: Infinity });
    await jest.advanceTimersByTimeAsync(2000);

    app.gateway.stopMotor('N1');
    await jest.advanceTimersByTimeAsync(50);

    expect(isNoticeShown(app)).toBe(false);
  });
});
