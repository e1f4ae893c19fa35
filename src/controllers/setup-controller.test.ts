import { createScenario, getToastKey, LAUNCH_MS, startControllers } from '../../test/support/start-controllers';

const SOFA_DRAFT = { id: 'N1', nickname: 'Corner Sofa', furnitureType: 'sofa', isSelected: true };

const getStep = ({ stores }) => stores.setup.getState().step;

async function confirmGateway({ controllers: { setup } }, { bleDeviceId, name }) {
  void setup.selectGateway({ bleDeviceId, name, signalLevel: 'good' });
  await jest.advanceTimersByTimeAsync(LAUNCH_MS);
  setup.confirmGateway('Living room');
}

async function startAtPermissionGate(simulation = createScenario('fresh')) {
  const app = await startControllers(simulation);
  await app.controllers.setup.submitWelcome();
  return app;
}

async function startAtNodesStep() {
  const app = await startAtPermissionGate();
  await app.controllers.setup.submitPermission();
  await confirmGateway(app, app.gateway);
  app.controllers.setup.saveNodeDraft(SOFA_DRAFT);
  return app;
}

beforeEach(() => jest.useFakeTimers());

describe('bluetooth steps', () => {
  it.each([['fresh', true], ['empty', false]])('opens at launch only without a gateway: %s scenario', async (scenarioName, isOpen) => {
    const { stores } = await startControllers(createScenario(scenarioName));

    expect(stores.setup.getState()).toMatchObject({ isOpen, step: 'welcome' });
  });

  it('shows the permission gate before the system prompt', async () => {
    const app = await startAtPermissionGate();

    expect(getStep(app)).toBe('permission');
    expect(app.permissions.requestedNames).toEqual([]);
  });

  it.each([['scan', 'granted'], ['permission', 'denied']])('shows the %s step once the permission is %s', async (step, answer) => {
    const app = await startAtPermissionGate();
    app.permissions.promptAnswer = answer;

    await app.controllers.setup.submitPermission();

    expect(getStep(app)).toBe(step);
  });

  it.each([['scan', 'on'], ['welcome', 'off']])('reopens at the %s step with Bluetooth %s', async (step, adapterState) => {
    const { bluetooth, controllers, stores } = await startAtNodesStep();
    controllers.setup.leaveWizard();
    bluetooth.setState(adapterState);

    controllers.setup.openWizard();

    expect(stores.setup.getState()).toMatchObject({ isOpen: true, step });
  });

  it('asks Android to turn Bluetooth on once it has the permission', async () => {
    const app = await startAtPermissionGate();
    app.bluetooth.setState('off');

    await app.controllers.setup.submitPermission();

    expect(app.bluetooth.state).toBe('on');
  });

  it('waits at step 1 on iOS until the user turns Bluetooth on', async () => {
    const simulation = createScenario('fresh');
    Object.assign(simulation.bluetooth, { state: 'off', requestEnable: null });
    const app = await startAtPermissionGate(simulation);

    await app.controllers.setup.submitPermission();
    expect(getStep(app)).toBe('welcome');
    app.bluetooth.setState('on');
    expect(getStep(app)).toBe('scan');
  });
});

describe('finish', () => {
  it('saves the gateway and the selected nodes in one write', async () => {
    const { controllers, storage, stores } = await startAtNodesStep();
    controllers.setup.saveNodeDraft({ ...SOFA_DRAFT, id: 'N2', isSelected: false });
    storage.onWrite = jest.fn();

    controllers.setup.finishSetup();

    expect(storage.onWrite).toHaveBeenCalledTimes(1);
    expect(stores.furniture.getState()).toMatchObject({
      gateway: { id: 'GW-7F21', nickname: 'Living room' },
      nodes: [{ id: 'N1', gatewayId: 'GW-7F21', nickname: 'Corner Sofa', furnitureType: 'sofa', voiceRunSeconds: 10 }],
    });
  });

  it('closes the wizard and keeps the connection', async () => {
    const { controllers, stores } = await startAtNodesStep();

    controllers.setup.finishSetup();

    expect(stores.setup.getState().isOpen).toBe(false);
    expect(stores.connection.getState().status).toBe('connected');
  });

  it('keeps the input and shows a toast if the write fails', async () => {
    const app = await startAtNodesStep();
    app.storage.failsWrites = true;

    app.controllers.setup.finishSetup();

    expect(app.stores.setup.getState()).toMatchObject({ isOpen: true, nodeDrafts: [SOFA_DRAFT] });
    expect(getToastKey(app)).toBe('saveFailed');
  });
});

describe('interruption', () => {
  it('leaves no record, connection or running motor when the wizard is left', async () => {
    const { controllers, gateway, storage } = await startAtNodesStep();
    controllers.motion.startHold({ id: 'N1', isDirectionReversed: false }, 'forward');

    controllers.setup.leaveWizard();
    await jest.advanceTimersByTimeAsync(100);

    expect(storage.items.size).toBe(0);
    expect(gateway.client).toBeNull();
    expect(gateway.motorLog).toMatchObject([{ isRunning: true }, { isRunning: false }]);
  });

  it.each([
    ['Back', app => app.controllers.setup.openPreviousStep()],
    ['Bluetooth turning off', app => app.bluetooth.setState('off')],
    ['link loss', app => app.gateway.dropLink()],
    ['backgrounding', app => app.lifecycle.setState('background')],
  ])('keeps the input on %s', async (_, interruptSetup) => {
    const app = await startAtNodesStep();

    interruptSetup(app);
    await jest.advanceTimersByTimeAsync(LAUNCH_MS);

    expect(app.stores.setup.getState()).toMatchObject({ gatewayNickname: 'Living room', nodeDrafts: [SOFA_DRAFT] });
  });

  it.each([
    ['gateway', [SOFA_DRAFT]],
    ['neighborGateway', []],
  ])('keeps the node drafts only for the same gateway: %s selected', async (gatewayName, expectedDrafts) => {
    const app = await startAtNodesStep();
    app.controllers.setup.openPreviousStep();
    app.controllers.setup.openPreviousStep();

    await confirmGateway(app, app[gatewayName]);

    expect(app.stores.setup.getState()).toMatchObject({ step: 'nodes', nodeDrafts: expectedDrafts });
  });
});
