// Serves one directory over SFTP version 3. ssh2's own SFTP layer is not used, because it corrupts
// names that are not UTF-8 and cannot announce posix-rename.
import fs from 'node:fs';
import { posix } from 'node:path';

import { encodeAttributes, readAttributes, type SftpAttributes } from '@engine/sftp/attributes';
import { OpenFlag, PacketType, type PacketField, type PacketReader } from '@engine/sftp/packets';
import { StatusCode } from '@engine/sftp/status';

export interface SftpReply {
  type: number;
  fields: PacketField[];
}

/** A request that has been parsed but not run. Paths are Latin-1 strings of the client's bytes. */
export interface SftpOperation {
  name: string;
  path: string;
  isOpenedForWriting: boolean;
  run: () => SftpReply | void;
}

interface OpenEntry {
  path: string;
  descriptor?: number;
  unreadNames?: string[];
}

const NAMES_PER_REPLY = 100;

export function createStatusReply(code: number, text: string): SftpReply {
  return { type: PacketType.STATUS, fields: [code, Buffer.from(text), Buffer.from('en')] };
}

function encodeStats({ size, uid, gid, mode, mtimeMs }: fs.Stats): number[] {
  const modifiedAt = Math.floor(mtimeMs / 1000);
  return encodeAttributes({ size, ownership: { uid, gid }, permissions: mode, modifiedAt });
}

function createNameReply(name: string): SftpReply {
  const bytes = Buffer.from(name, 'latin1');
  return { type: PacketType.NAME, fields: [1, bytes, bytes, ...encodeAttributes({})] };
}

function readText(packet: PacketReader): string {
  return Buffer.from(packet.readBytes()).toString('latin1');
}

export class SftpFileSystem {
  private readonly openEntries = new Map<string, OpenEntry>();
  private readonly root: string;
  private nextHandle = 0;

  constructor(rootDirectory: string) {
    this.root = Buffer.from(rootDirectory).toString('latin1');
  }

  parseRequest(packet: PacketReader): SftpOperation {
    const extension = packet.type === PacketType.EXTENDED ? readText(packet) : undefined;
    const argument = readText(packet);
    const name =
      extension ?? Object.entries(PacketType).find(([, type]) => type === packet.type)?.[0];
    const path = this.openEntries.get(argument)?.path ?? posix.resolve('/', argument);
    const openFlags = packet.type === PacketType.OPEN ? packet.readUint32() : 0;
    return {
      name: name ?? 'UNKNOWN',
      path,
      isOpenedForWriting: (openFlags & OpenFlag.WRITE) !== 0,
      run: () =>
        packet.type === PacketType.OPEN
          ? this.openFile(path, openFlags, readAttributes(packet))
          : this.runRequest(packet, argument, path),
    };
  }

  closeAllHandles(): void {
    for (const handle of this.openEntries.keys()) this.closeHandle(handle);
  }

  private runRequest(packet: PacketReader, handle: string, path: string): SftpReply | void {
    const localPath = this.getLocalPath(path);
    switch (packet.type) {
      case PacketType.OPENDIR:
        return this.addHandle({ path, unreadNames: fs.readdirSync(localPath, 'latin1') });
      case PacketType.CLOSE:
        return this.closeHandle(handle);
      case PacketType.READ:
        return this.readFile(handle, packet.readUint64(), packet.readUint32());
      case PacketType.WRITE:
        return this.writeFile(handle, packet.readUint64(), packet.readBytes());
      case PacketType.READDIR:
        return this.readDirectory(handle, path);
      case PacketType.STAT:
        return { type: PacketType.ATTRS, fields: encodeStats(fs.statSync(localPath)) };
      case PacketType.LSTAT:
        return { type: PacketType.ATTRS, fields: encodeStats(fs.lstatSync(localPath)) };
      case PacketType.SETSTAT:
      case PacketType.FSETSTAT:
        return this.setAttributes(localPath, readAttributes(packet));
      case PacketType.REMOVE:
        return fs.unlinkSync(localPath);
      case PacketType.MKDIR:
        return fs.mkdirSync(localPath);
      case PacketType.RMDIR:
        return fs.rmdirSync(localPath);
      case PacketType.REALPATH:
        return createNameReply(path);
      case PacketType.READLINK:
        return createNameReply(fs.readlinkSync(localPath, 'latin1').replace(this.root, ''));
      case PacketType.RENAME:
        return this.renameWithoutReplacing(localPath, this.getLocalPath(readText(packet)));
      case PacketType.EXTENDED:
        return fs.renameSync(localPath, this.getLocalPath(readText(packet)));
      default:
        return createStatusReply(StatusCode.OP_UNSUPPORTED, 'Operation unsupported');
    }
  }

