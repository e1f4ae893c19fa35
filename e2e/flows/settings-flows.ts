import type { Flow } from './flow';
import { furnitureRecord, pinRecord } from '@/stores/records';
import { TEST_PIN } from '../../dev/scenarios';

export const settingsFlows: Flow[] = [
  {
    name: 'settings',
    scenario: 'configured',
    async run(app, visitState) {
      await app.openTab('tabs.Settings');
      await visitState('list');
      await app.page.getByRole('button', { name: 'GW-7F21' }).click();
      await visitState('gateway-details');
      await app.getField('gateway.nickname').fill('');
      await app.pressButton('common.close');
      await visitState('discard-gateway-nickname');
      await app.pressButton('form.discard.confirm');
      for (const setting of ['theme', 'language', 'speechLanguage']) {
        await app.getRow(app.t(`settings.${setting}.title`)).click();
        await visitState(setting);
        await app.pressButton('common.close');
      }
      await app.getButton('settings.deletion.title').hover();
      await app.page.mouse.wheel(0, 5000);
      await visitState('end-of-list');
      await app.pressButton('settings.forget.title');
      await visitState('forget-confirmation');
      await app.pressButton('common.cancel');
      await app.pressButton('settings.deletion.title');
      await visitState('deletion-confirmation');
      await app.simulate(simulator => simulator.setAppState('active'));
      await app.pressButton('settings.deletion.confirm');
      await app.waitForText('toast.deletionSent.body');
      await visitState('deletion-result');
    },
  },
  {
    name: 'pin',
    scenario: 'configured',
    async run(app, visitState) {
      await app.openTab('tabs.Settings');
      await app.getRow(app.t('settings.pinLock'), 'switch').click();
      await visitState('set');
      await app.enterPin(TEST_PIN);
      await visitState('repeat');
      await app.enterPin('0000');
      await visitState('mismatch');
      await app.enterPin(TEST_PIN);
      await app.enterPin(TEST_PIN);
      await visitState('saved');
      await app.page.clock.fastForward(5000);
      await app.pressButton('settings.changePin');
      await visitState('change');
      await app.pressButton('common.back');
      await app.getRow(app.t('settings.pinLock'), 'switch').click();
      await visitState('turn-off');
      await app.simulate(simulator => simulator.setAppState('inactive'));
      await visitState('privacy-cover');
    },
  },
  {
    name: 'lock',
    scenario: 'locked',
    async run(app, visitState) {
      await app.page.getByRole('button', { name: '5', exact: true }).dblclick();
      await visitState('entry');
      await app.enterPin('0000');
      await visitState('wrong-pin');
      for (let attemptCount = 1; attemptCount < 5; attemptCount += 1)
        await app.enterPin('0000');
      await visitState('countdown');
      await app.pressButton('lock.forgot.title');
      await visitState('forgot-pin');
      await app.simulate(({ fakes }, key) => fakes.secureStorage.removeItem(key), pinRecord.key);
      await app.page.reload();
      await app.waitForText('lock.unreadable.title');
      await visitState('unreadable-record');
    },
  },
  {
    name: 'app',
    scenario: 'configured',
    async run(app, visitState) {
      await app.simulate(({ fakes }) => {
        Object.defineProperty(fakes.bluetooth, 'requestEnable', {
          get() {
            throw new Error('Injected render error');
          },
        });
        fakes.bluetooth.setState('off');
      });
      await app.waitForText('recovery.unexpected.title');
      await visitState('unexpected-error');
      await app.simulate(({ fakes }, key) => fakes.storage.setItem(key, '{'), furnitureRecord.key);
      await app.page.reload();
      await app.waitForText('recovery.unreadable.title');
      await visitState('unreadable-data');
      await app.pressButton('recovery.reset.action');
      await visitState('reset-confirmation');
    },
  },
];
