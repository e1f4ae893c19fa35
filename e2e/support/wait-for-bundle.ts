import type { FullConfig } from '@playwright/test';
import { chromium } from '@playwright/test';

const BUNDLING_TIMEOUT_MS = 600_000;

/** Metro bundles on the first request, which would otherwise count toward the first test's timeout. */
export default async function waitForBundle({ projects: [{ use }] }: FullConfig) {
  const browser = await chromium.launch(use.launchOptions);
  try {
    const page = await browser.newPage({ baseURL: use.baseURL });
    await page.goto('/', { timeout: BUNDLING_TIMEOUT_MS });
  }
  finally {
    await browser.close();
  }
}
