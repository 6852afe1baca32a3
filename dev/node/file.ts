import fs from 'node:fs/promises';

import type { CopyRangeOptions, OpenMode } from '@engine/native/FileAccess.nitro';
import type { FileHandle } from '@engine/native/interfaces';

import { copyByteRange } from './byte-range';
import { copyFileRange } from './copy-file-range';
import type { ProgressCallback } from './progress';
import { createSystemError, translateErrors } from './system-error';
import { createClosedError } from './wait-for-result';

const { O_CREAT, O_RDONLY, O_RDWR, O_TRUNC } = fs.constants;

const OPEN_FLAGS: Record<OpenMode, number> = {
  read: O_RDONLY,
  overwrite: O_RDWR | O_CREAT | O_TRUNC,
  update: O_RDWR | O_CREAT,
};

class NodeFile implements FileHandle {
  private isClosed = false;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly handle: fs.FileHandle) {}

  readBytes(fileOffset: number, byteCount: number): Promise<ArrayBuffer> {
    return this.enqueueOperation(async () => {
      const bytes = new Uint8Array(byteCount);
      for (let offset = 0; offset < byteCount;) {
        const position = fileOffset + offset;
        const { bytesRead } = await this.handle.read(bytes, offset, byteCount - offset, position);
        if (bytesRead === 0) return bytes.buffer.slice(0, offset);
        offset += bytesRead;
      }
      return bytes.buffer;
    });
  }

  async writeBytes(fileOffset: number, data: ArrayBuffer, offset: number, byteCount: number) {
    const bytes = copyByteRange(data, offset, byteCount);
    await this.enqueueOperation(async () => {
      for (let index = 0; index < byteCount;) {
        const result = await this.handle.write(bytes, index, byteCount - index, fileOffset + index);
        index += result.bytesWritten;
      }
    });
  }

  truncateFile(byteCount: number): Promise<void> {
    return this.enqueueOperation(() => this.handle.truncate(byteCount));
  }

  syncFile(): Promise<void> {
    return this.enqueueOperation(() => this.handle.sync());
  }

  copyFileRange(target: FileHandle, options: CopyRangeOptions, onProgress: ProgressCallback) {
    return translateErrors(() => copyFileRange(this, target, options, onProgress));
  }

  close(): void {
    if (this.isClosed) return;
    this.enqueueOperation(() => this.handle.close()).catch(() => {});
    this.isClosed = true;
  }

  /** Operations run in call order, and those that precede `close` complete. */
  private enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (this.isClosed) return Promise.reject(createClosedError());
    const result = this.lastOperation.then(() => translateErrors(operation));
    this.lastOperation = result.catch(() => {});
    return result;
  }
}

export function openNodeFile(path: string, mode: OpenMode): Promise<FileHandle> {
  return translateErrors(async () => {
    const handle = await fs.open(path, OPEN_FLAGS[mode]);
    if ((await handle.stat()).isDirectory()) {
      await handle.close();
      throw createSystemError('EISDIR', `${path} is a directory`);
    }
    return new NodeFile(handle);
  });
}
