import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import zlib from 'node:zlib';

import type { CopyRangeOptions, OpenMode } from '@engine/native/FileAccess.nitro';

import {
  closeAfterTest,
  createTemporaryPath,
  fileAccess,
  getRejectionCode,
  ignoreProgress,
} from './fixtures';

async function openFile(filePath: string, mode: OpenMode) {
  return closeAfterTest(await fileAccess.openFile(filePath, mode));
}

function encodeText(text: string) {
  return new Uint8Array(Buffer.from(text)).buffer;
}

describe('openFile', () => {
  test.each([
    ['overwrite', 'X'],
    ['update', 'Xld'],
  ] as const)('a write in %s mode turns "old" into "%s"', async (mode, expected) => {
    const filePath = createTemporaryPath('old');

    await (await openFile(filePath, mode)).writeBytes(0, encodeText('_X_'), 1, 1);

    expect(fs.readFileSync(filePath, 'utf8')).toBe(expected);
  });

  test('rejects a missing file with ENOENT', async () => {
    expect(await getRejectionCode(openFile(createTemporaryPath(), 'read'))).toBe('ENOENT');
  });

  test('rejects a directory with EISDIR', async () => {
    const directory = path.dirname(createTemporaryPath());

    expect(await getRejectionCode(openFile(directory, 'read'))).toBe('EISDIR');
  });

  test('rejects a path that contains NUL with EINVAL', async () => {
    const filePath = `${createTemporaryPath('content')}\0.txt`;

    expect(await getRejectionCode(openFile(filePath, 'read'))).toBe('EINVAL');
  });
});

describe('an open file', () => {
  test.each([
    [1, 2, 'bc'],
    [2, 10, 'cd'],
    [9, 1, ''],
  ])(
    'reads "abcd" from offset %d with byteCount %d as "%s"',
    async (offset, byteCount, expected) => {
      const file = await openFile(createTemporaryPath('abcd'), 'read');

      expect(Buffer.from(await file.readBytes(offset, byteCount)).toString()).toBe(expected);
    },
  );

  test('runs calls in order without being awaited', async () => {
    const filePath = createTemporaryPath();
    const file = await openFile(filePath, 'overwrite');

    await Promise.all([
      file.writeBytes(0, encodeText('abcdef'), 0, 6),
      file.truncateFile(2),
      file.writeBytes(2, encodeText('Z'), 0, 1),
      file.syncFile(),
    ]);

    expect(fs.readFileSync(filePath, 'utf8')).toBe('abZ');
  });

  test('completes a write that precedes close', async () => {
    const filePath = createTemporaryPath();
    const file = await openFile(filePath, 'overwrite');
    const write = file.writeBytes(0, encodeText('last'), 0, 4);

    file.close();
    await write;

    expect(fs.readFileSync(filePath, 'utf8')).toBe('last');
  });

  test('rejects a call after close with ECANCELED', async () => {
    const file = await openFile(createTemporaryPath('content'), 'read');

    file.close();

    expect(await getRejectionCode(file.readBytes(0, 1))).toBe('ECANCELED');
  });
});

describe('copyFileRange', () => {
  const content = Buffer.concat([randomBytes(600_000), Buffer.alloc(2_000_000, 'text ')]);

  async function copyRange(sourceBytes: Buffer, options: Partial<CopyRangeOptions>) {
    const source = await openFile(createTemporaryPath(sourceBytes), 'read');
    const targetPath = createTemporaryPath();
    const defaults = {
      sourceOffset: 0,
      sourceByteCount: sourceBytes.length,
      targetOffset: 0,
      codec: 'store',
      maxOutputByteCount: Number.MAX_SAFE_INTEGER,
    } as const;
    const target = await openFile(targetPath, 'overwrite');
    const result = await source.copyFileRange(target, { ...defaults, ...options }, ignoreProgress);
    return { result, output: fs.readFileSync(targetPath) };
  }

  test('stores a range at the target offset', async () => {
    const { result, output } = await copyRange(Buffer.from('abcdef'), {
      sourceOffset: 1,
      sourceByteCount: 3,
      targetOffset: 2,
    });

    expect(output.toString()).toBe('\0\0bcd');
    expect(result).toEqual({ outputByteCount: 3, crc32: zlib.crc32('bcd') });
  });

  test.each([0, content.length])('deflates %d bytes', async (byteCount) => {
    const expected = content.subarray(0, byteCount);

    const { result, output } = await copyRange(expected, { codec: 'deflate' });

    expect(zlib.inflateRawSync(output).equals(expected)).toBe(true);
    expect(result).toEqual({ outputByteCount: output.length, crc32: zlib.crc32(expected) });
  });

  test('inflates an output of exactly maxOutputByteCount', async () => {
    const { result, output } = await copyRange(zlib.deflateRawSync(content), {
      codec: 'inflate',
      maxOutputByteCount: content.length,
    });

    expect(output.equals(content)).toBe(true);
    expect(result).toEqual({ outputByteCount: content.length, crc32: zlib.crc32(content) });
  });

  test.each([
    ['an output over the limit', 'EFBIG', { maxOutputByteCount: content.length - 1 }],
    ['a truncated stream', 'EZLIB', { sourceByteCount: 1000 }],
    ['a range past the end of the source', 'ENODATA', { sourceOffset: 10_000_000 }],
  ])('rejects %s with %s', async (_description, expected, options) => {
    const copy = copyRange(zlib.deflateRawSync(content), { codec: 'inflate', ...options });

    expect(await getRejectionCode(copy)).toBe(expected);
  });

  describe('of a file too large to finish', () => {
    async function startEndlessCopy() {
      const sourcePath = createTemporaryPath('');
      const sourceByteCount = 500 * 1024 ** 3;
      fs.truncateSync(sourcePath, sourceByteCount);
      const source = await openFile(sourcePath, 'read');
      const target = await openFile(createTemporaryPath(), 'overwrite');
      const options = {
        sourceOffset: 0,
        sourceByteCount,
        targetOffset: 0,
        codec: 'deflate',
        maxOutputByteCount: sourceByteCount,
      } as const;
      const code = getRejectionCode(source.copyFileRange(target, options, ignoreProgress));
      return { source, target, code };
    }

    test.each(['source', 'target'] as const)('stops when the %s is closed', async (side) => {
      const copy = await startEndlessCopy();

      copy[side].close();

      expect(await copy.code).toBe('ECANCELED');
    });

    test('does not starve other file calls when 12 copies run', async () => {
      const copies = await Promise.all(Array.from({ length: 12 }, startEndlessCopy));

      expect(await fileAccess.getFileStatus(createTemporaryPath())).toBeUndefined();
      expect((await copies[0].source.readBytes(0, 1)).byteLength).toBe(1);
    });
  });
});
