import { layOutCaption } from './caption-layout';

const SQUARE = { width: 500, height: 500 };
const measureText = (text, fontSize) => text.length * fontSize * 0.5;

test('lines break between words', () => {
  const { lines } = layOutCaption(
    { text: 'Fresh bread every morning', sizePercent: 10 },
    SQUARE,
    measureText,
  );

  expect(lines).toEqual(['Fresh bread every', 'morning']);
});

test('the layout does not depend on the resolution', () => {
  const caption = { text: 'Fresh bread every morning', sizePercent: 10 };

  const largeLayout = layOutCaption(caption, { width: 4000, height: 4000 }, measureText);

  expect(largeLayout).toEqual(layOutCaption(caption, SQUARE, measureText));
});

test('a long, large caption shrinks until it fits the image', () => {
  const { box } = layOutCaption({ text: 'x'.repeat(300), sizePercent: 24 }, SQUARE, measureText);

  expect(Math.max(box.width, box.height)).toBeLessThanOrEqual(1);
});
