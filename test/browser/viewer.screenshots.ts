import fs from 'node:fs';

import { readFixture, writeHugeLog } from '../support/viewer-files';
import { expect, test } from './support/fixtures';
import { dragBy, getDocumentFrame, openLocalFile, openRemoteFile } from './viewer-support';

const readPhoto = (app) => fs.readFileSync(app.website.getPath('uploads/storefront.jpg'));

test('log', async ({ app, page, captureScreen }) => {
  const text = `${app.website.readText('error.log').trim()}\n`.repeat(3000);
  writeHugeLog(app.website.getPath('error.log'), text);
  await openRemoteFile(app, 'error.log');
  await expect(page.getByText('End of file')).toBeInViewport();
  await captureScreen('viewer-log');

  await app.pressControl('Follow', 'switch');
  await app.pressControl('Wrap lines', 'switch');
  await app.pressControl('Filter', 'switch');
  await app.typeText('Filter lines', 'php');
  await page.getByText(/lines in the last/).waitFor();
  await captureScreen('viewer-log-filter');

  await app.typeText('Filter lines', 'timeout');
  await page.getByText('No matching lines').waitFor();
  await captureScreen('viewer-log-no-match');

  await app.pressControl('Filter', 'switch');
  await page.getByText('End of file').waitFor();
  app.website.writeFile('error.log', '');
  await page.getByText('Nothing here yet').waitFor();
  await captureScreen('viewer-log-rotated');
});

test('large text @screenshot @phone', async ({ app, page, captureScreen }) => {
  const statement = "INSERT INTO `orders` VALUES (1042,'Sourdough loaf',6.50);\n";
  await openLocalFile(app, 'backup.sql', statement.repeat(100_000));
  await page.getByText('Start of file').waitFor();
  await captureScreen('viewer-text');
});

test('image', async ({ app, page, captureScreen }) => {
  app.localFiles.writeFile('terrace.jpg', readPhoto(app));
  await openLocalFile(app, 'storefront.jpg', readPhoto(app));
  await page.getByText(/^1 of 2 · /).waitFor();
  await captureScreen('viewer-image');
});

test('PDF', async ({ app, page, captureScreen }) => {
  await openRemoteFile(app, 'menu.pdf', readFixture('menu.pdf'));
  await page.locator('canvas[aria-busy=false]').first().waitFor();
  await captureScreen('viewer-pdf');
});

test('locked PDF @screenshot @phone', async ({ app, page, captureScreen }) => {
  await openLocalFile(app, 'locked.pdf', readFixture('locked.pdf'));
  await page.getByText('This PDF has a password').waitFor();
  await captureScreen('viewer-pdf-locked');
});

test('document', async ({ app, page, captureScreen }) => {
  await openLocalFile(app, 'menu.docx', readFixture('menu.docx'));
  await getDocumentFrame(page).getByText('Spring menu').waitFor();
  await captureScreen('viewer-document');
});

test('slides', async ({ app, page, captureScreen }) => {
  await openLocalFile(app, 'review.pptx', readFixture('review.pptx'));
  await page.getByText('Slide 1 of 8').waitFor();
  await captureScreen('viewer-slides');
});

test('spreadsheet', async ({ app, page, captureScreen }) => {
  await openLocalFile(app, 'orders.xlsx', readFixture('orders.xlsx'));
  await app.getControl('Crème brûlée tart', 'gridcell').first().click();
  await captureScreen('viewer-spreadsheet');

  await app.pressControl('Notes', 'tab');
  await page.getByText('Empty sheet').waitFor();
  await captureScreen('viewer-spreadsheet-empty');
});

test('video @screenshot @phone', async ({ app, page, captureScreen }) => {
  await openLocalFile(app, 'tour.webm', readFixture('tour.webm'));
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 320);
  await captureScreen('viewer-video');
});

test('audio @screenshot @phone', async ({ app, page, captureScreen }) => {
  await openLocalFile(app, 'jingle.mp3', readFixture('jingle.mp3'));
  await page.getByText('0:40').waitFor();
  await app.pressControl('Forward 15 seconds');
  await captureScreen('viewer-audio');
});

test('states @screenshot @phone', async ({ app, page, captureScreen }) => {
  app.website.writeFile('broken.docx', 'not a document');
  writeHugeLog(app.website.getPath('archive.mp4'), '');
  await openRemoteFile(app, 'brand.psd', 'layers');
  await page.getByText('No preview').waitFor();
  await captureScreen('viewer-no-preview');

  await app.pressControl('Back');
  await app.pressControl('broken.docx');
  await page.getByText("Couldn't show this file").waitFor();
  await captureScreen('viewer-damaged');

  await app.pressControl('Back');
  fs.rmSync(app.website.getPath('broken.docx'));
  await app.pressControl('broken.docx');
  await page.getByText('File not found').waitFor();
  await captureScreen('viewer-not-found');

  await app.pressControl('Back');
  await app.pressControl('archive.mp4');
  await app.getControl('Downloading', 'progressbar').waitFor();
  await captureScreen('viewer-downloading');

  await app.pressControl('Cancel');
  await app.setDeviceState({ network: 'none' });
  await app.pressControl('brand.psd');
  await app.getControl('No network', 'heading').waitFor();
  await captureScreen('viewer-offline');
});

test('image editor', async ({ app, page, captureScreen }) => {
  await openRemoteFile(app, 'storefront.jpg', readPhoto(app));
  await app.pressControl('Edit');
  await app.pressControl('4:3', 'radio');
  await dragBy(app.getControl('Top left corner'), 50, 40);
  await captureScreen('image-editor-crop');

  await app.pressControl('Resize', 'radio');
  await app.typeText('Width', '800');
  await captureScreen('image-editor-resize');
  await app.typeText('Width', '0');
  await captureScreen('image-editor-resize-error');

  await app.pressControl('Caption', 'radio');
  await app.typeText('Caption text', 'Fresh every morning');
  await app.getControl('Caption position').waitFor();
  await captureScreen('image-editor-caption');

  await app.pressControl('Save');
  await app.getControl('Upload a copy').waitFor();
  await captureScreen('image-editor-save');

  app.website.writeFile('storefront.jpg', 'replaced');
  await app.pressControl('Overwrite');
  await page.getByText('This image changed on the server').waitFor();
  await captureScreen('image-editor-conflict');
});

test('discarding an edit @screenshot @phone', async ({ app, captureScreen }) => {
  await openLocalFile(app, 'storefront.jpg', readPhoto(app));
  await app.pressControl('Edit');
  await app.pressControl('Rotate');
  await app.pressControl('Cancel');
  await app.getControl('Discard').waitFor();
  await captureScreen('image-editor-discard');
});
