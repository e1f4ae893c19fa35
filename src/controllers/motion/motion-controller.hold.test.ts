import { createScenario, getMotionCommands, getNode, startControllers } from '../../../test/support/start-controllers';

const MOVE = { op: 'move', node: 'N1', dir: 'fwd', ms: 400 };
const STOP = { op: 'stop', node: 'N1' };

function pressPad(app, nodeId = 'N1', direction = 'forward') {
  return app.controllers.motion.startHold(getNode(app, nodeId), direction);
}

/** Holds Forward of N1 until its first `move` is acknowledged. */
async function startAppWithHold() {
  const app = await startControllers();
  const releasePad = pressPad(app);
  await jest.advanceTimersByTimeAsync(50);
  return { ...app, releasePad };
}

beforeEach(() => jest.useFakeTimers());

describe('start', () => {
  it('writes the first move before haptics and rendering', async () => {
    const app = await startControllers();
    const effects = [];
    app.link.writes.subscribe(() => effects.push('write'));
    app.stores.motion.subscribe(() => effects.push('render'));
    jest.spyOn(app.services.haptics, 'play').mockImplementation(() => effects.push('haptics'));

    pressPad(app);

    expect(effects).toEqual(['write', 'render', 'haptics']);
  });

  it.each([
    [false, 'backward', 'back'],
    [true, 'forward', 'back'],
    [true, 'backward', 'fwd'],
  ])('with isDirectionReversed=%s writes %s as %s', async (isDirectionReversed, direction, dir) => {
    const app = await startControllers(createScenario('configured', { nodes: [{ isDirectionReversed }] }));

    pressPad(app, 'N1', direction);

    expect(getMotionCommands(app)).toEqual([{ ...MOVE, dir }]);
  });

  it.each([
    ['the gateway is not connected', app => app.gateway.dropLink()],
    ['the node is offline', app => app.gateway.setNodeOnline('N1', false)],
    ['the app is inactive', app => app.lifecycle.setState('inactive')],
    ['the app is locked', app => app.stores.lock.setState({ status: 'locked' })],
  ])('ignores a press while %s', async (_, blockMotion) => {
    const app = await startControllers();
    blockMotion(app);
    await jest.advanceTimersByTimeAsync(50);

    expect(pressPad(app)).toBeNull();
    expect(getMotionCommands(app)).toEqual([]);
  });
});

describe('while held', () => {
  it('repeats move every 150 ms', async () => {
    const app = await startControllers();
    const pressTimeMs = performance.now();

    pressPad(app);
    await jest.advanceTimersByTimeAsync(500);

    expect(app.link.sentFrames.slice(-4)).toEqual(
      [0, 150, 300, 450].map(offsetMs => ({ timeMs: pressTimeMs + offsetMs, text: JSON.stringify(MOVE) })),
    );
  });

  it('renews the lease in time while the round trip varies between 0 and 200 ms', async () => {
    const app = await startAppWithHold();

    for (let index = 0; index < 100; index += 1) {
      app.link.roundTripMs = index * 73 % 201;
      await jest.advanceTimersByTimeAsync(100);
    }

    expect(app.gateway.motorLog).toMatchObject([{ isRunning: true }]);
  });

  it('continues after idle, which may answer an earlier stop', async () => {
    const { gateway } = await startAppWithHold();

    gateway.emitFrame('{"evt":"state","node":"N1","motion":"idle"}');
    await jest.advanceTimersByTimeAsync(1000);

    expect(gateway.getMovingNodeIds()).toEqual(['N1']);
  });

  it('sends nothing on a tick that fires more than 400 ms after the previous one', async () => {
    const app = await startAppWithHold();
    const getTimeMs = performance.now.bind(performance);
    jest.spyOn(performance, 'now').mockImplementation(() => getTimeMs() + 300);

    await jest.advanceTimersByTimeAsync(150);
    expect(getMotionCommands(app)).toEqual([MOVE]);
    await jest.advanceTimersByTimeAsync(150);
    expect(getMotionCommands(app)).toEqual([MOVE, MOVE]);
  });

  it('keeps the screen awake until release', async () => {
    const { phone, releasePad } = await startAppWithHold();

    expect(phone.keepAwakeTags.size).toBe(1);
    releasePad();
    expect(phone.keepAwakeTags.size).toBe(0);
  });
});

describe('end', () => {
  it.each([
    ['release', app => app.releasePad()],
    ['stopHold', app => app.controllers.motion.stopHold()],
    ['the inactive state', app => app.lifecycle.setState('inactive')],
    ['backgrounding', app => app.lifecycle.setState('background')],
    ['link loss', app => app.gateway.dropLink()],
    ['Bluetooth turning off', app => app.bluetooth.setState('off')],
    ['the controllers stopping', app => app.stopControllers()],
  ])('writes stop at once on %s, and nothing after it', async (_, endHold) => {
    const app = await startAppWithHold();

    endHold(app);
    expect(getMotionCommands(app)).toEqual([MOVE, STOP]);
    await jest.advanceTimersByTimeAsync(5000);
    expect(getMotionCommands(app)).toEqual([MOVE, STOP]);
  });

  it('writes one stop after an error event, although that stop is refused too', async () => {
    const app = await startControllers();
    app.gateway.nodes.set('N1', false);

    pressPad(app);
    await jest.advanceTimersByTimeAsync(5000);

    expect(getMotionCommands(app)).toEqual([MOVE, STOP]);
  });

  it('writes one stop after an unacknowledged move, although that stop fails too', async () => {
    const app = await startControllers();
    app.gateway.isResponsive = false;

    pressPad(app);
    await jest.advanceTimersByTimeAsync(5000);

    expect(getMotionCommands(app)).toEqual([MOVE, STOP]);
  });

  it('stops after 60 s without a release event', async () => {
    const { gateway } = await startAppWithHold();

    await jest.advanceTimersByTimeAsync(59_900);
    expect(gateway.getMovingNodeIds()).toEqual(['N1']);
    await jest.advanceTimersByTimeAsync(150);
    expect(gateway.getMovingNodeIds()).toEqual([]);
  });

  it('ends a screen reader step after one move', async () => {
    const app = await startControllers();

    app.controllers.motion.startStep(getNode(app, 'N1'), 'forward');
    await jest.advanceTimersByTimeAsync(400);

    expect(getMotionCommands(app)).toEqual([MOVE, STOP]);
  });
});

describe('second press', () => {
  it('stops the previous node first', async () => {
    const app = await startAppWithHold();

    pressPad(app, 'N2');
    await jest.advanceTimersByTimeAsync(100);

    expect(getMotionCommands(app)).toEqual([MOVE, STOP, { ...MOVE, node: 'N2' }]);
  });

  it('ignores the release of the superseded press', async () => {
    const app = await startAppWithHold();
    pressPad(app, 'N1', 'backward');

    app.releasePad();
    await jest.advanceTimersByTimeAsync(1000);

    expect(app.gateway.motors.get('N1')).toMatchObject({ direction: 'back' });
  });
});
