import { randomBytes } from 'node:crypto';
import fs from 'node:fs';

import { createArchive } from '@engine/archive/create-archive';
import { extractArchive } from '@engine/archive/extract-archive';

import { readTree, setUpWorkspace, writeTree } from './workspace';

const { getPath, getDependencies, listStagedPaths } = setUpWorkspace();

function archivePaths(paths, options = {}) {
  return createArchive(getDependencies(), paths.map(getPath), getPath('Archive.zip'), options);
}

async function readArchive(encoding = 'utf8') {
  await extractArchive(getDependencies(), getPath('Archive.zip'), getPath('output'));
  return readTree(getPath('output'), encoding);
}

test('stores each source recursively under its base name', async () => {
  const tree = {
    'site/css/Menü 🍞.css': 'body {}\n'.repeat(100),
    'site/empty/': '',
    'site/.htaccess': '',
    'notes.txt': 'x',
  };
  writeTree(getPath('input'), tree);
  await archivePaths(['input/site', 'input/notes.txt']);
  expect(await readArchive()).toEqual(tree);
});

test('compresses text', async () => {
  writeTree(getPath('input'), { 'error.log': 'PHP Warning\n'.repeat(10_000) });
  await archivePaths(['input/error.log']);
  expect(fs.statSync(getPath('Archive.zip')).size).toBeLessThan(2000);
});

test('keeps data that deflate cannot shrink', async () => {
  const content = randomBytes(600_000);
  writeTree(getPath('input'), { 'random.bin': content });
  await archivePaths(['input/random.bin']);
  expect(await readArchive('base64')).toEqual({ 'random.bin': content.toString('base64') });
});

test('keeps two sources that have the same base name', async () => {
  writeTree(getPath('input'), { 'a/index.php': 'a', 'b/index.php': 'b' });
  await archivePaths(['input/a/index.php', 'input/b/index.php']);
  expect(await readArchive()).toEqual({ 'index.php': 'a', 'index (1).php': 'b' });
});

test('does not follow a link', async () => {
  writeTree(getPath('input'), { 'site/index.php': 'x', 'secret.txt': 'secret' });
  fs.symlinkSync(getPath('input/secret.txt'), getPath('input/site/link'));
  await archivePaths(['input/site']);
  expect(await readArchive()).toEqual({ 'site/index.php': 'x' });
});

test('refuses an existing archive path', async () => {
  writeTree(getPath('.'), { 'a.txt': 'a', 'Archive.zip': 'mine' });
  await expect(archivePaths(['a.txt'])).rejects.toMatchObject({ code: 'already_exists' });
  expect(fs.readFileSync(getPath('Archive.zip'), 'utf8')).toBe('mine');
});

test('reports a missing source', async () => {
  await expect(archivePaths(['missing'])).rejects.toMatchObject({ code: 'not_found' });
});

test('leaves nothing after a cancellation', async () => {
  writeTree(getPath('input'), { 'a.txt': 'a' });
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(archivePaths(['input'], options)).rejects.toMatchObject({ code: 'cancelled' });
  expect(fs.existsSync(getPath('Archive.zip'))).toBe(false);
  expect(listStagedPaths()).toEqual([]);
});
