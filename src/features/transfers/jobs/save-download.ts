// Moves a complete download from its staging path into Local Files.

import { isWithinDirectory, joinPath, type FileStatus } from '@engine';
import pLimit from 'p-limit';

import { MAX_EDITABLE_BYTE_COUNT } from '@/features/navigation';
import type { FileOrigin } from '@/store/schema/local-files';
import { getFileCategory, type FileCategory } from '@/ui';

import type { SiteJob } from './job';

/** Bounds the hashing time and the store's growth for one directory. */
const MAX_ORIGIN_COUNT = 500;
const HASH_CONCURRENCY = 32;
/** What `convertToLocalName` writes for a byte that the site's encoding cannot decode. */
const ESCAPED_BYTE_PATTERN = /%[89A-F][0-9A-F]/;
const SOURCE_CATEGORIES: FileCategory[] = ['code', 'config', 'text'];

export async function saveFile(job: SiteJob, remoteModifiedAt: number | null): Promise<void> {
  const { transfer, fileSystem, library, bookmarkId } = job;
  const { stagingPath } = job.workDirectory;
  const size = (await fileSystem.getFileStatus(stagingPath))?.size ?? 0;
  const isEditable = size <= MAX_EDITABLE_BYTE_COUNT;
  const contentHash = isEditable ? await fileSystem.hashFile(stagingPath) : null;

  const localPath = await moveFile(job, stagingPath, transfer.localPath);
  const origin = { bookmarkId, remotePath: transfer.remotePath, remoteModifiedAt, contentHash };
  library.updateMetadata(localPath, { origin });
  job.updateTransfer({ localPath });
  library.notifyChange();
}

/** Resolves with the file's path, which has a new name when `path` is taken and must be kept. */
async function moveFile(job: SiteJob, stagingPath: string, path: string): Promise<string> {
  const absolutePath = job.library.getAbsolutePath(path);
  const target = await job.fileSystem.getFileStatus(absolutePath);
  if (!job.transfer.canReplace || target?.kind !== 'file') {
    return job.library.addEntry(stagingPath, path);
  }
  await job.fileSystem.renamePath(stagingPath, absolutePath);
  if (job.library.getMetadata(path).origin) job.library.updateMetadata(path, { origin: null });
  return path;
}

function isSourceFile({ name, size }: FileStatus): boolean {
  // A name that could not be decoded no longer identifies its remote file.
  if (ESCAPED_BYTE_PATTERN.test(name) || size > MAX_EDITABLE_BYTE_COUNT) return false;
  return SOURCE_CATEGORIES.includes(getFileCategory(name));
}

/** Hashes the staged source files, shallowest first. */
async function hashSourceFiles({ fileSystem, workDirectory }: SiteJob) {
  const getStagedPath = (path: string) => joinPath(workDirectory.stagingPath, path);
  const directories = [''];
  const paths: string[] = [];
  for (const directory of directories) {
    if (paths.length >= MAX_ORIGIN_COUNT) break;
    for (const child of await fileSystem.listDirectory(getStagedPath(directory))) {
      if (child.kind === 'dir') directories.push(joinPath(directory, child.name));
      else if (isSourceFile(child)) paths.push(joinPath(directory, child.name));
    }
  }
  const limitConcurrency = pLimit(HASH_CONCURRENCY);
  return Promise.all(
    paths.slice(0, MAX_ORIGIN_COUNT).map(async (relativePath) => ({
      relativePath,
      contentHash: await limitConcurrency(() => fileSystem.hashFile(getStagedPath(relativePath))),
    })),
  );
}

/** Resolves with the relative paths of the entries that were not saved under their own name. */
async function mergeDirectory(job: SiteJob, rootPath: string, directory = ''): Promise<string[]> {
  const { fileSystem, library, transfer, workDirectory } = job;
  const unmergedPaths: string[] = [];
  for (const child of await fileSystem.listDirectory(
    joinPath(workDirectory.stagingPath, directory),
  )) {
    const relativePath = joinPath(directory, child.name);
    const stagingPath = joinPath(workDirectory.stagingPath, relativePath);
    const path = joinPath(rootPath, relativePath);
    const target = await fileSystem.getFileStatus(library.getAbsolutePath(path));
    if (!target) {
      await fileSystem.renamePath(stagingPath, library.getAbsolutePath(path));
    } else if (target.kind !== child.kind) {
      await library.addEntry(stagingPath, path);
      unmergedPaths.push(relativePath);
    } else if (child.kind === 'dir') {
      unmergedPaths.push(...(await mergeDirectory(job, rootPath, relativePath)));
    } else if (transfer.canReplace) {
      await moveFile(job, stagingPath, path);
    } else {
      // An earlier attempt saved this file, and the user may have edited it since.
      unmergedPaths.push(relativePath);
    }
  }
  return unmergedPaths;
}

export async function saveDirectory(job: SiteJob): Promise<void> {
  const { transfer, fileSystem, library, bookmarkId } = job;
  const { stagingPath } = job.workDirectory;
  const sourceFiles = await hashSourceFiles(job);

  const target = await fileSystem.getFileStatus(library.getAbsolutePath(transfer.localPath));
  const canMerge = target?.kind === 'dir' && (transfer.canReplace || transfer.hasCreatedTarget);
  const localPath = canMerge
    ? transfer.localPath
    : await library.addEntry(stagingPath, transfer.localPath);
  const unmergedPaths = canMerge ? await mergeDirectory(job, localPath) : [];
  await fileSystem.removePath(stagingPath);

  job.store.runTransaction(() => {
    job.updateTransfer({ localPath, hasCreatedTarget: true });
    for (const { relativePath, contentHash } of sourceFiles) {
      if (unmergedPaths.some((path) => isWithinDirectory(relativePath, path))) continue;
      const remotePath = joinPath(transfer.remotePath, relativePath);
      const origin: FileOrigin = { bookmarkId, remotePath, remoteModifiedAt: null, contentHash };
      library.updateMetadata(joinPath(localPath, relativePath), { origin });
    }
  });
  library.notifyChange();
}
