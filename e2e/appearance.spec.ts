import type { Locator } from '@playwright/test';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';

const LIGHT_BACKGROUND = 'rgb(249, 250, 251)';
const DARK_BACKGROUND = 'rgb(9, 9, 11)';

async function getLeftEdge(locator: Locator) {
  return (await locator.boundingBox()).x;
}

test('acceptance check 9: choosing Arabic mirrors the Device List without a restart', async ({ app, page }) => {
  await app.openScenario('configured');
  await app.openTab('tabs.Settings');
  await app.getRow('Language').click();

  await app.getRow('العربية', 'radio').click();
  await app.getRow(app.t('tabs.Devices', { lng: 'ar' }), 'tab').click();

  const heading = page.getByRole('heading');
  await expect(heading).toHaveText(/^\p{Script=Arabic}+$/u);
  expect(await getLeftEdge(heading)).toBeGreaterThan(await getLeftEdge(page.getByTestId('gateway-status')));
  expect(await getLeftEdge(page.getByTestId('list-pad-N1-backward')))
    .toBeGreaterThan(await getLeftEdge(page.getByTestId('list-pad-N1-forward')));
});

test('acceptance check 10: dark colors persist after a restart', async ({ app, page }) => {
  await app.openScenario('configured');
  await expect(page.getByTestId('screen')).toHaveCSS('background-color', LIGHT_BACKGROUND);
  await app.openTab('tabs.Settings');
  await app.getRow('Theme').click();
  await app.getRow('Dark', 'radio').click();

  await page.reload();

  await expect(page.getByTestId('screen')).toHaveCSS('background-color', DARK_BACKGROUND);
  await expect(page.getByRole('heading')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test.describe('with the system theme', () => {
  test.use({ theme: 'system' });

  test('the colors follow the phone', async ({ app, page }) => {
    await app.openScenario('configured');

    await page.emulateMedia({ colorScheme: 'dark' });

    await expect(page.getByTestId('screen')).toHaveCSS('background-color', DARK_BACKGROUND);
  });
});

test.describe('in Arabic', () => {
  test.use({ language: 'ar' });

  test('the PIN keys stay left-to-right', async ({ app }) => {
    await app.openScenario('locked');

    expect(await getLeftEdge(app.getRow('1'))).toBeLessThan(await getLeftEdge(app.getRow('3')));
  });
});

test('with reduced motion, the radar stands still', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openScenario('fresh');
  await app.openScanStep();
  await app.waitForText('scan.weakSignalAdvice');
  const clip = { x: 0, y: 70, width: 390, height: 270 };

  const firstImage = await page.screenshot({ clip });
  await page.waitForTimeout(300);

  expect(await page.screenshot({ clip })).toEqual(firstImage);
});
