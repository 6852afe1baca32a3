import { createReadStream, createWriteStream, type Stats } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { Writable } from 'node:stream';

import { FileSystem } from 'ftp-srv';

interface ListedFile {
  name: string;
  stats: Stats;
  linkTarget?: string;
}

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const HALF_YEAR_MS = 182 * 24 * 60 * 60 * 1000;

function formatPermissions(stats: Stats): string {
  const flags = [...'rwxrwxrwx'].map((flag, index) => (stats.mode & (0o400 >> index) ? flag : '-'));
  if (stats.mode & 0o4000) flags[2] = flags[2] === 'x' ? 's' : 'S';
  if (stats.mode & 0o2000) flags[5] = flags[5] === 'x' ? 's' : 'S';
  if (stats.mode & 0o1000) flags[8] = flags[8] === 'x' ? 't' : 'T';
  if (stats.isSymbolicLink()) return `l${flags.join('')}`;
  return (stats.isDirectory() ? 'd' : '-') + flags.join('');
}

function formatDate(date: Date): string {
  const isRecent = Date.now() - date.getTime() < HALF_YEAR_MS;
  const timeOrYear = isRecent ? date.toISOString().slice(11, 16) : ` ${date.getUTCFullYear()}`;
  return `${MONTH_NAMES[date.getUTCMonth()]} ${date.getUTCDate()} ${timeOrYear}`;
}

/** Formats a line as `ls -ln` does. The format of ftp-srv omits links and special mode bits. */
export function formatListedFile({ name, stats, linkTarget }: ListedFile): string {
  const columns = [formatPermissions(stats), 1, stats.uid, stats.gid, stats.size];
  const suffix = linkTarget === undefined ? '' : ` -> ${linkTarget}`;
  return `${columns.join(' ')} ${formatDate(stats.mtime)} ${name}${suffix}`;
}

async function readListedFile(localPath: string, name: string): Promise<ListedFile> {
  const stats = await fs.lstat(localPath);
  const linkTarget = stats.isSymbolicLink() ? await fs.readlink(localPath) : undefined;
  return { name, stats, linkTarget };
}

/**
 * Behaves as a Unix FTP server does. The default of ftp-srv follows links in listings and deletes,
 * truncates a file when an upload restarts, and deletes a file that it cannot open for writing.
 */
export class UnixFileSystem extends FileSystem {
  override async get(remotePath: string): Promise<object> {
    const localPath = this.getLocalPath(remotePath);
    const stats = await fs.stat(localPath);
    return {
      ...(await readListedFile(localPath, path.posix.basename(remotePath))),
      // ftp-srv replaces the number 0 in a SIZE reply with a default text.
      size: String(stats.size),
      mtime: stats.mtime,
      isDirectory: () => stats.isDirectory(),
    };
  }

  override async list(remotePath = '.'): Promise<ListedFile[]> {
    const directory = this.getLocalPath(remotePath);
    const names = ['.', ...(await fs.readdir(directory))];
    const results = await Promise.allSettled(
      names.map((name) => readListedFile(`${directory}/${name}`, name)),
    );
    // Another connection may rename or delete an entry between readdir and lstat.
    return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
  }

  override async read(remotePath: string, { start }: { start?: number } = {}): Promise<object> {
    const localPath = this.getLocalPath(remotePath);
    await fs.access(localPath, fs.constants.R_OK);
    if ((await fs.stat(localPath)).isDirectory()) throw new Error('Not a regular file');
    return createReadStream(localPath, { start });
  }

  override async write(
    remotePath: string,
    { append, start }: { append?: boolean; start?: number } = {},
  ): Promise<Writable> {
    const localPath = this.getLocalPath(remotePath);
    const restartFlags = start ? 'r+' : 'w';
    const file = await fs.open(localPath, append ? 'a' : restartFlags);
    const stream = createWriteStream(localPath, { fd: file, start });
    // ftp-srv signals the end of an upload by emitting `close` on the stream.
    stream.once('close', () => stream.end());
    return stream;
  }

  override async delete(remotePath: string): Promise<void> {
    const localPath = this.getLocalPath(remotePath);
    const stats = await fs.lstat(localPath);
    await (stats.isDirectory() ? fs.rmdir(localPath) : fs.unlink(localPath));
  }

  override async mkdir(remotePath: string): Promise<string> {
    await fs.mkdir(this.getLocalPath(remotePath));
    return remotePath;
  }

  private getLocalPath(remotePath: string): string {
    return path.join(this.root, path.posix.resolve(this.cwd, remotePath));
  }
}
