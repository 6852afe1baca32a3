import fs from 'node:fs';

import { extractArchive } from '@engine/archive/extract-archive';

import { buildUnicodePathField, buildZip } from './build-zip';
import { readTree, setUpWorkspace, writeTree } from './workspace';

const { getPath, getDependencies, listStagedPaths } = setUpWorkspace();

async function extractBytes(archive, options = {}, dependencies = getDependencies()) {
  fs.writeFileSync(getPath('input.zip'), archive);
  await extractArchive(dependencies, getPath('input.zip'), getPath('output'), options);
  return readTree(getPath('output'));
}

const CP437_NAME = Buffer.from('Men\x81.txt', 'latin1');
const GOOD_ENTRY = { name: 'good.txt', content: 'good' };

test.each([
  ['UTF-8 with its flag', { name: 'Menü 🍞.txt', flags: 0x800 }, 'Menü 🍞.txt'],
  ['UTF-8 without its flag, as on macOS', { name: '日本語.txt' }, '日本語.txt'],
  ['code page 437, as on Windows', { name: CP437_NAME, hostSystem: 0 }, 'Menü.txt'],
  [
    "Info-ZIP's Unicode Path field",
    { name: '????.txt', extra: buildUnicodePathField('????.txt', 'Меню.txt') },
    'Меню.txt',
  ],
  [
    'a Unicode Path field that belongs to an earlier name',
    { name: 'new.txt', extra: buildUnicodePathField('old.txt', 'öld.txt') },
    'new.txt',
  ],
  ["PowerShell's backslashes", { name: 'css\\site.css', hostSystem: 0 }, 'css/site.css'],
  ['a leading ./', { name: './index.html' }, 'index.html'],
])('decodes a name with %s', async (_title, entry, expectedPath) => {
  expect(await extractBytes(buildZip([{ ...entry, content: 'x' }]))).toEqual({
    [expectedPath]: 'x',
  });
});

test('skips __MACOSX', async () => {
  const archive = buildZip([GOOD_ENTRY, { name: '__MACOSX/._good.txt', content: 'fork' }]);
  expect(await extractBytes(archive)).toEqual({ 'good.txt': 'good' });
});

test('accepts the root entry that Dropbox writes', async () => {
  expect(await extractBytes(buildZip([{ name: '/' }, GOOD_ENTRY]))).toEqual({ 'good.txt': 'good' });
});

test('accepts bytes in front of the archive', async () => {
  const archive = Buffer.concat([Buffer.from('#!/bin/sh\n'), buildZip([GOOD_ENTRY])]);
  expect(await extractBytes(archive)).toEqual({ 'good.txt': 'good' });
});

test('keeps both entries of a repeated name', async () => {
  const archive = buildZip([GOOD_ENTRY, { name: 'good.txt', content: 'second' }]);
  expect(await extractBytes(archive)).toEqual({ 'good.txt': 'good', 'good (1).txt': 'second' });
});

test('writes a link as a regular file, so that no entry is written through it', async () => {
  const archive = buildZip([
    { name: 'link', content: '..', mode: 0o120777 },
    { name: 'link/inside.txt', content: 'x' },
  ]);
  expect(await extractBytes(archive)).toEqual({ 'link (1)': '..', 'link/inside.txt': 'x' });
});

test.each([
  ['a parent segment', { name: '../escape.txt' }, 'archive_unsafe_path'],
  ['a nested parent segment', { name: 'a/../../escape.txt' }, 'archive_unsafe_path'],
  ['a backslash parent segment', { name: '..\\escape.txt', hostSystem: 0 }, 'archive_unsafe_path'],
  ['an absolute path', { name: '/escape.txt' }, 'archive_unsafe_path'],
  ['a drive letter', { name: 'C:\\escape.txt', hostSystem: 0 }, 'archive_unsafe_path'],
  ['a NUL in its name', { name: 'a\0b' }, 'archive_unsafe_path'],
  ['a very long path', { name: 'a/'.repeat(600) }, 'limit_exceeded'],
  ['encryption', { name: 'a', flags: 1 }, 'archive_encrypted'],
  ['AES encryption', { name: 'a', flags: 1, method: 99 }, 'archive_encrypted'],
  ['bzip2 compression', { name: 'a', method: 12 }, 'archive_unsupported'],
  ['a wrong CRC', { name: 'a', content: 'x', crc32: 1 }, 'archive_damaged'],
  ['more data than declared', { name: 'a', content: 'x'.repeat(9999), size: 9 }, 'archive_damaged'],
  ['less data than declared', { name: 'a', content: 'x', size: 9 }, 'archive_damaged'],
  ['invalid deflate data', { name: 'a', data: Buffer.alloc(9, 0xff) }, 'archive_damaged'],
  ['the data of another entry', { ...GOOD_ENTRY, name: 'a', headerOffset: 0 }, 'archive_damaged'],
])('refuses an entry with %s and leaves nothing', async (_title, entry, code) => {
  await expect(extractBytes(buildZip([GOOD_ENTRY, entry]))).rejects.toMatchObject({ code });
  expect(fs.readdirSync(getPath('.'))).toEqual(['input.zip', 'state']);
  expect(listStagedPaths()).toEqual([]);
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['an HTML error page', Buffer.from('<!doctype html><title>404 Not Found</title>')],
  ['a truncated download', buildZip([GOOD_ENTRY]).subarray(0, 60)],
])('reports %s as damaged', async (_title, archive) => {
  await expect(extractBytes(archive)).rejects.toMatchObject({ code: 'archive_damaged' });
});

test('refuses an archive that would not fit', async () => {
  const entries = Array.from({ length: 20_000 }, (_, index) => ({
    name: `${index}`,
    method: 0,
    size: 4e9,
  }));
  await expect(extractBytes(buildZip(entries))).rejects.toMatchObject({ code: 'local_disk_full' });
});

test('refuses an existing output directory', async () => {
  writeTree(getPath('output'), { 'mine.txt': 'mine' });
  await expect(extractBytes(buildZip([GOOD_ENTRY]))).rejects.toMatchObject({
    code: 'already_exists',
  });
  expect(readTree(getPath('output'))).toEqual({ 'mine.txt': 'mine' });
});

test('leaves nothing after a cancellation', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(extractBytes(buildZip([GOOD_ENTRY]), options)).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(fs.existsSync(getPath('output'))).toBe(false);
  expect(listStagedPaths()).toEqual([]);
});

test('removes what a killed process left in the staging directory', async () => {
  writeTree(getPath('state/staging'), { 'abandoned/output/partial.txt': 'x' });
  await extractBytes(buildZip([GOOD_ENTRY]));
  expect(listStagedPaths()).toEqual([]);
});

test('ends its progress at the total', async () => {
  const onProgress = jest.fn();
  await extractBytes(buildZip([{ name: 'a', content: '12345', method: 0 }]), { onProgress });
  expect(onProgress).toHaveBeenLastCalledWith({
    bytesDone: 5,
    bytesTotal: 5,
    filesDone: 1,
    filesTotal: 1,
  });
});
