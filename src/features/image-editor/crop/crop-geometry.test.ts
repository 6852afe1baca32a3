import fc from 'fast-check';

import { createEdit, getPixelCrop, getRotatedSize, rotateEdit } from '../image-edit';
import { fitCropToRatio, moveCrop, resizeCrop } from './crop-geometry';

const BOUNDS = { width: 800, height: 600 };
const CROP = { x: 100, y: 100, width: 400, height: 300 };

test('a corner moves its two edges and no other', () => {
  const limits = { bounds: BOUNDS, ratio: null, minLength: 10 };

  const crop = resizeCrop(CROP, { x: -1, y: -1 }, { x: 50, y: -20 }, limits);

  expect(crop).toEqual({ x: 150, y: 80, width: 350, height: 320 });
});

test('a corner keeps a preset ratio when it reaches the edge of the image', () => {
  const limits = { bounds: BOUNDS, ratio: 4 / 3, minLength: 10 };

  const { width, height } = resizeCrop(CROP, { x: 1, y: 1 }, { x: 900, y: 0 }, limits);

  expect(height).toBeCloseTo(500);
  expect(width / height).toBeCloseTo(4 / 3);
});

test('a preset selects the largest area of its ratio', () => {
  const crop = fitCropToRatio({ x: 0, y: 0, ...BOUNDS }, 1, BOUNDS);

  expect(crop).toEqual({ x: 100, y: 0, width: 600, height: 600 });
});

test('after any gestures the crop is at least a pixel, and inside the image', () => {
  const length = fc.oneof(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1, max: 5000 }));
  const distance = fc.integer({ min: -6000, max: 6000 });
  const direction = fc.constantFrom(-1, 0, 1);
  const gesture = fc.record({
    handle: fc.record({ x: direction, y: direction }),
    offset: fc.record({ x: distance, y: distance }),
    ratio: fc.constantFrom(null, 1, 16 / 9, 2 / 3),
  });
  const property = fc.property(
    fc.record({ width: length, height: length }),
    fc.array(gesture),
    (size, gestures) => {
      let edit = createEdit(size);
      for (const { handle, offset, ratio } of gestures) {
        const bounds = getRotatedSize(size, edit.rotation);
        const start = ratio === null ? edit.crop : fitCropToRatio(edit.crop, ratio, bounds);
        const resized = resizeCrop(start, handle, offset, { bounds, ratio, minLength: 1 });
        edit = rotateEdit({ ...edit, crop: moveCrop(resized, offset, bounds) }, size);
      }
      const { x, y, width, height } = getPixelCrop(edit);
      const bounds = getRotatedSize(size, edit.rotation);
      const isInside = x >= 0 && y >= 0 && x + width <= bounds.width && y + height <= bounds.height;
      return isInside && width >= 1 && height >= 1;
    },
  );

  fc.assert(property, { seed: 6, numRuns: 500 });
});
