import { getUniqueName, type OperationOptions } from '@engine';

import { getCollisionKey } from '@/features/local-library';
import type { UploadSource } from '@/features/transfers';
import type { FileSystem, Platform } from '@/platform';

import { prepareItem, type PreparationOptions } from './prepare-item';
import { throwIfCancelled } from './remove-location';
import type { UploadItem } from './upload-item';

export interface PreparedBatch {
  prepared: { item: UploadItem; source: UploadSource }[];
  failures: { item: UploadItem; error: unknown }[];
}

/** Removes the files that the preparation created and the queue has not taken. */
export async function removeOutputs(
  fileSystem: FileSystem,
  { prepared }: PreparedBatch,
): Promise<void> {
  for (const { item, source } of prepared) {
    if (source.localPath !== item.path) await fileSystem.removePath(source.localPath);
  }
}

/** Prepares one item at a time, because a decoded photo takes up to 200 MB of memory. */
export async function prepareBatch(
  { fileSystem, media }: Pick<Platform, 'fileSystem' | 'media'>,
  items: UploadItem[],
  options: PreparationOptions,
  { signal, onProgress }: Required<OperationOptions>,
): Promise<PreparedBatch> {
  const batch: PreparedBatch = { prepared: [], failures: [] };
  const takenKeys = new Set<string>();
  const bytesTotal = items.reduce((sum, item) => sum + item.byteCount, 0);
  let bytesDone = 0;

  for (const item of items) {
    if (signal.aborted) break;
    const reportProgress = (fraction: number) =>
      onProgress({ bytesDone: bytesDone + fraction * item.byteCount, bytesTotal });
    reportProgress(0);
    try {
      const preparation = { fileSystem, media, options, signal, onProgress: reportProgress };
      const source = await prepareItem(preparation, item);
      const name = getUniqueName(source.name, (it) => takenKeys.has(getCollisionKey(it)));
      takenKeys.add(getCollisionKey(name));
      batch.prepared.push({ item, source: { ...source, name } });
    } catch (error) {
      batch.failures.push({ item, error });
    }
    bytesDone += item.byteCount;
  }

  if (signal.aborted) await removeOutputs(fileSystem, batch);
  throwIfCancelled(signal);
  return batch;
}