  private getLocalPath(path: string): Buffer {
    return Buffer.from(this.root + posix.resolve('/', path), 'latin1');
  }

  private addHandle(entry: OpenEntry): SftpReply {
    // No path contains NUL, so a handle is never mistaken for one.
    const handle = `\0${this.nextHandle}`;
    this.nextHandle += 1;
    this.openEntries.set(handle, entry);
    return { type: PacketType.HANDLE, fields: [Buffer.from(handle)] };
  }

  private closeHandle(handle: string): void {
    const descriptor = this.openEntries.get(handle)?.descriptor;
    this.openEntries.delete(handle);
    if (descriptor !== undefined) fs.closeSync(descriptor);
  }

  private getDescriptor(handle: string): number {
    const descriptor = this.openEntries.get(handle)?.descriptor;
    if (descriptor === undefined) throw new Error('Invalid handle');
    return descriptor;
  }

  private openFile(path: string, flags: number, { permissions }: SftpAttributes): SftpReply {
    const { O_RDONLY, O_WRONLY, O_CREAT, O_TRUNC } = fs.constants;
    let systemFlags = flags & OpenFlag.WRITE ? O_WRONLY : O_RDONLY;
    if (flags & OpenFlag.CREATE) systemFlags |= O_CREAT;
    if (flags & OpenFlag.TRUNCATE) systemFlags |= O_TRUNC;
    const descriptor = fs.openSync(this.getLocalPath(path), systemFlags, permissions);
    return this.addHandle({ path, descriptor });
  }

  private readFile(handle: string, offset: number, byteCount: number): SftpReply {
    const data = Buffer.alloc(byteCount);
    const readByteCount = fs.readSync(this.getDescriptor(handle), data, 0, byteCount, offset);
    if (readByteCount === 0) return createStatusReply(StatusCode.EOF, 'End of file');
    return { type: PacketType.DATA, fields: [data.subarray(0, readByteCount)] };
  }

  private writeFile(handle: string, offset: number, data: Uint8Array): void {
    fs.writeSync(this.getDescriptor(handle), data, 0, data.length, offset);
  }

  private readDirectory(handle: string, path: string): SftpReply {
    const names = this.openEntries.get(handle)?.unreadNames?.splice(0, NAMES_PER_REPLY) ?? [];
    if (names.length === 0) return createStatusReply(StatusCode.EOF, 'End of file');
    const entries = names.flatMap((name) => {
      const stats = fs.lstatSync(this.getLocalPath(`${path}/${name}`), { throwIfNoEntry: false });
      const bytes = Buffer.from(name, 'latin1');
      return stats ? [[bytes, bytes, ...encodeStats(stats)]] : [];
    });
    return { type: PacketType.NAME, fields: [entries.length, ...entries.flat()] };
  }

  private setAttributes(localPath: Buffer, { ownership, permissions }: SftpAttributes): void {
    if (ownership) fs.chownSync(localPath, ownership.uid, ownership.gid);
    if (permissions !== undefined) fs.chmodSync(localPath, permissions);
  }

  private renameWithoutReplacing(sourcePath: Buffer, targetPath: Buffer): void {
    if (fs.lstatSync(targetPath, { throwIfNoEntry: false })) throw new Error('Target exists');
    fs.renameSync(sourcePath, targetPath);
  }
}
