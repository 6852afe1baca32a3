import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';

import { createArchive } from '@engine/archive/create-archive';
import { extractArchive } from '@engine/archive/extract-archive';

import { readTree, setUpWorkspace, writeTree } from '../engine/archive/workspace';

const { getPath, getDependencies } = setUpWorkspace();

function runShell(command) {
  const options = { cwd: getPath('input'), env: { ...process.env, LC_ALL: 'C.UTF-8' } };
  return execFileSync('sh', ['-c', command], { ...options, encoding: 'utf8', stdio: 'pipe' });
}

const createOwnArchive = () =>
  createArchive(getDependencies(), [getPath('input/site')], getPath('a.zip'));
const extractOwnCopy = () => extractArchive(getDependencies(), getPath('a.zip'), getPath('output'));
const expectSameTree = () =>
  expect(readTree(getPath('output'), 'base64')).toEqual(readTree(getPath('input'), 'base64'));

beforeEach(() =>
  writeTree(getPath('input/site'), {
    'Menü 🍞/日本語.html': '<p>Bread</p>\n'.repeat(50_000),
    'photo.jpg': randomBytes(300_000),
    'random.bin': randomBytes(300_000),
    '.htaccess': '',
    'empty/': '',
  }),
);

test('unzip extracts a created archive', async () => {
  await createOwnArchive();
  runShell('unzip -q ../a.zip -d ../output');
  expectSameTree();
});

test('unzip restores the modification time', async () => {
  const date = new Date('2020-03-04T05:06:07Z');
  fs.utimesSync(getPath('input/site/photo.jpg'), date, date);
  await createOwnArchive();
  runShell('TZ=Asia/Tokyo unzip -q ../a.zip -d ../output');
  expect(fs.statSync(getPath('output/site/photo.jpg')).mtimeMs).toBe(date.getTime());
});

test.each([
  ['its defaults', 'zip -r ../a.zip site'],
  ['no compression', 'zip -0 -r ../a.zip site'],
  ['Zip64', 'zip -fz -r ../a.zip site'],
  ['data descriptors', 'zip -r - site | cat > ../a.zip'],
  ['a comment', 'echo "Site backup" | zip -z -r ../a.zip site'],
])('extracts an archive that zip wrote with %s', async (_title, command) => {
  runShell(command);
  await extractOwnCopy();
  expectSameTree();
});

test.each([
  ['a password', '-P secret', 'archive_encrypted'],
  ['bzip2', '-Z bzip2', 'archive_unsupported'],
  ['several parts', '-s 100k', 'archive_unsupported'],
])('refuses an archive that zip wrote with %s', async (_title, option, code) => {
  runShell(`zip ${option} -r ../a.zip site`);
  await expect(extractOwnCopy()).rejects.toMatchObject({ code });
});

test('cancels in the middle of a large file', async () => {
  fs.truncateSync(getPath('input/site/random.bin'), 20e9);
  const controller = new AbortController();
  const onProgress = ({ bytesDone }) => bytesDone > 2e6 && controller.abort();
  const options = { signal: controller.signal, onProgress };
  const creation = createArchive(getDependencies(), [getPath('input')], getPath('a.zip'), options);
  await expect(creation).rejects.toMatchObject({ code: 'cancelled' });
});
