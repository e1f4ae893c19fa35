import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/find-chromium';

const PORT = Number(process.env.E2E_PORT ?? 8123);
const BASE_URL = `http://localhost:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: require.resolve('./e2e/support/wait-for-bundle'),
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    cwd: __dirname,
    url: BASE_URL,
    timeout: 300_000,
    // E2E_PORT names a dev server that is already running.
    reuseExistingServer: process.env.E2E_PORT !== undefined,
    env: { CI: '1', BROWSER: 'none', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
