import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('acts on pointer down', async ({ app, page }) => {
  await app.openScenario('configured');
  await app.editStoredFurniture(({ nodes }) => Object.assign(nodes[0], { voiceRunSeconds: 60 }));
  await app.sayPhrase('open the sofa');
  await app.getButton('motion.emergencyStop').hover();

  await page.mouse.down();

  await expect.poll(app.getSentOps).toContain('stop');
});

const LAYOUTS = [
  { name: 'a regular phone', viewport: { width: 390, height: 844 }, fontScale: 1 },
  { name: 'a small phone with 200% text', viewport: { width: 320, height: 568 }, fontScale: 2 },
];

for (const { name, viewport, fontScale } of LAYOUTS) {
  test(`is fully visible on the last of 50 cards on ${name}`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    app.appearance.fontScale = fontScale;
    await app.openScenario('large');

    await app.sayPhrase('open seat 50');

    const button = page.getByTestId('card-N50').getByRole('button', { name: 'Emergency stop' });
    await expect(button).toBeInViewport({ ratio: 1 });
    const { y, height } = await button.boundingBox();
    expect(y + height).toBeLessThan((await page.getByRole('tab', { name: 'Settings' }).boundingBox()).y);
  });
}

test('is not covered by the toast of a failed run on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openScenario('configured');
  await page.getByTestId('card-N3').scrollIntoViewIfNeeded();
  await app.simulate(simulator => simulator.setGatewayResponsive(false));

  await app.sayPhrase('open the sofa');

  const toast = await page.getByRole('alert').filter({ hasText: 'Not delivered' }).boundingBox();
  expect((await app.getButton('motion.emergencyStop').boundingBox()).y).toBeGreaterThan(toast.y + toast.height);
});
