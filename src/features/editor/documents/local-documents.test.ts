import { waitFor } from '@testing-library/react-native';

import { createEditorHarness } from '../../../../test/support/editor-harness';
import { saveDocument } from './save-document';
import { uploadDocument } from './upload-document';

const WAIT_OPTIONS = { timeout: 20_000 };

let editor;

beforeEach(async () => {
  editor = await createEditorHarness();
  editor.localFiles.writeFile('docs/page.txt', 'one\ntwo\nthree\n');
});

async function openEdited() {
  const document = await editor.openLocal('docs/page.txt');
  document.replaceText('one', 'ONE');
  return document;
}

function changeFromOutside(content) {
  editor.localFiles.writeFile('docs/page.txt', content);
  editor.library.notifyChange();
}

test('Save writes the file in Local Files', async () => {
  await saveDocument(editor.context, (await openEdited()).id);

  expect(editor.localFiles.readText('docs/page.txt')).toBe('ONE\ntwo\nthree\n');
});

test('a draft follows its file when the directory is renamed', async () => {
  const document = await openEdited();
  await editor.library.moveEntry('docs', 'papers');
  await saveDocument(editor.context, document.id);

  expect(editor.localFiles.readText('papers/page.txt')).toBe('ONE\ntwo\nthree\n');
  expect(editor.localFiles.hasPath('docs')).toBe(false);
});

test('an unedited document follows an outside change', async () => {
  const document = await editor.openLocal('docs/page.txt');
  changeFromOutside('new');

  await waitFor(() => expect(document.getText()).toBe('new'), WAIT_OPTIONS);
});

test('an unedited document closes when its file is deleted', async () => {
  const document = await editor.openLocal('docs/page.txt');
  await editor.library.deleteEntry('docs');

  await waitFor(() => expect(document.getRow()).toBeUndefined(), WAIT_OPTIONS);
});

test.each([
  [undefined, 'one\ntwo\nTHREE\n'],
  ['merge', 'ONE\ntwo\nTHREE\n'],
  ['overwrite', 'ONE\ntwo\nthree\n'],
])('saving over an outside change with the answer %s leaves %j', async (choice, expected) => {
  const document = await openEdited();
  changeFromOutside('one\ntwo\nTHREE\n');
  editor.askAboutConflict.mockResolvedValue(choice);
  await saveDocument(editor.context, document.id);

  expect(editor.localFiles.readText('docs/page.txt')).toBe(expected);
});

describe('a downloaded file', () => {
  beforeEach(async () => {
    const origin = {
      bookmarkId: editor.bookmarkId,
      remotePath: editor.getRemoteFile('page.txt').path,
      remoteModifiedAt: null,
      contentHash: await editor.fileSystem.hashFile(editor.localFiles.getPath('docs/page.txt')),
    };
    editor.library.updateMetadata('docs/page.txt', { origin });
  });

  test('is uploaded to its origin, and again after a relaunch without a conflict', async () => {
    await uploadDocument(editor.context, (await openEdited()).id);
    await editor.relaunch();
    const document = await editor.openLocal('docs/page.txt');
    document.replaceText('two', 'TWO');
    await uploadDocument(editor.context, document.id);

    expect(editor.website.readText('page.txt')).toBe('ONE\nTWO\nthree\n');
  });

  test("is merged with the server's change on both sides", async () => {
    const document = await openEdited();
    editor.website.writeFile('page.txt', 'one\ntwo\nTHREE\n');
    editor.askAboutConflict.mockResolvedValue('merge');
    await uploadDocument(editor.context, document.id);

    expect(editor.website.readText('page.txt')).toBe('ONE\ntwo\nTHREE\n');
    expect(editor.localFiles.readText('docs/page.txt')).toBe('ONE\ntwo\nTHREE\n');
  });

  test('that another app edited still finds the conflict, by its hash', async () => {
    changeFromOutside('edited elsewhere');
    editor.website.writeFile('page.txt', 'theirs');
    await uploadDocument(editor.context, (await editor.openLocal('docs/page.txt')).id);

    expect(editor.askAboutConflict).toHaveBeenCalledWith(
      expect.objectContaining({ isDiffFromBase: false, canMerge: false }),
    );
  });
});
