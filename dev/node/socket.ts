import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';

import type { FileStreamOptions, TlsInfo, TlsOptions } from '@engine/native/Network.nitro';
import type { Socket } from '@engine/native/interfaces';

import { copyByteRange } from './byte-range';
import { createInflatingReader, Deflater } from './compression';
import { openNodeFile } from './file';
import { type ProgressCallback, throttleProgress } from './progress';
import { StreamReader } from './stream-reader';
import { createSystemError } from './system-error';
import { getTlsInfo } from './tls-info';
import { createClosedError, waitForResult } from './wait-for-result';

const CHUNK_BYTE_COUNT = 256 * 1024;
const KEEPALIVE_DELAY_MS = 30_000;

export class NodeSocket implements Socket {
  readonly localAddress: string;
  readonly localPort: number;
  readonly remoteAddress: string;
  readonly remotePort: number;

  private readonly closeController = new AbortController();
  private readonly closeSignal = this.closeController.signal;
  private stream: net.Socket;
  private readonly reader: StreamReader;
  private inflatingReader?: StreamReader;
  private deflater?: Deflater;
  private lastWrite: Promise<unknown> = Promise.resolve();
  private outputError?: Error;
  private tlsSession?: Buffer;
  private tlsInfo?: TlsInfo;

  /** `tcpSocket` must be connected and have `allowHalfOpen` set. */
  constructor(private readonly tcpSocket: net.Socket) {
    tcpSocket.setNoDelay(true).setKeepAlive(true, KEEPALIVE_DELAY_MS);
    this.localAddress = tcpSocket.localAddress ?? '';
    this.localPort = tcpSocket.localPort ?? 0;
    this.remoteAddress = tcpSocket.remoteAddress ?? '';
    this.remotePort = tcpSocket.remotePort ?? 0;
    this.stream = tcpSocket;
    this.reader = new StreamReader(tcpSocket, this.closeSignal);
  }

  async readBytes(maxByteCount: number, timeoutMs: number): Promise<ArrayBuffer | undefined> {
    if (!(maxByteCount >= 1)) {
      throw createSystemError('EINVAL', `maxByteCount must be positive, received ${maxByteCount}`);
    }
    if (this.deflater && !this.inflatingReader) {
      // A peer that has nothing to send may close without starting a zlib stream.
      if (!(await this.reader.waitForBytes(timeoutMs))) return undefined;
      this.inflatingReader = createInflatingReader(this.reader, this.closeSignal);
    }
    const chunk = await (this.inflatingReader ?? this.reader).readChunk(maxByteCount, timeoutMs);
    return chunk?.buffer;
  }

  async writeBytes(data: ArrayBuffer, offset: number, byteCount: number, timeoutMs: number) {
    const bytes = copyByteRange(data, offset, byteCount);
    await this.enqueueWrite(() => this.writePayload(bytes, timeoutMs));
  }

  startTls(options: TlsOptions, sessionSource?: Socket): Promise<TlsInfo> {
    const source = sessionSource as NodeSocket | undefined;
    return this.enqueueWrite(() => this.recordFailure(this.runHandshake(options, source)));
  }

  enableCompression(): void {
    this.deflater ??= new Deflater();
  }

  sendFile(options: FileStreamOptions, onProgress: ProgressCallback): Promise<number> {
    const { path, offset, byteCount = Infinity, timeoutMs } = options;
    const reportProgress = throttleProgress(onProgress);
    return this.enqueueWrite(async () => {
      const file = await openNodeFile(path, 'read');
      try {
        let sentByteCount = 0;
        while (sentByteCount < byteCount) {
          const chunkByteCount = Math.min(CHUNK_BYTE_COUNT, byteCount - sentByteCount);
          const chunk = await file.readBytes(offset + sentByteCount, chunkByteCount);
          if (chunk.byteLength === 0) break;
          await this.writePayload(new Uint8Array(chunk), timeoutMs);
          sentByteCount += chunk.byteLength;
          reportProgress(sentByteCount);
        }
        return sentByteCount;
      } finally {
        file.close();
      }
    });
  }

