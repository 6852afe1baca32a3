import { createQuadrantImage } from '../support/viewer-files';
import { expect, test } from './support/fixtures';
import { dragBy, getBox, openRemoteFile } from './viewer-support';

const getImage = (page) => page.getByRole('img', { name: 'a.png' });
const getImageWidth = async (page) => Math.round((await getBox(getImage(page))).width);

test.beforeEach(async ({ app, page }) => {
  app.website.writeFile('b.png', await createQuadrantImage(300, 200));
  await openRemoteFile(app, 'a.png', await createQuadrantImage(800, 600));
  await page.getByText('1 of 2 · 800 × 600').waitFor();
});

async function zoomIn(page) {
  await page.getByTestId('image-stage').dblclick();
  await expect.poll(() => getImageWidth(page)).toBe(975);
}

test('a swipe shows the next image', async ({ page }) => {
  await dragBy(page.getByTestId('image-stage'), -185, 0);

  await expect(page.getByText('2 of 2 · 300 × 200')).toBeVisible();
  await expect(page.getByRole('img', { name: 'b.png' })).toBeInViewport({ ratio: 1 });
});

test('a second double tap zooms out again', async ({ page }) => {
  await zoomIn(page);

  await page.getByTestId('image-stage').dblclick();

  await expect.poll(() => getImageWidth(page)).toBe(390);
});

test('dragging a zoomed image pans it instead of turning the page', async ({ page }) => {
  await zoomIn(page);
  const { x } = await getBox(getImage(page));

  await dragBy(page.getByTestId('image-stage'), -185, 0);

  await expect.poll(async () => (await getBox(getImage(page))).x).toBeLessThan(x - 100);
  await expect(page.getByText('1 of 2 · 800 × 600')).toBeVisible();
});

test('spreading two fingers zooms in', async ({ page }) => {
  const devTools = await page.context().newCDPSession(page);
  const getTouchPoints = (distance) => [
    { id: 0, x: 195 - distance, y: 420 },
    { id: 1, x: 195 + distance, y: 420 },
  ];

  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(30),
  });
  for (let distance = 35; distance <= 150; distance += 5) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(distance),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(() => getImageWidth(page)).toBeGreaterThan(700);
});
