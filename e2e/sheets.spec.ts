import { expect } from '@playwright/test';
import { TEST_PIN } from '../dev/scenarios';
import { test } from './support/fixtures';

test('a sheet that opens while another closes is on screen', async ({ app }) => {
  await app.openScenario('configured');
  await app.openTab('tabs.Settings');
  await app.getRow('Theme').click();
  await app.pressButton('common.close');

  await app.getRow('Language').dispatchEvent('click');

  await expect(app.getRow('Shqip', 'radio')).toBeInViewport({ ratio: 1 });
});

test('the lock hides an open sheet', async ({ app, page }) => {
  await page.clock.install();
  await app.openScenario('locked');
  await app.enterPin(TEST_PIN);
  await app.openTab('tabs.Settings');
  await page.getByRole('button', { name: 'GW-7F21' }).click();
  await app.waitForText('gateway.lastSeen');

  await app.simulate(simulator => simulator.setAppState('background'));
  await page.clock.fastForward(60_000);
  await app.simulate(simulator => simulator.setAppState('active'));

  await app.waitForText('lock.steps.unlock.title');
  await expect(page.getByText('Last seen')).toBeHidden();
});
