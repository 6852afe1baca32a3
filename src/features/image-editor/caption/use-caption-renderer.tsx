import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createDomProps } from '@/features/viewer';
import { usePlatform } from '@/platform';
import { readFileChunk, writeFileChunk } from '@/platform/file-chunks';

import { getOutputSize, hasCaption, type ImageEdit } from '../image-edit';
import { CaptionError, type DrawCaption } from '../render-edit';
import CaptionCanvas from './caption-canvas';
import type { CaptionOutput, CaptionPreview } from './draw-caption';

interface CaptionJob {
  sourcePath: string;
  targetPath: string;
  output: CaptionOutput;
  settle: (isComplete: boolean) => void;
}

interface CaptionRenderer {
  /** Invisible. It must be rendered for the other two to work. */
  canvas: ReactNode;
  preview: CaptionPreview | undefined;
  drawCaption: DrawCaption;
}

/** `isPreloaded` starts the web view before there is any text. */
export function useCaptionRenderer(edit: ImageEdit, isPreloaded: boolean): CaptionRenderer {
  const { fileSystem } = usePlatform();
  const [preview, setPreview] = useState<CaptionPreview>();
  const [job, setJob] = useState<CaptionJob>();
  const [webViewKey, setWebViewKey] = useState(0);

  const drawCaption: DrawCaption = async (sourcePath, targetPath, output) => {
    const isComplete = await new Promise<boolean>((settle) =>
      setJob({ sourcePath, targetPath, output, settle }),
    );
    setJob(undefined);
    if (!isComplete) throw new CaptionError(`cannot draw the caption on ${sourcePath}`);
  };

  function replaceWebView() {
    job?.settle(false);
    setJob(undefined);
    setWebViewKey(webViewKey + 1);
  }

  function getJob(): CaptionJob {
    if (!job) throw new Error('the caption canvas used a file outside a job');
    return job;
  }

  const canvas = (isPreloaded || hasCaption(edit)) && (
    <View aria-hidden style={styles.canvas}>
      <CaptionCanvas
        key={webViewKey}
        dom={createDomProps(replaceWebView)}
        caption={edit.caption}
        imageSize={getOutputSize(edit)}
        onPreview={setPreview}
        output={job?.output ?? null}
        readChunk={(index) => readFileChunk(fileSystem, getJob().sourcePath, index)}
        writeChunk={(index, base64) =>
          writeFileChunk(fileSystem, getJob().targetPath, { index, base64 })
        }
        onOutputEnd={(isComplete) => job?.settle(isComplete)}
      />
    </View>
  );
  return { canvas, preview: hasCaption(edit) ? preview : undefined, drawCaption };
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
