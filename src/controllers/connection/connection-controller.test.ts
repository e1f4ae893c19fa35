import { createScenario, getNode, LAUNCH_MS, startControllers, startRun } from '../../../test/support/start-controllers';

const getStatus = ({ stores }) => stores.connection.getState().status;

async function startWithOutage(outageMs) {
  const app = await startControllers();
  app.gateway.setReachable(false);
  await jest.advanceTimersByTimeAsync(outageMs);
  return app;
}

beforeEach(() => jest.useFakeTimers());

describe('launch', () => {
  it('connects to the saved gateway with info, then discover', async () => {
    const app = await startControllers();

    expect(getStatus(app)).toBe('connected');
    expect(app.gateway.receivedCommands).toEqual([{ op: 'info' }, { op: 'discover' }]);
  });

  it('stores the current firmware and the time of contact', async () => {
    jest.setSystemTime(new Date('2027-03-01T09:00:00Z'));
    const simulation = createScenario();
    simulation.gateway.firmware = '2.0';

    const { stores } = await startControllers(simulation);

    expect(stores.furniture.getState().gateway).toMatchObject({ firmware: '2.0', lastSeenAt: expect.stringContaining('2027-03-01T09:00') });
  });

  it('makes no attempt without the Bluetooth permission', async () => {
    const simulation = createScenario();
    simulation.permissions.statuses.bluetooth = 'denied';

    const { link } = await startControllers(simulation);

    expect(link.connectCount).toBe(0);
  });
});

describe('link loss', () => {
  it('makes the first attempt at once', async () => {
    const app = await startControllers();

    app.gateway.dropLink();
    expect(getStatus(app)).toBe('reconnecting');
    await jest.advanceTimersByTimeAsync(LAUNCH_MS);

    expect(getStatus(app)).toBe('connected');
  });

  it('makes an attempt every 5 s for 60 s, then no more', async () => {
    const { gateway, link, stores } = await startControllers();
    link.connectCount = 0;
    link.failingConnectCount = Infinity;

    gateway.dropLink();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(link.connectCount).toBe(12);
    expect(stores.connection.getState()).toEqual({ status: 'failed', failure: 'unreachable' });
  });

  it('cancels a connect call that never completes before the next attempt', async () => {
    const app = await startControllers();
    app.link.isConnectHanging = true;

    app.gateway.dropLink();
    await jest.advanceTimersByTimeAsync(60_100);

    expect(getStatus(app)).toBe('failed');
    expect(app.link.overlappingConnectCount).toBe(0);
  });

  it('lets an attempt finish whose service discovery takes 8 s', async () => {
    const app = await startControllers();
    const connect = app.link.connect.bind(app.link);
    app.link.connect = (...args) => connect(...args).then(() => new Promise(resolve => setTimeout(resolve, 8000)));

    app.gateway.dropLink();
    await jest.advanceTimersByTimeAsync(8000 + LAUNCH_MS);

    expect(getStatus(app)).toBe('connected');
  });

  it('connects on Retry', async () => {
    const app = await startWithOutage(61_000);
    app.gateway.setReachable(true);

    app.controllers.connection.retryConnection();
    await jest.advanceTimersByTimeAsync(LAUNCH_MS);

    expect(getStatus(app)).toBe('connected');
  });

  it.each([[1, 0], [2, 1]])('answers %i consecutive failed writes with %i reconnects', async (failureCount, reconnectCount) => {
    const app = await startControllers();
    app.link.failingWriteCount = failureCount;

    app.controllers.motion.startHold(getNode(app, 'N1'), 'forward');
    await jest.advanceTimersByTimeAsync(LAUNCH_MS);

    expect(app.link.connectCount).toBe(1 + reconnectCount);
  });

  it('shows one toast for consecutive failed writes', async () => {
    const app = await startControllers();
    const toastKeys = [];
    app.stores.toast.subscribe(({ toast }) => toastKeys.push(toast.key));
    app.gateway.isResponsive = false;

    app.controllers.motion.startHold(getNode(app, 'N1'), 'forward');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(toastKeys).toEqual(['notDelivered']);
  });
});

describe('bluetooth', () => {
  it('makes no attempt while it is off', async () => {
    const app = await startControllers();

    app.bluetooth.setState('off');
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getStatus(app)).toBe('disconnected');
    expect(app.link.connectCount).toBe(1);
  });

  it('restarts the 60 s window when it is turned on', async () => {
    const app = await startWithOutage(61_000);

    app.bluetooth.setState('off');
    app.bluetooth.setState('on');
    await jest.advanceTimersByTimeAsync(59_000);

    expect(getStatus(app)).toBe('reconnecting');
  });
});

describe('background', () => {
  it('disconnects after the stop of a hold was delivered', async () => {
    const app = await startControllers();
    app.controllers.motion.startHold(getNode(app, 'N1'), 'forward');

    app.lifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(100);

    expect(app.gateway.receivedCommands.at(-1)).toEqual({ op: 'stop', node: 'N1' });
    expect(app.gateway.client).toBeNull();
  });

  it('stays connected until no stop is pending', async () => {
    const app = await startControllers();
    await startRun(app);
    app.gateway.ignoredStopCount = 1;

    app.lifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(200);
    expect(getStatus(app)).toBe('connected');
    await jest.advanceTimersByTimeAsync(200);
    expect(getStatus(app)).toBe('disconnected');
  });

  it('stays connected during a system prompt that the app opened', async () => {
    const app = await startControllers();

    const request = app.controllers.bluetoothAccess.requestPermission();
    app.lifecycle.setState('background');
    await request;

    expect(getStatus(app)).toBe('connected');
  });

  it('restarts the 60 s window on return', async () => {
    const app = await startWithOutage(50_000);

    app.lifecycle.setState('background');
    app.lifecycle.setState('active');
    await jest.advanceTimersByTimeAsync(59_000);

    expect(getStatus(app)).toBe('reconnecting');
  });

  it('restarts the 60 s window on a return during a handshake', async () => {
    const app = await startWithOutage(50_000);
    app.gateway.answersInfo = false;
    app.gateway.setReachable(true);
    await jest.advanceTimersByTimeAsync(1000);

    app.lifecycle.setState('background');
    app.lifecycle.setState('active');
    await jest.advanceTimersByTimeAsync(58_000);

    expect(getStatus(app)).toBe('reconnecting');
  });
});
