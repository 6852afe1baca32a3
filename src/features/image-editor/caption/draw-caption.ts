// Runs in the web view. One function draws both the preview and the saved image.
import type { Size } from '@/platform/image-editing';

import {
  clampCenter,
  getLayoutSize,
  layOutCaption,
  type Caption,
  type CaptionLayout,
} from './caption-layout';

const PREVIEW_SCALE = 1.5;
const MAX_PREVIEW_WIDTH = 3000;
const SHADOW_BLUR_RATIO = 0.16;

/** The caption alone, on a transparent ground. */
export interface CaptionPreview {
  uri: string;
  /** In fractions of the image's width and height. */
  box: Size;
}

export interface CaptionOutput {
  mimeType: string;
  quality: number;
}

function createContext({ width, height }: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`cannot allocate a canvas of ${width}x${height} pixels`);
  return context;
}

function getFont(fontSize: number): string {
  return `bold ${fontSize}px -apple-system, 'Segoe UI', Roboto, sans-serif`;
}

function getLayout(caption: Caption, imageSize: Size): CaptionLayout {
  const context = createContext({ width: 1, height: 1 });
  return layOutCaption(caption, imageSize, (text, fontSize) => {
    context.font = getFont(fontSize);
    return context.measureText(text).width;
  });
}

/** Draws around the context's origin. `scale` converts layout units to canvas pixels. */
function drawLines(
  context: CanvasRenderingContext2D,
  layout: CaptionLayout,
  color: string,
  scale: number,
) {
  const { lines, fontSize, lineHeight } = layout;
  context.scale(scale, scale);
  context.font = getFont(fontSize);
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillStyle = color;
  context.shadowColor = color === '#000000' ? 'rgba(255, 255, 255, 0.55)' : 'rgba(0, 0, 0, 0.55)';
  // A shadow ignores the context's transform.
  context.shadowBlur = fontSize * SHADOW_BLUR_RATIO * scale;
  lines.forEach((line, index) => {
    context.fillText(line, 0, (index - (lines.length - 1) / 2) * lineHeight);
  });
}

export function drawPreview(caption: Caption, imageSize: Size): CaptionPreview {
  const layout = getLayout(caption, imageSize);
  const layoutSize = getLayoutSize(imageSize);
  const boxWidth = layout.box.width * layoutSize.width;
  const scale = Math.min(PREVIEW_SCALE, MAX_PREVIEW_WIDTH / boxWidth);
  const width = Math.ceil(boxWidth * scale);
  const height = Math.ceil(layout.box.height * layoutSize.height * scale);
  const context = createContext({ width, height });
  context.translate(width / 2, height / 2);
  drawLines(context, layout, caption.color, scale);
  return { uri: context.canvas.toDataURL(), box: layout.box };
}

/** Resolves with the encoded image, which has the size of `content`. */
export async function drawOnImage(
  content: ArrayBuffer,
  caption: Caption,
  output: CaptionOutput,
): Promise<ArrayBuffer> {
  const image = await createImageBitmap(new Blob([content]));
  const size = { width: image.width, height: image.height };
  const context = createContext(size);
  context.drawImage(image, 0, 0);
  image.close();

  const layout = getLayout(caption, size);
  const center = clampCenter(caption.center, layout.box);
  context.translate(center.x * size.width, center.y * size.height);
  drawLines(context, layout, caption.color, size.width / getLayoutSize(size).width);
  const blob = await new Promise<Blob | null>((resolve) =>
    context.canvas.toBlob(resolve, output.mimeType, output.quality),
  );
  if (!blob) throw new Error(`cannot encode a canvas of ${size.width}x${size.height} pixels`);
  return blob.arrayBuffer();
}
