import { defineConfig } from '@playwright/test';
import { register } from 'node:module';
import { pathToFileURL } from 'node:url';

import { getLaunchOptions, VIEWPORTS } from './support/chromium';

register('./support/dynamic-import-hooks.mjs', pathToFileURL(__filename));

const SCREENSHOT_TESTS = /\.screenshots\.ts$/;

export default defineConfig({
  globalSetup: './support/export-preview.ts',
  outputDir: '../../build/browser-results',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: VIEWPORTS.phone,
    hasTouch: true,
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
  },
  projects: [
    { name: 'browser', testMatch: /\.test\.ts$/ },
    { name: 'phone', testMatch: SCREENSHOT_TESTS, grepInvert: /@tablet/ },
    {
      name: 'tablet',
      testMatch: SCREENSHOT_TESTS,
      grepInvert: /@phone/,
      use: { viewport: VIEWPORTS.tablet },
    },
  ],
});
