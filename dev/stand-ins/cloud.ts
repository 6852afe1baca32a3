import { getParentPath, joinPath } from '@engine';
import type { CloudContainer, CloudFile } from '@modules/icloud';

import type { FileSystem } from '@/platform';

import type { StandInContext } from './stand-in-context';

/** A container in a directory, whose uploads finish at once. A version is the content's hash. */
export function createDirectoryContainer(
  fileSystem: FileSystem,
  directory: string,
): Omit<CloudContainer, 'getAccountId'> {
  const getPath = (path: string) => joinPath(directory, path);

  async function getVersion(path: string) {
    const status = await fileSystem.getFileStatus(getPath(path));
    return status ? fileSystem.hashFile(getPath(path)) : null;
  }

  async function checkVersion(path: string, expectedVersion: string | null) {
    const version = await getVersion(path);
    if (version !== expectedVersion)
      throw new Error(`version is ${version}, expected ${expectedVersion}`);
  }

  async function listFiles(parentPath: string): Promise<CloudFile[]> {
    await fileSystem.createDirectory(getPath(parentPath));
    const files: CloudFile[] = [];
    for (const { name, kind } of await fileSystem.listDirectory(getPath(parentPath))) {
      const path = joinPath(parentPath, name);
      if (kind === 'dir') {
        files.push(...(await listFiles(path)));
      } else {
        const version = await fileSystem.hashFile(getPath(path));
        files.push({ path, version, isDownloaded: true, isUploaded: true, hasConflict: false });
      }
    }
    return files;
  }

  return {
    listFiles: () => listFiles(''),
    requestDownload: () => Promise.resolve(),
    async readFile(path, targetPath) {
      await fileSystem.copyFile(getPath(path), targetPath);
      return fileSystem.hashFile(targetPath);
    },
    async writeFile(sourcePath, path, expectedVersion) {
      await checkVersion(path, expectedVersion);
      await fileSystem.createDirectory(getParentPath(getPath(path)));
      await fileSystem.renamePath(sourcePath, getPath(path));
      return fileSystem.hashFile(getPath(path));
    },
    async deleteFile(path, expectedVersion) {
      if (expectedVersion !== null) await checkVersion(path, expectedVersion);
      await fileSystem.removePath(getPath(path));
    },
    takeConflictVersion: () => Promise.resolve(false),
  };
}

export function createCloudStandIn({ host, device }: StandInContext): CloudContainer | null {
  if (device.getState().cloudAccount === 'unsupported') return null;
  return {
    ...createDirectoryContainer(host.fileSystem, host.cloudDirectory),
    getAccountId: () =>
      Promise.resolve(device.getState().cloudAccount === 'signed_in' ? 'demo' : null),
  };
}
