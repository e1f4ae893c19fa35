import { expect } from '@playwright/test';
import { test } from './support/fixtures';

const PAD_NAME = 'Corner Sofa, Forward';

for (const screenName of ['Device List', 'Device Control']) {
  test.describe(`a pad on ${screenName}`, () => {
    test.beforeEach(async ({ app, page }) => {
      await app.openScenario('configured');
      if (screenName === 'Device Control')
        await app.openControls('N1');
      await app.holdPad(page.getByRole('button', { name: PAD_NAME }));
    });

    test('keeps moving while the pointer drifts inside it', async ({ app, page }) => {
      const { x, y } = await page.getByRole('button', { name: PAD_NAME }).boundingBox();

      await page.mouse.move(x + 20, y + 15, { steps: 5 });
      const frameCount = (await app.getSentOps()).length;

      await expect.poll(async () => (await app.getSentOps()).length).toBeGreaterThan(frameCount);
      expect(await app.getSentOps()).not.toContain('stop');
    });

    test('stops when the pointer leaves it', async ({ app, page }) => {
      await page.mouse.move(200, 20, { steps: 5 });

      await expect.poll(app.getSentOps).toContain('stop');
    });
  });
}

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a swipe that starts on a pad scrolls the list and moves nothing', async ({ app, page }) => {
    await page.clock.install();
    await app.openScenario('large');
    const pad = page.getByRole('button', { name: 'Guest Bed, Forward' });
    const { x, y } = await pad.boundingBox();
    const devTools = await page.context().newCDPSession(page);

    // The paused clock makes the swipe instantaneous, however slow the machine is.
    await page.clock.pauseAt(Date.now() + 60_000);
    for (const distance of [0, 30, 100, 200])
      await devTools.send('Input.dispatchTouchEvent', { type: distance ? 'touchMove' : 'touchStart', touchPoints: [{ x: x + 40, y: y + 50 - distance }] });
    await expect.poll(async () => (await pad.boundingBox()).y).toBeLessThan(y);
    await page.clock.runFor(500);

    expect(await app.getSentOps()).not.toContain('move');
  });
});

test('dragging the run time slider to its end selects 60 s', async ({ app, page }) => {
  await app.openScenario('configured');
  await app.openControls('N1');
  await app.pressButton('devices.edit');
  const slider = page.getByRole('slider');
  const { x, y, width } = await slider.boundingBox();

  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(x + width - 1, y + 20, { steps: 5 });

  await expect(slider).toHaveAttribute('aria-valuenow', '60');
});

test('a pad stays in place when its hold ends the run of the card above', async ({ app, page }) => {
  await app.openScenario('configured');
  await app.sayPhrase('open the sofa');
  await app.getButton('motion.emergencyStop').hover();
  const pad = page.getByRole('button', { name: 'Reading Chair, Forward' });
  const initialBox = await pad.boundingBox();

  await app.holdPad(pad);
  await expect.poll(app.getMovingNodeIds).toEqual(['N2']);

  expect(Math.abs((await pad.boundingBox()).y - initialBox.y)).toBeLessThan(1);
});
