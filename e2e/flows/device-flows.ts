import type { Flow } from './flow';

export const deviceFlows: Flow[] = [
  {
    name: 'list',
    scenario: 'configured',
    async run(app, visitState) {
      await visitState('connected');
      await app.simulate(simulator => simulator.setNodeOnline('N2', false));
      await app.holdPad(app.page.getByTestId('list-pad-N1-forward'));
      await visitState('holding-and-offline-card');
      await app.configureFake('link', { failingWriteCount: 1 });
      await app.waitForText('toast.notDelivered.title');
      await app.page.mouse.up();
      await visitState('not-delivered-toast');
      await app.page.clock.fastForward(5000);
      await app.page.mouse.wheel(0, -5000);
      await app.simulate(simulator => simulator.setGatewayReachable(false));
      await visitState('reconnecting');
      await app.page.clock.fastForward(60_000);
      await app.waitForText('connection.findAgain');
      await visitState('offline-with-retry');
      await app.pressButton('connection.findAgain');
      await visitState('find-gateway-again');
      await app.pressButton('common.back');
      await app.pressButton('common.retry');
      await visitState('connecting');
      await app.simulate(simulator => simulator.setBluetoothEnabled(false));
      await visitState('bluetooth-off');
      await app.simulate(simulator => simulator.setPermission('bluetooth', false));
      await visitState('permission-denied');
    },
  },
  {
    name: 'no-gateway',
    scenario: 'fresh',
    async run(app, visitState) {
      await app.pressButton('setup.later');
      await visitState('list');
      await app.openTab('devices.addDevice');
      await visitState('add-device');
      await app.openTab('tabs.Settings');
      await visitState('settings');
    },
  },
  {
    name: 'add-device',
    scenario: 'empty',
    async run(app, visitState) {
      await visitState('no-furniture-yet');
      await app.simulate(({ fakes }) => fakes.gateway.setNodeCount(0));
      await app.openTab('devices.addDevice');
      await visitState('searching');
      await app.page.clock.fastForward(20_000);
      await visitState('none-found');
      await app.simulate(simulator => simulator.setGatewayReachable(false));
      await visitState('gateway-offline');
      await app.simulate(({ fakes }) => fakes.gateway.setNodeCount(2));
      await app.simulate(simulator => simulator.setGatewayReachable(true));
      await app.waitForText('discovery.results.title');
      await visitState('results');
      await app.getRow(app.t('furniture.board', { id: 'N1' })).click();
      await visitState('form');
      await app.pressButton('common.save');
      await visitState('list-with-one-piece');
      await app.pressButton('voice.command');
      await visitState('no-phrases-yet');
      await app.pressButton('common.cancel');
      await app.simulate(({ fakes }) => fakes.gateway.setNodeCount(101));
      await app.openTab('devices.addDevice');
      await app.page.getByRole('alert').waitFor();
      await visitState('limit-exceeded');
    },
  },
  {
    name: 'control',
    scenario: 'configured',
    async run(app, visitState) {
      await app.openControls('N2');
      await visitState('idle');
      for (const direction of ['forward', 'backward']) {
        await app.holdPad(app.page.getByRole('button', { name: `, ${app.t(`motion.direction.${direction}`)}` }));
        await visitState(`moving-${direction}`);
        await app.page.mouse.up();
      }
      await app.simulate(simulator => simulator.setNodeOnline('N2', false));
      await visitState('piece-offline');
      await app.simulate(simulator => simulator.setGatewayReachable(false));
      await visitState('gateway-offline');
    },
  },
  {
    name: 'edit',
    scenario: 'configured',
    async run(app, visitState) {
      await app.openControls('N2');
      await app.pressButton('devices.edit');
      await visitState('unchanged');
      await app.getField('form.phrase.backward').fill(await app.getField('form.phrase.forward').inputValue());
      await app.getField('furniture.nickname').fill('');
      await visitState('nickname-required-and-phrase-used');
      await app.getField('furniture.nickname').fill('The reading chair by the big bay window 2');
      await app.getField('form.phrase.forward').fill('stop');
      await app.getField('form.phrase.backward').fill('?!');
      await visitState('too-long-reserved-and-without-words');
      await app.pressButton('form.dictate.forward');
      await visitState('dictating');
      await app.pressButton('common.cancel');
      await app.pressButton('common.back');
      await visitState('discard-confirmation');
      await app.pressButton('form.discard.stay');
      await app.getButton('form.delete.action').scrollIntoViewIfNeeded();
      await visitState('end-of-form');
      await app.pressButton('form.delete.action');
      await visitState('delete-confirmation');
    },
  },
];
