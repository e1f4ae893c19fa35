import type { Locator, Page } from '@playwright/test';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';

const TAP_GAP_MS = 400;
const FRAME_MS = 20;

/** The clock is paused, so that the gap between the taps does not depend on the machine's speed. */
async function doubleTap(page: Page, control: Locator) {
  await control.hover({ position: { x: 220, y: 24 } });
  await page.clock.pauseAt(Date.now() + 60_000);
  for (let tapCount = 0; tapCount < 2; tapCount += 1) {
    await page.mouse.down();
    await page.clock.runFor(FRAME_MS);
    await page.mouse.up();
    for (let elapsedMs = 0; elapsedMs < TAP_GAP_MS; elapsedMs += FRAME_MS) {
      await page.clock.runFor(FRAME_MS);
      await page.waitForTimeout(FRAME_MS);
    }
  }
  await page.clock.resume();
}

test.beforeEach(async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await page.clock.install();
  await app.openScenario('configured');
});

test('a double tap on a card does not press the pad that appears under it', async ({ app, page }) => {
  await doubleTap(page, app.getRow('Guest Bed'));

  await expect(page.getByRole('heading')).toHaveText('Guest Bed');
  expect(await app.getSentOps()).not.toContain('move');
});

test('a double tap on Delete does not confirm the deletion', async ({ app, page }) => {
  await app.openControls('N1');
  await app.pressButton('devices.edit');

  await doubleTap(page, app.getButton('form.delete.action'));

  await expect(app.getButton('form.delete.confirm')).toBeInViewport();
});
