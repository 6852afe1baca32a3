import fs from 'node:fs';
import path from 'node:path';

import { createTemporaryPath, fileAccess, getRejectionCode } from './fixtures';

test('getFileStatus reports the name, kind, size and modification time', async () => {
  const filePath = createTemporaryPath('abc');
  fs.utimesSync(filePath, 0, 1_700_000_000.25);

  expect(await fileAccess.getFileStatus(filePath)).toEqual({
    name: path.basename(filePath),
    kind: 'file',
    size: 3,
    modifiedAt: 1_700_000_000_250,
  });
});

test('getFileStatus resolves with undefined for a path below a file', async () => {
  expect(await fileAccess.getFileStatus(`${createTemporaryPath('abc')}/child`)).toBeUndefined();
});

test('listDirectory includes dotfiles and does not follow links', async () => {
  const directory = createTemporaryPath();
  fs.mkdirSync(`${directory}/child`, { recursive: true });
  fs.writeFileSync(`${directory}/.htaccess`, '');
  fs.symlinkSync('child', `${directory}/link`);

  const statuses = await fileAccess.listDirectory(directory);

  expect(Object.fromEntries(statuses.map(({ name, kind }) => [name, kind]))).toEqual({
    '.htaccess': 'file',
    child: 'dir',
    link: 'link',
  });
});

test('listDirectory rejects a missing directory with ENOENT', async () => {
  expect(await getRejectionCode(fileAccess.listDirectory(createTemporaryPath()))).toBe('ENOENT');
});

test('createDirectory creates parents, also from concurrent calls', async () => {
  const directory = `${createTemporaryPath()}/a/b`;

  await Promise.all(Array.from({ length: 8 }, () => fileAccess.createDirectory(directory)));

  expect(fs.statSync(directory).isDirectory()).toBe(true);
});

test('createDirectory rejects the path of a file with EEXIST', async () => {
  expect(await getRejectionCode(fileAccess.createDirectory(createTemporaryPath('')))).toBe(
    'EEXIST',
  );
});

test('renamePath replaces the target', async () => {
  const sourcePath = createTemporaryPath('new');
  const targetPath = createTemporaryPath('old');

  await fileAccess.renamePath(sourcePath, targetPath);

  expect([fs.existsSync(sourcePath), fs.readFileSync(targetPath, 'utf8')]).toEqual([false, 'new']);
});

test("removePath removes a tree and keeps a link's target", async () => {
  const retainedPath = createTemporaryPath('kept');
  const directory = createTemporaryPath();
  fs.mkdirSync(`${directory}/child`, { recursive: true });
  fs.symlinkSync(path.dirname(retainedPath), `${directory}/child/link`);

  await fileAccess.removePath(directory);

  expect([fs.existsSync(directory), fs.existsSync(retainedPath)]).toEqual([false, true]);
});

test('removePath accepts a missing path', async () => {
  await expect(fileAccess.removePath(createTemporaryPath())).resolves.toBeUndefined();
});

test("getFreeByteCount is positive and within the file system's size", async () => {
  const filePath = createTemporaryPath('');
  const { blocks, bsize } = fs.statfsSync(filePath);

  const freeByteCount = await fileAccess.getFreeByteCount(filePath);

  expect(freeByteCount).toBeGreaterThan(0);
  expect(freeByteCount).toBeLessThanOrEqual(blocks * bsize);
});
