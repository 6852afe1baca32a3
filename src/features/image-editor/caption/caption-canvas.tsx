'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';

import { receiveFile, sendFile, type ReadChunk, type WriteChunk } from '@/platform/file-chunks';
import type { Size } from '@/platform/image-editing';

import type { Caption } from './caption-layout';
import { drawOnImage, drawPreview, type CaptionOutput, type CaptionPreview } from './draw-caption';

interface CaptionCanvasProps {
  dom?: DOMProps;
  caption: Caption;
  imageSize: Size;
  onPreview: (preview: CaptionPreview) => void;
  /** While set, the caption is drawn on the image of `readChunk` and sent to `writeChunk`. */
  output: CaptionOutput | null;
  readChunk: ReadChunk;
  writeChunk: WriteChunk;
  onOutputEnd: (isComplete: boolean) => void;
}

/** Shows nothing. React Native cannot draw text into a bitmap, so a web view's canvas does. */
export default function CaptionCanvas(props: CaptionCanvasProps) {
  const { caption, imageSize, output } = props;

  const sendPreview = useEffectEvent(() => props.onPreview(drawPreview(caption, imageSize)));
  useEffect(
    () => void sendPreview(),
    [caption.text, caption.sizePercent, caption.color, imageSize.width, imageSize.height],
  );

  const sendOutput = useEffectEvent(async () => {
    if (!output) return;
    try {
      const content = await drawOnImage(await receiveFile(props.readChunk), caption, output);
      await sendFile(content, props.writeChunk);
      props.onOutputEnd(true);
    } catch {
      props.onOutputEnd(false);
    }
  });
  const hasOutput = output !== null;
  useEffect(() => void sendOutput(), [hasOutput]);

  return null;
}
