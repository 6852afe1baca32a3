import { splitExtension } from '@engine';

import type { UploadSource } from '@/features/transfers';
import type { Platform } from '@/platform';
import type { UploadOptions } from '@/store/schema/upload';

import { openByteRange } from './metadata/byte-range';
import { readMediaInfo } from './metadata/media-file';
import { matchExtension, planConversion, type ConversionPlan } from './plan-conversion';
import { copyDirectoryWithoutLocation, eraseLocation, readLocationEdits } from './remove-location';
import type { UploadItem } from './upload-item';

export interface PreparationOptions extends UploadOptions {
  removesLocation: boolean;
}

export interface Preparation extends Pick<Platform, 'fileSystem' | 'media'> {
  options: PreparationOptions;
  signal: AbortSignal;
  /** Reports the progress within one item. */
  onProgress: (fraction: number) => void;
}

/** Resolves with a new private file that `writeContent` has filled. Leaves none after a failure. */
async function createOutput(
  { fileSystem }: Preparation,
  name: string,
  writeContent: (path: string) => Promise<void>,
): Promise<UploadSource> {
  const localPath = await fileSystem.createTemporaryPath(name);
  try {
    await writeContent(localPath);
    return { name, localPath, isDirectory: false, isTemporary: true };
  } catch (error) {
    await fileSystem.removePath(localPath);
    throw error;
  }
}

async function finishOutput({ fileSystem, options }: Preparation, path: string) {
  if (!options.removesLocation) return;
  await eraseLocation(fileSystem, path, await readLocationEdits(fileSystem, path));
}

async function convertPhoto(preparation: Preparation, item: UploadItem, plan: ConversionPlan) {
  const { fileSystem, media } = preparation;
  const output = await createOutput(
    preparation,
    matchExtension(item.name, plan.format),
    async (targetPath) => {
      await media.convertImage({ ...plan, sourcePath: item.path, targetPath });
      const info = await readMediaInfo(await openByteRange(fileSystem, targetPath));
      if (
        info?.format !== plan.format ||
        Math.max(info.width, info.height) > (plan.maxSidePx ?? Infinity)
      ) {
        throw new Error(
          `output must be ${plan.format} within ${plan.maxSidePx} px, received ${info?.format} of ${info?.width}x${info?.height}`,
        );
      }
      // The pixels are upright now, so an orientation copied from the source would rotate them again.
      const edit = info.format === 'jpeg' ? info.orientationReset : undefined;
      if (edit) await fileSystem.writeRange(targetPath, edit.offset, edit.bytes);
      await finishOutput(preparation, targetPath);
    },
  );
  return { ...output, resizeMaxPx: plan.maxSidePx };
}

function compressVideo(preparation: Preparation, item: UploadItem) {
  const { media, signal, onProgress } = preparation;
  return createOutput(preparation, `${splitExtension(item.name).stem}.mp4`, async (targetPath) => {
    await media.compressVideo({ sourcePath: item.path, targetPath, signal, onProgress });
    await finishOutput(preparation, targetPath);
  });
}

/** Uploads the item's own bytes, or a copy of them when they contain a location to remove. */
async function keepContent(preparation: Preparation, item: UploadItem): Promise<UploadSource> {
  const { fileSystem, options } = preparation;
  // Pages link to a local file by its name, so only a picker's name is corrected.
  const isLocal = item.origin === 'local';
  const name = item.media && !isLocal ? matchExtension(item.name, item.media.format) : item.name;
  const edits =
    item.media && options.removesLocation ? await readLocationEdits(fileSystem, item.path) : [];
  if (edits.length === 0)
    return { name, localPath: item.path, isDirectory: false, isTemporary: !isLocal };
  return createOutput(preparation, name, async (targetPath) => {
    await fileSystem.copyFile(item.path, targetPath);
    await eraseLocation(fileSystem, targetPath, edits);
  });
}

async function prepareDirectory({ fileSystem, options, signal }: Preparation, item: UploadItem) {
  const copyPath = options.removesLocation
    ? await copyDirectoryWithoutLocation(fileSystem, item.path, signal)
    : undefined;
  const isTemporary = copyPath !== undefined;
  return { name: item.name, localPath: copyPath ?? item.path, isDirectory: true, isTemporary };
}

/** Never writes to `item.path`. */
export async function prepareItem(
  preparation: Preparation,
  item: UploadItem,
): Promise<UploadSource> {
  const { fileSystem, options } = preparation;

  /** Encoding that only aims at a smaller file is pointless when the result is not smaller. */
  async function selectSmaller(output: UploadSource) {
    const status = await fileSystem.getFileStatus(output.localPath);
    if (status && status.size < item.byteCount) return output;
    await fileSystem.removePath(output.localPath);
    return keepContent(preparation, item);
  }

  if (item.kind === 'directory') return prepareDirectory(preparation, item);
  if (item.kind === 'video' && options.compressesVideos) {
    return selectSmaller(await compressVideo(preparation, item));
  }
  const plan = planConversion(item, options);
  if (!plan) return keepContent(preparation, item);
  const output = await convertPhoto(preparation, item, plan);
  const changesOnlyQuality =
    plan.maxSidePx === null && item.media?.format === 'jpeg' && !item.media.orientationReset;
  return changesOnlyQuality ? selectSmaller(output) : output;
}
