import type { Page } from '@playwright/test';
import fs from 'node:fs';
import path from 'node:path';

import { VIEWPORTS } from './chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const FONT_PATH = require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
/** Longer than a sheet's animation. */
const SETTLE_DELAY_MS = 350;
/** Lets the new window size render before its text is scaled. */
const RENDER_DELAY_MS = 150;

interface Variant {
  viewport: { width: number; height: number };
  insets: { top?: number; bottom?: number; left?: number; right?: number };
  colorScheme?: 'dark';
  fontScale?: number;
}

const PHONE: Variant = { viewport: VIEWPORTS.phone, insets: { top: 47, bottom: 34 } };
const TABLET: Variant = { viewport: VIEWPORTS.tablet, insets: { top: 24, bottom: 20 } };

const VARIANTS: Record<string, Record<string, Variant>> = {
  phone: {
    light: PHONE,
    dark: { ...PHONE, colorScheme: 'dark' },
    small: { viewport: VIEWPORTS.smallPhone, insets: { top: 20 } },
    landscape: { viewport: VIEWPORTS.landscapePhone, insets: { left: 47, right: 47, bottom: 21 } },
    'large-text': { ...PHONE, fontScale: 2 },
  },
  tablet: {
    light: TABLET,
    dark: { ...TABLET, colorScheme: 'dark' },
    portrait: { ...TABLET, viewport: VIEWPORTS.portraitTablet },
  },
};

/** Runs in the page. Scales text as a phone does, up to each element's maxFontSizeMultiplier. */
function scaleText(fontScale: number) {
  for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = fiberKey && (element as any)[fiberKey];
    while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) fiber = fiber.return;
    element.style.zoom = `${Math.min(fontScale, fiber?.memoizedProps.maxFontSizeMultiplier ?? 2)}`;
  }
}

/** Runs in the page. Inter replaces the system font, so that images match on every machine. */
function installFont(base64: string) {
  const source = `url(data:font/woff2;base64,${base64})`;
  document.fonts.add(new FontFace('Segoe UI', source, { weight: '100 900' }));
}

/** Returns a function that saves the page in every variant. VARIANTS=light,dark selects some. */
export async function createCapture(page: Page, deviceName: string) {
  const variants = VARIANTS[deviceName];
  const devTools = await page.context().newCDPSession(page);

  async function applyVariant({ viewport, insets, colorScheme, fontScale = 1 }: Variant) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme: colorScheme ?? 'light' });
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.evaluate(scaleText, fontScale);
  }

  await page.addInitScript(installFont, fs.readFileSync(FONT_PATH, 'base64'));
  await applyVariant(variants.light);

  return async function captureScreen(screenName: string) {
    await page.mouse.move(0, 0);
    for (const [variantName, variant] of Object.entries(variants)) {
      if (process.env.VARIANTS?.split(',').includes(variantName) === false) continue;
      await applyVariant(variant);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      const fileName = `${screenName}.${deviceName}-${variantName}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    }
    await applyVariant(variants.light);
  };
}
