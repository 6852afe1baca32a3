import type { Size } from '@/platform/image-editing';

export interface Caption {
  text: string;
  /** The font size, as a percentage of the image's shorter side. */
  sizePercent: number;
  color: string;
  /** In fractions of the image's width and height. */
  center: { x: number; y: number };
}

export interface CaptionLayout {
  lines: string[];
  fontSize: number;
  lineHeight: number;
  /** The text's box with its padding, in fractions of the image's width and height. */
  box: Size;
}

/**
 * Text is laid out for an image whose shorter side has this length and then scaled, so that the
 * preview and the saved image break their lines alike.
 */
const LAYOUT_SIDE_LENGTH = 1000;
const LINE_HEIGHT_RATIO = 1.2;
/** In ems. It leaves room for the shadow. */
const PADDING_RATIO = 0.35;
const SHRINK_FACTOR = 0.92;

type MeasureText = (text: string, fontSize: number) => number;

export function getLayoutSize({ width, height }: Size): Size {
  const scale = LAYOUT_SIDE_LENGTH / Math.min(width, height);
  return { width: width * scale, height: height * scale };
}

/** Breaks between words, and inside a word only when it is wider than a line. */
function wrapParagraph(paragraph: string, fitsLine: (text: string) => boolean): string[] {
  const pieces = paragraph
    .split(/(?<= )/)
    .flatMap((word) => (fitsLine(word.trimEnd()) ? [word] : [...word]));
  const lines = [''];
  for (const piece of pieces) {
    const line = lines[lines.length - 1];
    if (line === '' || fitsLine((line + piece).trimEnd())) lines[lines.length - 1] = line + piece;
    else lines.push(piece);
  }
  return lines.map((line) => line.trim());
}

/** Wraps the text to the image's width, and shrinks it when it would be taller than the image. */
export function layOutCaption(
  { text, sizePercent }: Pick<Caption, 'text' | 'sizePercent'>,
  imageSize: Size,
  measureText: MeasureText,
): CaptionLayout {
  const { width, height } = getLayoutSize(imageSize);
  const fontSize = (sizePercent / 100) * LAYOUT_SIDE_LENGTH;
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const padding = 2 * PADDING_RATIO * fontSize;
  const fitsLine = (line: string) => measureText(line, fontSize) + padding <= width;
  const lines = text
    .trim()
    .split('\n')
    .flatMap((paragraph) => wrapParagraph(paragraph, fitsLine));
  const box = {
    width: (Math.max(...lines.map((line) => measureText(line, fontSize))) + padding) / width,
    height: (lines.length * lineHeight + padding) / height,
  };
  if (box.height <= 1) return { lines, fontSize, lineHeight, box };
  return layOutCaption({ text, sizePercent: sizePercent * SHRINK_FACTOR }, imageSize, measureText);
}

/** Returns the nearest center at which `box` is inside the image. */
export function clampCenter(center: Caption['center'], box: Size): Caption['center'] {
  return {
    x: Math.min(Math.max(center.x, box.width / 2), 1 - box.width / 2),
    y: Math.min(Math.max(center.y, box.height / 2), 1 - box.height / 2),
  };
}
