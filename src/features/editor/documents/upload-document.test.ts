import { EngineError } from '@engine';
import fs from 'node:fs';

import { versionsTable } from '@/store/schema/editor';

import { matchRequest } from '../../../../test/support/controlled-server';
import { createEditorHarness } from '../../../../test/support/editor-harness';
import { uploadDocument } from './upload-document';

let editor;
let document;

beforeEach(async () => {
  editor = await createEditorHarness();
  document = await editor.openRemote('page.txt');
  document.replaceText('one', 'ONE');
});

const uploadEdits = () => uploadDocument(editor.context, document.id);
const readServerText = (name = 'page.txt') => editor.website.readText(name);
const getConflict = () => editor.askAboutConflict.mock.calls[0][0];

function changeOnServer(content) {
  const filePath = editor.website.getPath('page.txt');
  const { atime, mtime } = fs.statSync(filePath);
  fs.writeFileSync(filePath, content);
  fs.utimesSync(filePath, atime, mtime);
}

test('consecutive uploads ask nothing', async () => {
  await uploadEdits();
  document.replaceText('two', 'TWO');
  await uploadEdits();

  expect(readServerText()).toBe('ONE\nTWO\nthree\n');
  expect(editor.askAboutConflict).not.toHaveBeenCalled();
  expect(document.isUnsent()).toBe(false);
});

test('deleting all text leaves an empty file', async () => {
  document.replaceText(document.getText(), '');
  await uploadEdits();

  expect(readServerText()).toBe('');
});

test('files of the same name have separate working copies', async () => {
  editor.website.writeFile('blog/page.txt', 'blog\n');
  const other = await editor.openRemote('blog/page.txt');
  other.replaceText('blog', 'BLOG');
  await uploadEdits();
  await uploadDocument(editor.context, other.id);

  expect([readServerText(), readServerText('blog/page.txt')]).toEqual([
    'ONE\ntwo\nthree\n',
    'BLOG\n',
  ]);
});

test('the edit counts as uploaded only when the server confirms', async () => {
  const hold = editor.server.holdRequests(matchRequest('posix-rename@openssh.com'));
  const upload = uploadEdits();
  await hold.waitUntilHeld();
  expect(document.isUnsent()).toBe(true);
  hold.release();
  await upload;

  expect(document.isUnsent()).toBe(false);
});

test('text typed during an upload stays as a draft', async () => {
  const hold = editor.server.holdRequests(matchRequest('posix-rename@openssh.com'));
  const upload = uploadEdits();
  await hold.waitUntilHeld();
  document.replaceText('two', 'TWO');
  hold.release();
  await upload;
  await editor.relaunch();

  expect(readServerText()).toBe('ONE\ntwo\nthree\n');
  expect((await editor.openRemote('page.txt')).getText()).toBe('ONE\nTWO\nthree\n');
});

test('after a failure the edit stays unsent, also after a relaunch', async () => {
  editor.connections.getSession.mockRejectedValue(new EngineError('network_unreachable', ''));
  await expect(uploadEdits()).rejects.toThrow(EngineError);
  await editor.relaunch();
  const reopened = await editor.openRemote('page.txt');

  expect(reopened.getText()).toBe('ONE\ntwo\nthree\n');
  expect(reopened.isUnsent()).toBe(true);
});

test('a character outside the encoding stops the upload', async () => {
  document.replaceText('two', '\ud800');

  await expect(uploadEdits()).rejects.toMatchObject({ problem: { lineNumber: 2 } });
  expect(readServerText()).toBe('one\ntwo\nthree\n');
});

describe('a conflict', () => {
  test('is found by content when the time and the size are equal', async () => {
    changeOnServer('one\ntwo\nTHREE\n');

    expect(await uploadEdits()).toEqual({ outcome: 'cancelled' });
    expect(getConflict().diff.rows).toContainEqual({ kind: 'added', text: 'THREE' });
    expect(readServerText()).toBe('one\ntwo\nTHREE\n');
  });

  test('is found by time when the content is equal', async () => {
    fs.utimesSync(editor.website.getPath('page.txt'), 1000, 1000);
    await uploadEdits();

    expect(getConflict().change).toBe('touched');
  });

  test('is a file deleted on the server, which can be uploaded again', async () => {
    fs.rmSync(editor.website.getPath('page.txt'));
    editor.askAboutConflict.mockResolvedValue('overwrite');
    await uploadEdits();

    expect(getConflict().change).toBe('deleted');
    expect(readServerText()).toBe('ONE\ntwo\nthree\n');
  });

  test('does not arise when the server already has the edit', async () => {
    changeOnServer('ONE\ntwo\nthree\n');

    expect((await uploadEdits()).outcome).toBe('uploaded');
  });

  test('of overlapping edits offers no merge', async () => {
    changeOnServer('uno\ntwo\nthree\n');
    await uploadEdits();

    expect(getConflict().canMerge).toBe(false);
  });

  test('merges into the server and the editor', async () => {
    changeOnServer('one\ntwo\nTHREE\n');
    editor.askAboutConflict.mockResolvedValue('merge');
    await uploadEdits();

    expect(readServerText()).toBe('ONE\ntwo\nTHREE\n');
    expect(document.getText()).toBe('ONE\ntwo\nTHREE\n');
  });

  test("keeps the other person's content as a version when it is overwritten", async () => {
    changeOnServer('theirs');
    editor.askAboutConflict.mockResolvedValue('overwrite');
    await uploadEdits();
    const [version] = editor.store.getRows(versionsTable);

    expect(fs.readFileSync(editor.context.contents.getPath(version.contentHash), 'utf8')).toBe(
      'theirs',
    );
  });

  test('is asked again when the file changes while the question shows', async () => {
    changeOnServer('second');
    editor.askAboutConflict.mockImplementationOnce(async () => {
      changeOnServer('third');
      return 'overwrite';
    });
    await uploadEdits();

    expect(editor.askAboutConflict).toHaveBeenCalledTimes(2);
    expect(readServerText()).toBe('third');
  });
});

describe('Save a copy', () => {
  beforeEach(() => {
    changeOnServer('theirs');
    editor.askAboutConflict.mockResolvedValue('copy');
  });

  test('takes a free name with the same extension', async () => {
    editor.website.writeFile('page (copy).txt', 'older copy');
    await uploadEdits();

    expect(readServerText('page (copy 2).txt')).toBe('ONE\ntwo\nthree\n');
    expect([readServerText(), readServerText('page (copy).txt')]).toEqual(['theirs', 'older copy']);
  });

  test("returns the editor to the server's content", async () => {
    await uploadEdits();

    expect(document.getText()).toBe('theirs');
  });

  test('gives the copy the mode of the original', async () => {
    fs.chmodSync(editor.website.getPath('page.txt'), 0o600);
    await uploadEdits();

    expect(fs.statSync(editor.website.getPath('page (copy).txt')).mode & 0o777).toBe(0o600);
  });

  test('keeps the copy of a dotfile off the server', async () => {
    editor.website.writeFile('.env', 'KEY=1');
    const secrets = await editor.openRemote('.env');
    secrets.replaceText('1', '2');
    editor.website.writeFile('.env', 'KEY=3');
    const serverNames = editor.website.listNames();
    await uploadDocument(editor.context, secrets.id);

    expect(editor.website.listNames()).toEqual(serverNames);
    expect(editor.localFiles.readText('.env (copy)')).toBe('KEY=2');
  });
});
