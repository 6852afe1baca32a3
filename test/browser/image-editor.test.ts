import fs from 'node:fs';
import sharp from 'sharp';

import { createQuadrantImage, decodeImage, QUADRANT_COLORS } from '../support/viewer-files';
import { expect, test } from './support/fixtures';
import { dragBy, getBox, openLocalFile } from './viewer-support';

test.use({ protocols: '' });

async function openEditor(app, name, content) {
  await openLocalFile(app, name, content);
  await app.pressControl('Edit');
}

async function addCaption(app, text) {
  await app.pressControl('Caption', 'radio');
  await app.typeText('Caption text', text);
  await app.getControl('Caption position').waitFor();
}

async function saveCopy(app, copyName) {
  await app.pressControl('Save');
  await app.pressControl('Save a copy');
  await expect.poll(() => app.localFiles.hasPath(copyName)).toBe(true);
  return fs.readFileSync(app.localFiles.getPath(copyName));
}

/** Resolves with the edges of the white pixels, in fractions of the image's size. */
async function findWhiteEdges(content) {
  const { width, height, getPixel } = await decodeImage(content);
  const edges = { left: 1, top: 1, right: 0, bottom: 0 };
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      if (getPixel(x, y).some((channel) => channel < 150)) continue;
      edges.left = Math.min(edges.left, x / width);
      edges.top = Math.min(edges.top, y / height);
      edges.right = Math.max(edges.right, (x + 1) / width);
      edges.bottom = Math.max(edges.bottom, (y + 1) / height);
    }
  }
  return edges;
}

test('dragging a corner crops to that part of the image', async ({ app }) => {
  await openEditor(app, 'a.png', await createQuadrantImage());
  const frame = await getBox(app.getControl('Crop area'));

  await dragBy(app.getControl('Bottom right corner'), -0.6 * frame.width, -0.6 * frame.height);

  const image = await decodeImage(await saveCopy(app, 'a-edited.png'));
  expect(image.width).toBeCloseTo(320, -1);
  expect(image.getPixel(image.width - 1, image.height - 1)).toEqual(QUADRANT_COLORS.red);
});

test('the preview of a rotated crop has the colors of the saved image', async ({ app }) => {
  await openEditor(app, 'a.png', await createQuadrantImage());
  await dragBy(app.getControl('Bottom edge'), 0, -140);
  await app.pressControl('Rotate');
  await app.pressControl('Resize', 'radio');
  const preview = await decodeImage(await app.getControl('Preview', 'img').screenshot());

  const saved = await decodeImage(await saveCopy(app, 'a-edited.png'));

  const getCorners = ({ width, height, getPixel }) => [
    getPixel(5, 5),
    getPixel(width - 5, height - 5),
  ];
  expect(getCorners(preview)).toEqual([QUADRANT_COLORS.red, QUADRANT_COLORS.green]);
  expect(getCorners(saved)).toEqual(getCorners(preview));
});

test('a dragged, wrapped caption is saved where the preview shows it', async ({ app }) => {
  const create = { width: 1800, height: 1200, channels: 3, background: '#003' } as const;
  await openEditor(app, 'a.jpg', await sharp({ create }).jpeg().toBuffer());
  await addCaption(app, 'Fresh every morning, from our ovens on the quay to your door');
  await dragBy(app.getControl('Caption position'), 0, -90);
  await app.pressControl('Resize', 'radio');
  await app.getControl('Lock ratio', 'switch').waitFor();
  const preview = await sharp(await app.getControl('Preview', 'img').screenshot());
  const { width, height } = await preview.metadata();
  const innerArea = { left: 1, top: 1, width: width - 2, height: height - 2 };
  const expected = await findWhiteEdges(await preview.extract(innerArea).toBuffer());

  const actual = await findWhiteEdges(await saveCopy(app, 'a-edited.jpg'));

  expect(actual.bottom).toBeLessThan(0.7);
  for (const edge of Object.keys(expected)) {
    expect(Math.abs(actual[edge] - expected[edge])).toBeLessThan(0.015);
  }
});

for (const format of ['png', 'webp'] as const) {
  test(`a captioned ${format} keeps its format, size and transparency`, async ({ app }) => {
    const source = await sharp(await createQuadrantImage())
      .toFormat(format)
      .toBuffer();
    await openEditor(app, `a.${format}`, source);
    await addCaption(app, 'Sale');

    const content = await saveCopy(app, `a-edited.${format}`);

    expect(await sharp(content).metadata()).toMatchObject({ format, width: 800, height: 600 });
    expect((await decodeImage(content)).getPixel(790, 320)[3]).toBe(0);
  });
}

test('the viewer shows the new picture after an overwrite', async ({ app, page }) => {
  await openEditor(app, 'a.png', await createQuadrantImage());
  await app.pressControl('Rotate');

  await app.pressControl('Save');
  await app.pressControl('Overwrite');

  await expect(page.getByRole('img', { name: 'a.png' })).toHaveJSProperty('naturalWidth', 600);
});
