import { EngineError } from '@engine';
import { waitFor } from '@testing-library/react-native';
import fs from 'node:fs';

import { MAX_EDITABLE_BYTE_COUNT } from '@/features/navigation';
import { bookmarksTable } from '@/store/schema/bookmarks';

import { createEditorHarness } from '../../../../test/support/editor-harness';
import { getDraftPath } from '../storage/draft-journal';
import { getDocumentDirectory } from './editor-context';
import { clearCache, deleteServerContent, followRemoteMove } from './housekeeping';
import { discardDraft, discardUnsentEdits } from './load-document';
import { saveDocument } from './save-document';
import { closeTab } from './tabs';
import { uploadDocument } from './upload-document';

const WAIT_OPTIONS = { timeout: 20_000 };

let editor;
let document;

beforeEach(async () => {
  editor = await createEditorHarness();
  document = await editor.openRemote('page.txt');
});

const reopenText = async () => (await editor.openRemote('page.txt')).getText();
const getJournalPath = () => getDraftPath(getDocumentDirectory(editor.context, document.id));
const listContentHashes = () => fs.readdirSync(editor.context.contents.getPath(''));

describe('a draft', () => {
  beforeEach(() => document.replaceText('one', 'ONE'));

  test('survives the end of the process, whatever the server has by then', async () => {
    editor.website.writeFile('page.txt', 'theirs');
    await editor.relaunch();

    expect(await reopenText()).toBe('ONE\ntwo\nthree\n');
  });

  test('survives an interrupted append', async () => {
    await editor.endProcess();
    fs.appendFileSync(getJournalPath(), '[4,[3,"TW');
    await editor.relaunch();
    (await editor.openRemote('page.txt')).replaceText('three', '3');
    await editor.relaunch();

    expect(await reopenText()).toBe('ONE\ntwo\n3\n');
  });

  test('is not applied twice when a save was interrupted before deleting it', async () => {
    await closeTab(editor.context, document.id);
    const journal = fs.readFileSync(getJournalPath());
    (await editor.openRemote('page.txt')).replaceText('two', '2');
    await saveDocument(editor.context, document.id);
    await editor.relaunch();
    fs.writeFileSync(getJournalPath(), journal);

    expect(await reopenText()).toBe('ONE\n2\nthree\n');
  });

  test('reports a failed write, and is complete after the next one', async () => {
    const writes = ['writeFile', 'writeRange'].map((name) =>
      jest.spyOn(editor.fileSystem, name).mockRejectedValue(new EngineError('local_disk_full', '')),
    );
    document.replaceText('two', 'TWO');
    await waitFor(() => expect(document.getState().draftError).toBeDefined(), WAIT_OPTIONS);
    writes.forEach((write) => write.mockRestore());
    document.replaceText('three', '3');
    await editor.relaunch();

    expect(await reopenText()).toBe('ONE\nTWO\n3\n');
  });

  test.each([
    ['clearing the cache', clearCache],
    ['a reset of the master password', deleteServerContent],
  ])('survives %s', async (_name, deleteData) => {
    await closeTab(editor.context, document.id);
    await deleteData(editor.context);

    expect(await reopenText()).toBe('ONE\ntwo\nthree\n');
  });

  test('is discarded down to the last save', async () => {
    await saveDocument(editor.context, document.id);
    document.replaceText('two', 'TWO');
    await discardDraft(editor.context, document.id);

    expect(document.getText()).toBe('ONE\ntwo\nthree\n');
  });
});

describe('after a rename on the server', () => {
  function renamePage(name) {
    fs.renameSync(editor.website.getPath('page.txt'), editor.website.getPath(name));
    followRemoteMove(editor.context, {
      bookmarkId: editor.bookmarkId,
      sourcePath: editor.getRemoteFile('page.txt').path,
      targetPath: editor.getRemoteFile(name).path,
    });
  }

  test('a draft is uploaded to the new name', async () => {
    document.replaceText('one', 'ONE');
    renamePage('renamed.txt');
    await uploadDocument(editor.context, document.id);

    expect(editor.website.readText('renamed.txt')).toBe('ONE\ntwo\nthree\n');
  });

  test('the draft of the replaced file is kept', async () => {
    editor.website.writeFile('other.txt', 'other');
    (await editor.openRemote('other.txt')).replaceText('other', 'edited');
    renamePage('other.txt');

    expect((await editor.openRemote('other.txt')).getText()).toBe('edited');
  });
});

test('a keystroke in a large file stores only itself', async () => {
  editor.website.writeFile('large.txt', 'x'.repeat(MAX_EDITABLE_BYTE_COUNT));
  document = await editor.openRemote('large.txt');
  document.replaceText('x', 'y');
  await editor.endProcess();

  expect(fs.statSync(getJournalPath()).size).toBeLessThan(200);
});

test('a file over the limit is refused', async () => {
  editor.website.writeFile('large.txt', 'x'.repeat(MAX_EDITABLE_BYTE_COUNT + 1));

  expect((await editor.openRemote('large.txt')).getState().loadError.problem.code).toBe(
    'too_large',
  );
});

test("an unedited file opens with the server's current content", async () => {
  await closeTab(editor.context, document.id);
  editor.website.writeFile('page.txt', 'theirs');

  expect(await reopenText()).toBe('theirs');
});

test('offline, a recent file opens with its last known content', async () => {
  await closeTab(editor.context, document.id);
  editor.connections.getSession.mockRejectedValue(new EngineError('network_unreachable', ''));

  expect(await reopenText()).toBe('one\ntwo\nthree\n');
  expect(document.getState().loadError.code).toBe('network_unreachable');
});

test("discarding saved edits returns to the server's content", async () => {
  document.replaceText('one', 'ONE');
  await saveDocument(editor.context, document.id);
  await discardUnsentEdits(editor.context, document.id);

  expect(document.getText()).toBe('one\ntwo\nthree\n');
});

test('clearing the cache deletes the working copy of a closed file', async () => {
  await closeTab(editor.context, document.id);
  await clearCache(editor.context);

  expect(listContentHashes()).toEqual([]);
});

test.each([
  ['deleting the site', () => editor.store.deleteRow(bookmarksTable, editor.bookmarkId)],
  ['a reset of the master password', () => deleteServerContent(editor.context)],
])('%s deletes working copies and versions', async (_name, deleteData) => {
  document.replaceText('one', 'ONE');
  await uploadDocument(editor.context, document.id);
  await deleteData();

  await waitFor(() => expect(listContentHashes()).toEqual([]), WAIT_OPTIONS);
});