  async receiveFile(options: FileStreamOptions, onProgress: ProgressCallback): Promise<number> {
    const { path, offset, byteCount = Infinity, timeoutMs } = options;
    if (this.closeSignal.aborted) throw createClosedError();
    const reportProgress = throttleProgress(onProgress);
    const file = await openNodeFile(path, 'update');
    try {
      await file.truncateFile(offset);
      let receivedByteCount = 0;
      while (receivedByteCount < byteCount) {
        const chunkByteCount = Math.min(CHUNK_BYTE_COUNT, byteCount - receivedByteCount);
        const chunk = await this.readBytes(chunkByteCount, timeoutMs);
        if (!chunk) break;
        await file.writeBytes(offset + receivedByteCount, chunk, 0, chunk.byteLength);
        receivedByteCount += chunk.byteLength;
        reportProgress(receivedByteCount);
      }
      return receivedByteCount;
    } finally {
      file.close();
    }
  }

  shutdownOutput(timeoutMs: number): Promise<void> {
    return this.enqueueWrite(async () => {
      if (this.stream.writableEnded) return;
      if (this.deflater) await this.writeToStream(await this.deflater.finishStream(), timeoutMs);
      const shutdown = new Promise<void>((resolve, reject) => {
        this.stream.end((error?: Error | null) => (error ? reject(error) : resolve()));
      });
      await waitForResult(shutdown, timeoutMs, this.closeSignal);
    });
  }

  close(): void {
    this.closeController.abort();
    this.stream.destroy();
    this.tcpSocket.destroy();
  }

  /** Runs one write at a time; Node would otherwise merge queued writes into one TLS record. */
  private enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    const result = this.lastWrite.then(() => {
      if (this.closeSignal.aborted) throw createClosedError();
      if (this.outputError) throw this.outputError;
      return write();
    });
    this.lastWrite = result.catch(() => {});
    return result;
  }

  /** Nothing may be written after a failed handshake or a write that was partly sent. */
  private recordFailure<Result>(result: Promise<Result>): Promise<Result> {
    return result.catch((error: Error) => {
      this.outputError = error;
      throw error;
    });
  }

  private async runHandshake({ serverName, timeoutMs }: TlsOptions, source?: NodeSocket) {
    if (this.reader.hasBufferedBytes) {
      throw createSystemError('ENOTTLS', 'the peer sent plain text before the handshake');
    }
    if (!this.tcpSocket.readable) {
      throw createSystemError('ECONNRESET', 'the peer closed before the handshake');
    }
    const tlsSocket = tls.connect({
      socket: this.tcpSocket,
      servername: net.isIP(serverName) ? undefined : serverName,
      session: source?.tlsSession,
      rejectUnauthorized: false,
    });
    tlsSocket.on('session', (session: Buffer) => (this.tlsSession = session));
    this.stream = tlsSocket;
    this.reader.attachStream(tlsSocket);
    await waitForResult(once(tlsSocket, 'secureConnect'), timeoutMs, this.closeSignal);
    this.tlsInfo = getTlsInfo(tlsSocket, serverName, source?.tlsInfo);
    return this.tlsInfo;
  }

  private async writePayload(bytes: Uint8Array, timeoutMs: number): Promise<void> {
    if (this.stream.writableEnded) throw createSystemError('EPIPE', 'the output is shut down');
    await this.writeToStream((await this.deflater?.compressBytes(bytes)) ?? bytes, timeoutMs);
  }

  private async writeToStream(bytes: Uint8Array, timeoutMs: number): Promise<void> {
    // Each chunk restarts the inactivity timeout.
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
      const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
      const write = new Promise<void>((resolve, reject) => {
        this.stream.write(chunk, (error) => (error ? reject(error) : resolve()));
      });
      await this.recordFailure(waitForResult(write, timeoutMs, this.closeSignal));
    }
  }
}
