import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

export const QUADRANT_COLORS = {
  red: [255, 0, 0, 255],
  green: [0, 255, 0, 255],
  blue: [0, 0, 255, 255],
  transparent: [0, 0, 0, 0],
};

export function readFixture(name: string) {
  return fs.readFileSync(path.join(__dirname, '../fixtures/viewer', name));
}

/** Returns lines that end with `entry <number>`, counting from `firstNumber`. */
export function createLogText(lineCount: number, firstNumber = 1) {
  const lines = Array.from({ length: lineCount }, (_, index) => {
    return `2027-01-04 09:12:27 INFO the request has completed, entry ${firstNumber + index}\n`;
  });
  return lines.join('');
}

/** Writes a file of 2 GB that ends with `text`. The rest is a hole, which takes no disk space. */
export function writeHugeLog(filePath: string, text: string) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, '');
  fs.truncateSync(filePath, 2_000_000_000);
  fs.appendFileSync(filePath, `\n${text}`);
}

/** Returns a PNG that is red and green above, and blue and transparent below. */
export function createQuadrantImage(width = 800, height = 600) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="50%" height="50%" fill="#f00"/>
    <rect x="50%" width="50%" height="50%" fill="#0f0"/>
    <rect y="50%" width="50%" height="50%" fill="#00f"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export async function decodeImage(content: Buffer) {
  const { data, info } = await sharp(content)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  function getPixel(x: number, y: number) {
    const offset = 4 * (y * width + x);
    return [...data.subarray(offset, offset + 4)];
  }
  return { width, height, getPixel };
}
