import { expect, test } from '@playwright/test';

import { openTextBuffer } from '@/features/editor/documents/text-buffer';

import { createHost } from '../../dev/host/create-host';
import { getLaunchOptions } from './support/chromium';
import { getCode, typeAtLineEnd } from './support/editor';
import { EXPORT_TIMEOUT_MS, exportPhoneBundle, loadDomComponent } from './support/phone-dom-bundle';

const ORIGINAL = '\ufeff<?php\r\n$price = "3 €";\necho `date` . "\\n";\r\n';
const COLORS = { surface: '#FFFFFF', text: '#000000', orange: '#B8460B' };

const launchOptions = getLaunchOptions();
test.use({
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--allow-file-access-from-files'],
  },
});
test.describe.configure({ mode: 'default' });
test.beforeAll(async () => {
  test.setTimeout(EXPORT_TIMEOUT_MS);
  await exportPhoneBundle();
});

async function loadEditor(page, { lostRevision = 0 } = {}) {
  const directory = test.info().outputPath();
  const buffer = await openTextBuffer({
    fileSystem: (await createHost(directory, [])).fileSystem,
    directory,
    savedHash: 'hash',
    savedBytes: Buffer.from(ORIGINAL),
    chosenEncoding: null,
    defaultEncoding: 'utf-8',
    onDraftWrite() {},
  });
  const events = [];
  const component = await loadDomComponent(page, {
    scriptText: 'cm-content',
    props: {
      bufferId: buffer.id,
      openBufferIds: [buffer.id],
      appearance: { colors: COLORS, isDark: false, fontSize: 14, isWrapped: false },
      search: null,
    },
    actions: {
      loadBuffer: () => ({ fileName: 'index.php', ...buffer.getContent() }),
      onEdit: (_id, edit) => edit.revision === lostRevision || buffer.applyEdit(edit),
      onViewState: (_id, revision, viewState) => buffer.setViewState(revision, viewState),
      onEvent: (event) => void events.push(event),
    },
  });
  await getCode(page).waitFor();
  const getSavedText = async () => Buffer.from((await buffer.takeSnapshot()).bytes).toString();
  return { ...component, buffer, events, getSavedText };
}

test('the exported editor edits and saves through the bridge', async ({ page }) => {
  const editor = await loadEditor(page);
  await typeAtLineEnd(page, '$price', ' // ok');

  await expect.poll(editor.getSavedText).toBe(ORIGINAL.replace('€";', '€"; // ok'));
});

test('the exported editor has its font and its syntax colors', async ({ page }) => {
  await loadEditor(page);

  await expect(page.getByText('$price')).toHaveCSS('color', 'rgb(184, 70, 11)');
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map((font) => font.status)))
    .toEqual(['loaded']);
});

test('a command from the app reports its result as an event', async ({ page }) => {
  const editor = await loadEditor(page);
  const search = { pattern: 'e', replacement: 'E', isCaseSensitive: true, isRegex: false };
  await editor.setProps({ search });
  await expect(page.locator('.cm-searchMatch')).toHaveCount(3);
  await editor.callRefMethod('runCommand', { type: 'replaceAll' });

  await expect.poll(() => editor.events).toContainEqual({ type: 'replaced', replacementCount: 3 });
});

test('a web view that the system killed comes back with its edits and history', async ({
  page,
}) => {
  const editor = await loadEditor(page);
  await typeAtLineEnd(page, '$price', '!');
  await expect.poll(() => editor.buffer.getContent().viewState?.head).toBe(22);
  await page.reload();
  await expect(getCode(page)).toContainText('€";!');
  await editor.callRefMethod('runCommand', { type: 'undo' });

  await expect.poll(editor.getSavedText).toBe(ORIGINAL);
});

test('a lost message is repaired by sending the whole text', async ({ page }) => {
  const editor = await loadEditor(page, { lostRevision: 1 });
  await typeAtLineEnd(page, '$price', 'ab');

  await expect.poll(editor.getSavedText).toBe(ORIGINAL.replace('€";', '€";ab'));
});
