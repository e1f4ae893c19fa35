import type { Page } from '@playwright/test';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { allFlows } from './flows/all-flows';
import { runFlow } from './flows/flow';
import { test } from './support/fixtures';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR = ':is(button, [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider]):not([aria-hidden=true] *)';

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).include('#root').setLegacyMode().analyze();
  return violations
    .filter(violation => violation.impact === 'serious' || violation.impact === 'critical')
    .flatMap(violation => violation.nodes.map(node => `${violation.id}: ${node.failureSummary} ${node.html}`));
}

function findSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).filter({ visible: true }).evaluateAll(
    (controls: HTMLElement[], minSize) => controls
      .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
      .map(control => `Target under ${minSize} px: ${control.ariaLabel ?? control.textContent}`),
    MIN_TARGET_SIZE,
  );
}

for (const theme of ['light', 'dark'] as const) {
  test.describe(`${theme} theme`, () => {
    test.use({ theme });

    for (const flow of allFlows) {
      test(`no state of the ${flow.name} flow has a serious accessibility violation`, async ({ app, page }) => {
        await runFlow(flow, app, {
          async visitState(stateName) {
            expect.soft([...await findAxeViolations(page), ...await findSmallTargets(page)], stateName).toEqual([]);
          },
        });
      });
    }
  });
}
