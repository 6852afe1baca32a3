// Loads the DOM components of the phone export as the web view does: from file://, with file access.
import { expect, test } from '@playwright/test';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';

import { readFileChunk, writeFileChunk } from '@/platform/file-chunks';

import { createHost } from '../../dev/host/create-host';
import { createQuadrantImage, decodeImage, readFixture } from '../support/viewer-files';
import { getLaunchOptions } from './support/chromium';
import { EXPORT_TIMEOUT_MS, exportPhoneBundle, loadDomComponent } from './support/phone-dom-bundle';
import {
  createHostileDocument,
  createHostileSlides,
  startRequestLog,
} from './viewer-hostile-files';
import { getDocumentFrame } from './viewer-support';

const launchOptions = getLaunchOptions();
test.use({
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--allow-file-access-from-files'],
  },
});

test.beforeAll(async () => {
  test.setTimeout(EXPORT_TIMEOUT_MS);
  await exportPhoneBundle();
});

const SCRIPT_TEXTS = {
  word: 'renderAltChunks',
  slides: 'lazySlides',
  sheet: 'sheet-corner',
  caption: 'cannot allocate a canvas',
};

async function loadComponent(page, kind, content, props = {}, actions = {}) {
  const { fileSystem } = await createHost(test.info().outputPath(), []);
  const path = test.info().outputPath('input');
  fs.writeFileSync(path, content);
  return loadDomComponent(page, {
    scriptText: SCRIPT_TEXTS[kind],
    props,
    actions: {
      readChunk: (index) => readFileChunk(fileSystem, path, index),
      writeChunk: (index, base64) =>
        writeFileChunk(fileSystem, test.info().outputPath('output'), { index, base64 }),
      onPositionChange() {},
      onSelectionChange() {},
      onPreview() {},
      onLoad() {},
      ...actions,
    },
  });
}

test('the slides page follows the fast-scroll thumb', async ({ page }) => {
  const component = await loadComponent(page, 'slides', readFixture('review.pptx'));
  await getDocumentFrame(page).getByText('Year in review').waitFor();

  await component.callRefMethod('scrollToFraction', 1);

  await expect(getDocumentFrame(page).getByText('Next steps')).toBeInViewport();
});

test('the workbook page shows the sheet that the app selects', async ({ page }) => {
  const props = {
    extension: 'xlsx',
    siteEncoding: 'utf-8',
    sheetIndex: 0,
    colors: {},
    fontSize: 14,
  };
  const component = await loadComponent(page, 'sheet', readFixture('orders.xlsx'), props);
  await page.getByRole('gridcell', { name: '007' }).waitFor();

  await component.setProps({ sheetIndex: 1 });

  await expect(page.getByRole('gridcell', { name: 'Order count' })).toBeVisible();
});

test('the caption page returns the image with its caption', async ({ page }) => {
  const caption = { text: 'I', sizePercent: 24, color: '#FFFFFF', center: { x: 0.25, y: 0.25 } };
  const props = {
    caption,
    imageSize: { width: 800, height: 600 },
    output: { mimeType: 'image/png' },
  };
  const outcomes = [];

  await loadComponent(page, 'caption', await createQuadrantImage(), props, {
    onOutputEnd: (isComplete) => outcomes.push(isComplete),
  });

  await expect.poll(() => outcomes).toEqual([true]);
  const image = await decodeImage(fs.readFileSync(test.info().outputPath('output')));
  expect(image.getPixel(200, 150)).toEqual([255, 255, 255, 255]);
});

for (const [kind, createFile] of [
  ['word', createHostileDocument],
  ['slides', createHostileSlides],
] as const) {
  test(`the ${kind} page runs no script of the document and requests nothing`, async ({ page }) => {
    const server = await startRequestLog();
    await loadComponent(page, kind, await createFile(server.url));

    await getDocumentFrame(page).getByText('Script link').click();
    await getDocumentFrame(page).getByText('Web link').click();

    expect(await server.close(page)).toEqual([]);
    expect(await page.title()).not.toBe('script ran');
  });
}

test("a document's page cannot read a file", async ({ page }) => {
  await loadComponent(page, 'word', readFixture('menu.docx'));
  await getDocumentFrame(page).getByText('Spring menu').waitFor();
  const fileUrl = pathToFileURL(test.info().outputPath('input')).href;

  const outcome = await page.evaluate(
    (url) =>
      new Promise((resolve) => {
        const request = new XMLHttpRequest();
        request.onload = request.onerror = (event) => resolve(event.type);
        request.open('GET', url);
        request.send();
      }),
    fileUrl,
  );

  expect(outcome).toBe('error');
});
