import { versionsTable } from '@/store/schema/editor';

import { createEditorHarness } from '../../../../test/support/editor-harness';
import { keepVersion, MAX_VERSION_BYTE_COUNT, MAX_VERSIONS_PER_FILE } from '../storage/versions';
import { compareVersion, restoreVersion, undoUpload } from './restore-version';
import { uploadDocument } from './upload-document';

let editor;
let document;
let version;
let options;

beforeEach(async () => {
  editor = await createEditorHarness();
  document = await editor.openRemote('page.txt');
  document.replaceText('one', 'ONE');
  const { replacement } = await uploadDocument(editor.context, document.id);
  version = replacement.previousVersion;
  options = { expectedHash: replacement.hash, confirmOverwrite: jest.fn(async () => false) };
});

const getVersions = () => editor.store.getRows(versionsTable);

test('a version is compared with what the server has now', async () => {
  const { diff } = await compareVersion(editor.context, version);

  expect(diff.rows.slice(0, 2)).toEqual([
    { kind: 'removed', text: 'ONE' },
    { kind: 'added', text: 'one' },
  ]);
});

test('restoring changes the server and the open tab', async () => {
  await restoreVersion(editor.context, version, options);

  expect(editor.website.readText('page.txt')).toBe('one\ntwo\nthree\n');
  expect(document.getText()).toBe('one\ntwo\nthree\n');
});

test('restoring keeps the content that it replaces', async () => {
  await restoreVersion(editor.context, version, options);

  expect(getVersions().map((row) => row.contentHash)).toContain(options.expectedHash);
});

test('Undo restores the server and keeps the edit as unsent', async () => {
  await undoUpload(editor.context, document.id, version, options);

  expect(editor.website.readText('page.txt')).toBe('one\ntwo\nthree\n');
  expect([document.getText(), document.isUnsent()]).toEqual(['ONE\ntwo\nthree\n', true]);
});

test("Undo does not overwrite another person's later change unasked", async () => {
  editor.website.writeFile('page.txt', 'theirs');
  await undoUpload(editor.context, document.id, version, options);

  expect(options.confirmOverwrite).toHaveBeenCalled();
  expect(editor.website.readText('page.txt')).toBe('theirs');
});

test("a file's oldest version goes when it has too many", async () => {
  for (let index = 0; index < MAX_VERSIONS_PER_FILE; index += 1) {
    await keepVersion(editor.store, { ...version, contentHash: `${index}` });
  }

  expect(getVersions()).toHaveLength(MAX_VERSIONS_PER_FILE);
  expect(getVersions()).not.toContainEqual(version);
});

test('the oldest version of any file goes when all are too large', async () => {
  await keepVersion(editor.store, {
    ...version,
    path: '/other',
    byteCount: MAX_VERSION_BYTE_COUNT,
  });

  expect(getVersions().map((row) => row.path)).toEqual(['/other']);
});
