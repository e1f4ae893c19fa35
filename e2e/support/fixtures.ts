import type { Appearance } from './app-driver';
import { test as base, expect } from '@playwright/test';
import { AppDriver } from './app-driver';

/** Reanimated's development notice about reduced motion, and the error that one flow injects. */
const EXPECTED_MESSAGE = /Reduced motion setting is enabled|Injected render error/;

export const test = base.extend<Appearance & { app: AppDriver }>({
  language: ['en', { option: true }],
  theme: ['light', { option: true }],
  fontScale: [1, { option: true }],
  app: async ({ page, language, theme, fontScale }, runTest) => {
    const consoleProblems: string[] = [];
    page.on('pageerror', error => consoleProblems.push(String(error)));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()))
        consoleProblems.push(message.text());
    });

    await runTest(new AppDriver(page, { language, theme, fontScale }));

    expect(consoleProblems.filter(text => !EXPECTED_MESSAGE.test(text))).toEqual([]);
  },
});
