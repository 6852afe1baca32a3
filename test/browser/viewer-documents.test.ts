import { readFixture } from '../support/viewer-files';
import { VIEWPORTS } from './support/chromium';
import { expect, test } from './support/fixtures';
import {
  createHostileDocument,
  createHostileSlides,
  startRequestLog,
} from './viewer-hostile-files';
import { dragBy, getBox, getDocumentFrame, openLocalFile } from './viewer-support';

test.use({ protocols: '' });

test('a DOCX fits the width of the screen', async ({ app, page }) => {
  await openLocalFile(app, 'menu.docx', readFixture('menu.docx'));
  await getDocumentFrame(page).getByText('Crème brûlée tart').waitFor();

  const firstPage = getDocumentFrame(page).locator('section').first();

  await expect.poll(async () => (await getBox(firstPage)).width).toBeCloseTo(366, -1);
});

test('a PPTX draws a slide when it is scrolled to', async ({ app, page }) => {
  await openLocalFile(app, 'review.pptx', readFixture('review.pptx'));
  await getDocumentFrame(page).getByText('Year in review').hover();

  await page.mouse.wheel(0, 5000);

  await expect(getDocumentFrame(page).getByText('Next steps')).toBeInViewport();
  await expect(page.getByText('Slide 8 of 8')).toBeVisible();
});

test('a PDF with a password opens with it', async ({ app, page }) => {
  await openLocalFile(app, 'locked.pdf', readFixture('locked.pdf'));

  await app.pressControl('Enter password');
  await app.typeText('Password', 'harbor');
  await app.pressControl('Unlock');

  await expect(page.getByText('Page 1 of 6')).toBeVisible();
});

test('a tab shows its sheet', async ({ app }) => {
  await openLocalFile(app, 'orders.ods', readFixture('orders.ods'));

  await app.pressControl('Summary', 'tab');

  await expect(app.getControl('Order count', 'gridcell')).toBeVisible();
});

test('markup in a cell stays text', async ({ app }) => {
  await openLocalFile(app, 'data.csv', 'name,note\nx,<img src=x onerror=alert(1)>\n');

  await expect(app.getControl('<img src=x onerror=alert(1)>', 'gridcell')).toBeVisible();
});

test('a video plays to its end', async ({ app, page }) => {
  await openLocalFile(app, 'tour.webm', readFixture('tour.webm'));

  await expect(page.locator('video')).toHaveJSProperty('ended', true);
});

test('audio skips forward', async ({ app, page }) => {
  await openLocalFile(app, 'jingle.mp3', readFixture('jingle.mp3'));
  await page.getByText('0:40').waitFor();
  await app.pressControl('Pause');

  await app.pressControl('Forward 15 seconds');

  const getTime = () => page.locator('video').evaluate((video: any) => video.currentTime);
  await expect.poll(getTime).toBeGreaterThanOrEqual(15);
});

for (const name of ['a.docx', 'a.pptx', 'a.xlsx', 'a.pdf', 'a.png', 'a.mp4']) {
  test(`a damaged ${name} is offered to another app`, async ({ app }) => {
    await openLocalFile(app, name, readFixture('menu.docx').subarray(0, 3000));

    await expect(app.getControl("Couldn't show this file", 'heading')).toBeVisible();
    await expect(app.getControl('Open in another app')).toBeVisible();
  });
}

for (const [name, createFile] of [
  ['hostile.docx', createHostileDocument],
  ['hostile.pptx', createHostileSlides],
] as const) {
  test(`${name} runs no script, loads nothing and opens no link`, async ({ app, page }) => {
    const server = await startRequestLog();
    await openLocalFile(app, name, await createFile(server.url));

    await getDocumentFrame(page).getByText('Script link').click();
    await getDocumentFrame(page).getByText('Web link').click();

    expect(await server.close(page)).toEqual([]);
    expect(await page.title()).not.toBe('script ran');
    expect(page.context().pages()).toHaveLength(1);
  });
}

test.describe('on a tablet', () => {
  test.use({ viewport: VIEWPORTS.tablet });

  test('the thumb reaches row 50,000, and few rows are drawn', async ({ app, page }) => {
    const rows = Array.from({ length: 50_000 }, (_, index) => `${index + 1};Item ${index + 1}\n`);
    await openLocalFile(app, 'items.csv', rows.join(''));

    await dragBy(app.getControl('Fast scroll', 'slider'), 0, 700);

    await expect(app.getControl('Item 50000', 'gridcell')).toBeInViewport();
    expect(await page.getByRole('row').count()).toBeLessThan(100);
  });

  test('the thumb turns the pages of a PDF', async ({ app, page }) => {
    await openLocalFile(app, 'menu.pdf', readFixture('menu.pdf'));

    await dragBy(app.getControl('Fast scroll', 'slider'), 0, 720);

    await expect(page.getByText('Page 6 of 6')).toBeVisible();
  });
});
