import type { Flow } from './flow';

export const setupFlows: Flow[] = [
  {
    name: 'wizard-1',
    scenario: 'fresh',
    async run(app, visitState) {
      for (const state of ['unknown', 'unsupported', 'on', 'off'] as const) {
        await app.simulate(({ fakes }, adapterState) => fakes.bluetooth.setState(adapterState), state);
        await visitState(`bluetooth-${state}`);
      }
      await app.configureFake('permissions', { promptAnswer: 'denied' });
      await app.pressButton('bluetooth.turnOn');
      await visitState('permission-explanation');
      await app.configureFake('permissions', { bluetoothPermissionKind: 'location' });
      await app.pressButton('bluetooth.allow');
      await visitState('permission-denied');
      await app.configureFake('bluetooth', { requestEnable: null });
      await app.simulate(simulator => simulator.setPermission('bluetooth', true));
      await app.waitForText('bluetooth.waiting');
      await visitState('bluetooth-off-ios');
    },
  },
  {
    name: 'wizard-2',
    scenario: 'fresh',
    async run(app, visitState) {
      await app.simulate(simulator => simulator.setGatewayReachable(false));
      await app.openScanStep();
      await visitState('scanning');
      await app.page.clock.fastForward(15_000);
      await app.waitForText('scan.noneFound');
      await visitState('no-gateway-found');
      for (const scanErrorCode of ['failed', 'locationServicesOff']) {
        await app.configureFake('link', { scanErrorCode });
        await app.pressButton('common.retry');
        await app.waitForText(`scan.${scanErrorCode}.title`);
        await visitState(scanErrorCode);
      }
      await app.configureFake('link', { scanErrorCode: null });
      await app.simulate(simulator => simulator.setGatewayReachable(true));
      await app.pressButton('common.retry');
      await app.waitForText('scan.weakSignalAdvice');
      await visitState('results-with-weak-signal');
      await app.configureFake('neighborGateway', { name: 'GW-7F21', rssi: -65 });
      await visitState('equal-names');
      await app.simulate(simulator => simulator.setBluetoothEnabled(false));
      await visitState('bluetooth-off');
    },
  },
  {
    name: 'wizard-3',
    scenario: 'fresh',
    async run(app, visitState) {
      await app.openScanStep();
      await app.configureFake('link', { failingConnectCount: 2 });
      await app.getRow('GW-7F21').click();
      await app.waitForText('connection.failures.unreachable.title');
      await visitState('failed');
      await app.configureFake('gateway', { answersInfo: false });
      await app.pressButton('common.retry');
      await visitState('connecting');
      await app.page.clock.fastForward(30_000);
      await app.waitForText('connection.failures.notGateway.title');
      await visitState('not-a-gateway');
      await app.configureFake('gateway', { answersInfo: true });
      await app.pressButton('common.retry');
      await app.waitForText('setup.gateway.title');
      await visitState('identified');
      await app.getField('gateway.nickname').fill('');
      await visitState('invalid-nickname');
    },
  },
  {
    name: 'wizard-4',
    scenario: 'fresh',
    async run(app, visitState) {
      await app.simulate(({ fakes }) => fakes.gateway.setNodeCount(0));
      await app.openScanStep();
      await app.getRow('GW-7F21').click();
      await app.pressButton('common.continue');
      await visitState('searching');
      await app.page.clock.fastForward(20_000);
      await visitState('none-found');
      await app.simulate(({ fakes }) => fakes.gateway.setNodeCount(3));
      await app.pressButton('scan.searchAgain');
      await app.waitForText('setup.nodes.selectAll');
      await visitState('results');
      await app.page.getByRole('checkbox').first().click();
      await app.getRow(app.t('furniture.types.sofa'), 'radio').click();
      await visitState('selected');
      await app.holdPad(app.page.getByTestId('list-pad-N1-forward'));
      await visitState('testing-a-motor');
      await app.page.mouse.up();
      await app.simulate(simulator => simulator.setGatewayReachable(false));
      await visitState('link-lost');
      await app.pressButton('setup.later');
      await visitState('leave-confirmation');
    },
  },
];
