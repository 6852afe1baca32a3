import { defineConfig } from '@playwright/test';

import { getLaunchOptions, VIEWPORTS } from './support/chromium';

const SCREENSHOT_TESTS = /\.screenshots\.ts$/;

export default defineConfig({
  // The engine runs in the test process and loads its TypeScript modules with import().
  '@playwright/test': { babelPlugins: [['@babel/plugin-transform-dynamic-import']] },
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
