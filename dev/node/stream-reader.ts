import type { Readable } from 'node:stream';

import { toSystemError } from './system-error';
import { createClosedError, waitForResult } from './wait-for-result';

const MAX_BUFFERED_BYTE_COUNT = 256 * 1024;

/**
 * Pull-based reads from a stream. It has its own buffer because a stream discards buffered bytes
 * when it fails, whereas recv(2) delivers them before the error.
 */
export class StreamReader {
  private readonly chunks: Uint8Array[] = [];
  private bufferedByteCount = 0;
  private isEnded = false;
  private error?: Error;
  private notify = () => {};

  constructor(
    private stream: Readable,
    private readonly closeSignal: AbortSignal,
  ) {
    this.attachStream(stream);
  }

  /** Continues on `stream`, as after a TLS upgrade. A pending read stays pending. */
  attachStream(stream: Readable): void {
    this.stream = stream;
    stream.on('data', (chunk: Uint8Array) => {
      this.chunks.push(chunk);
      this.bufferedByteCount += chunk.length;
      if (this.bufferedByteCount >= MAX_BUFFERED_BYTE_COUNT) stream.pause();
      this.notify();
    });
    stream.on('end', () => this.end(stream));
    stream.on('close', () => this.end(stream));
    stream.on('error', (error) => this.end(stream, toSystemError(error)));
  }

  get hasBufferedBytes(): boolean {
    return this.bufferedByteCount > 0;
  }

  /** Resolves with false at the end of the stream. */
  async waitForBytes(timeoutMs: number): Promise<boolean> {
    if (this.closeSignal.aborted) throw createClosedError();
    while (!this.hasBufferedBytes && !this.isEnded) {
      const change = new Promise<void>((resolve) => (this.notify = resolve));
      await waitForResult(change, timeoutMs, this.closeSignal);
    }
    if (!this.hasBufferedBytes && this.error) throw this.error;
    return this.hasBufferedBytes;
  }

  async readChunk(
    maxByteCount: number,
    timeoutMs: number,
  ): Promise<Uint8Array<ArrayBuffer> | undefined> {
    if (!(await this.waitForBytes(timeoutMs))) return undefined;
    const output = new Uint8Array(Math.min(maxByteCount, this.bufferedByteCount));
    for (let offset = 0; offset < output.length;) {
      const chunk = this.chunks[0];
      const byteCount = Math.min(chunk.length, output.length - offset);
      output.set(chunk.subarray(0, byteCount), offset);
      offset += byteCount;
      if (byteCount === chunk.length) this.chunks.shift();
      else this.chunks[0] = chunk.subarray(byteCount);
    }
    this.bufferedByteCount -= output.length;
    if (this.bufferedByteCount < MAX_BUFFERED_BYTE_COUNT) this.stream.resume();
    return output;
  }

  private end(stream: Readable, error?: Error): void {
    if (this.isEnded || stream !== this.stream) return;
    this.isEnded = true;
    this.error = error;
    this.notify();
  }
}
