import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const DARK = { theme: 'dark', colorScheme: 'dark' } as const;

/** Each project is one directory of `screenshots/`. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'capture-states.ts',
  projects: [
    { name: 'light' },
    { name: 'dark', use: DARK },
    { name: 'arabic', use: { language: 'ar' } },
    { name: 'small-german', use: { ...SMALL_PHONE, language: 'de', hasLongText: true } },
    { name: 'small-russian', use: { ...SMALL_PHONE, ...DARK, language: 'ru', hasLongText: true } },
    { name: 'small-arabic', use: { ...SMALL_PHONE, language: 'ar', hasLongText: true } },
    { name: 'large-text', use: { fontScale: 2 } },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } } },
  ],
});
