import fs from 'node:fs';

import { createLogText, writeHugeLog } from '../support/viewer-files';
import { VIEWPORTS } from './support/chromium';
import { expect, test } from './support/fixtures';
import { dragBy, getBox, openLocalFile, openRemoteFile } from './viewer-support';

const getEntry = (page, entryNumber) => page.getByText(new RegExp(`entry ${entryNumber}$`));

/** Resolves with the number of the entry nearest to the top of the list. */
function getTopEntryNumber(page) {
  return page.getByTestId('text-rows').evaluate((list) => {
    const listTop = list.getBoundingClientRect().top;
    const numbers = [...list.querySelectorAll('[dir=auto]')]
      .filter((row) => row.getBoundingClientRect().bottom > listTop)
      .map((row) => Number(/entry (\d+)$/.exec(row.textContent)?.[1] ?? Infinity));
    return Math.min(...numbers);
  });
}

async function scrollUpTo(page, entryNumber) {
  await page.getByTestId('text-rows').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -4000);
    expect(await getTopEntryNumber(page)).toBeLessThan(entryNumber);
  }).toPass({ intervals: [50] });
}

for (const protocol of ['ftp', 'sftp']) {
  test.describe(protocol, () => {
    test.use({ protocols: protocol });

    test('a 2 GB log on the server opens at its end', async ({ app, page }) => {
      writeHugeLog(app.website.getPath('error.log'), createLogText(5000));

      await openRemoteFile(app, 'error.log');

      await expect(getEntry(page, 5000)).toBeInViewport();
    });
  });
}

test('scrolling up loads earlier text', async ({ app, page }) => {
  await openLocalFile(app, 'app.log', createLogText(20_000));

  await scrollUpTo(page, 18_500);

  expect(await getTopEntryNumber(page)).toBeGreaterThan(18_000);
});

test('turning the device keeps the reading position', async ({ app, page }) => {
  await openLocalFile(app, 'app.log', createLogText(900));
  await scrollUpTo(page, 600);
  await page.waitForTimeout(500);
  const entryNumber = await getTopEntryNumber(page);

  await page.setViewportSize(VIEWPORTS.landscapePhone);

  await expect(getEntry(page, entryNumber + 2)).toBeInViewport();
});

test('following scrolls to new lines', async ({ app, page }) => {
  await openRemoteFile(app, 'error.log', createLogText(200));
  await app.pressControl('Follow', 'switch');
  await expect(getEntry(page, 200)).toBeInViewport();

  fs.appendFileSync(app.website.getPath('error.log'), createLogText(60, 201));

  await expect(getEntry(page, 260)).toBeInViewport();
});

test('turning wrapping off puts a long line on one row', async ({ app, page }) => {
  await openLocalFile(app, 'app.log', createLogText(3));

  await app.pressControl('Wrap lines', 'switch');

  await expect.poll(async () => (await getBox(getEntry(page, 3))).height).toBeLessThan(20);
});

test.describe('on a tablet', () => {
  test.use({ viewport: VIEWPORTS.tablet });

  test('the thumb jumps to text that is not loaded', async ({ app, page }) => {
    await openLocalFile(app, 'app.log', createLogText(100_000));

    await dragBy(app.getControl('Fast scroll', 'slider'), 0, -320);

    await expect.poll(() => getTopEntryNumber(page)).toBeLessThan(60_000);
  });

  test('one tap gives the viewer the whole window', async ({ app, page }) => {
    await openLocalFile(app, 'app.log', createLogText(10));

    await app.pressControl('Full screen');

    const getWidth = async () => (await getBox(page.getByTestId('text-rows'))).width;
    await expect.poll(getWidth).toBeGreaterThan(VIEWPORTS.tablet.width - 5);
  });
});
