import fs from 'node:fs';

import {
  getCode,
  launchEditor,
  selectMenuAction,
  typeAtLineEnd,
  uploadEdits,
} from './support/editor';
import { expect, test } from './support/fixtures';

const LONG_TEXT = Array.from({ length: 300 }, (_, index) =>
  index % 10 === 0 ? `foo ${index + 1}\n` : `line ${index + 1}\n`,
).join('');

test('acceptance 4: an uploaded edit is on the server and in Web Preview', async ({
  app,
  page,
}) => {
  const original = app.website.readText('index.html');
  await launchEditor(app, page, 'index.html');
  await typeAtLineEnd(page, '<h1>', '<p>Rye on Fridays</p>');
  await uploadEdits(app, page);
  await app.pressControl('Preview');

  await expect(page.frameLocator('iframe').getByText('Rye on Fridays')).toBeVisible();
  expect(app.website.readText('index.html')).toBe(
    original.replace('</h1>', '</h1><p>Rye on Fridays</p>'),
  );
});

test('acceptance 5: a change by another client brings the conflict prompt', async ({
  app,
  page,
}) => {
  await launchEditor(app, page, 'index.html');
  await typeAtLineEnd(page, '<h1>', 'mine');
  app.website.writeFile('index.html', 'theirs\n');
  await app.pressControl('Save & Upload');

  await expect(page.getByText('This file changed on the server')).toBeVisible();
  expect(app.website.readText('index.html')).toBe('theirs\n');
});

test('acceptance 6: Go to line 250 puts the cursor on line 250', async ({ app, page }) => {
  app.website.writeFile('a.txt', LONG_TEXT);
  await launchEditor(app, page, 'a.txt');
  await app.pressControl('Go to line');
  await app.typeText('Line number', '250');
  await app.pressControl('Go');

  await expect(page.getByText(/^Ln 250, Col 1/)).toBeVisible();
  await expect(page.locator('.cm-activeLine')).toHaveText('line 250');
  await expect(page.locator('.cm-activeLine')).toBeInViewport();
});

test.describe('find and replace', () => {
  async function replaceAll(app, pattern, replacement) {
    await app.typeText('Find', pattern);
    await app.pressControl('Replace');
    await app.typeText('Replace with', replacement);
    await app.pressControl('Replace all');
  }

  test.beforeEach(async ({ app, page }) => {
    app.website.writeFile('a.txt', `${LONG_TEXT}Qux qux a.b axb\n`);
    await launchEditor(app, page, 'a.txt');
    await app.pressControl('Find and replace');
  });

  test('acceptance 6: Replace all shows the number of replacements', async ({ app, page }) => {
    await replaceAll(app, 'foo', 'bar');

    await expect(page.getByText('Replaced 30 matches', { exact: true })).toBeVisible();
    await uploadEdits(app, page);
    expect(app.website.readText('a.txt')).toContain(LONG_TEXT.replaceAll('foo', 'bar'));
  });

  test('plain text is matched and inserted literally', async ({ app, page }) => {
    await replaceAll(app, 'a.b', '$& \\n $1');
    await uploadEdits(app, page);

    expect(app.website.readText('a.txt')).toContain('qux $& \\n $1 axb\n');
  });

  test('a regular expression can use its groups', async ({ app, page }) => {
    await app.pressControl('Regular expression', 'switch');
    await replaceAll(app, 'a(.)b', '[$1]');
    await uploadEdits(app, page);

    expect(app.website.readText('a.txt')).toContain('qux [.] [x]\n');
  });

  test('Match case narrows the count', async ({ app, page }) => {
    await app.typeText('Find', 'qux');
    await expect(page.getByText('1 of 2')).toBeVisible();
    await app.pressControl('Match case', 'switch');

    await expect(page.getByText('1 of 1')).toBeVisible();
  });

  test('an invalid regular expression gets a message', async ({ app, page }) => {
    await app.pressControl('Regular expression', 'switch');
    await app.typeText('Find', 'foo(');

    await expect(page.getByText(/valid regular expression/)).toBeVisible();
  });
});

test('an edit changes only its own bytes in a file with a BOM and mixed endings', async ({
  app,
  page,
}) => {
  app.website.writeFile('a.txt', '\ufeffone\r\ntwo\nthree\r\nfour\rfive');
  await launchEditor(app, page, 'a.txt');
  await typeAtLineEnd(page, 'two', '!');
  await uploadEdits(app, page);

  expect(app.website.readText('a.txt')).toBe('\ufeffone\r\ntwo!\nthree\r\nfour\rfive');
});

test('a legacy file is saved in the encoding that the user chooses', async ({ app, page }) => {
  app.website.writeFile('a.txt', Buffer.from([0xcc, 0xe8, 0xf0]));
  await app.launch();
  await app.openSite();
  await app.pressControl('a.txt');
  await app.pressControl('Choose encoding');
  await app.pressControl('Cyrillic (Windows-1251)', 'radio');
  await typeAtLineEnd(page, 'Мир', 'я');
  await uploadEdits(app, page);

  expect([...fs.readFileSync(app.website.getPath('a.txt'))]).toEqual([0xcc, 0xe8, 0xf0, 0xff]);
});

test('the keyboard is told not to correct or substitute text', async ({ app, page }) => {
  await launchEditor(app, page, 'index.html');

  await expect(getCode(page)).toHaveAttribute('spellcheck', 'false');
  await expect(getCode(page)).toHaveAttribute('autocorrect', 'off');
  await expect(getCode(page)).toHaveAttribute('autocapitalize', 'off');
});

test('text composed with an input method is inserted once', async ({ app, page }) => {
  app.website.writeFile('a.txt', 'start\n');
  await launchEditor(app, page, 'a.txt');
  await typeAtLineEnd(page, 'start', ' ');
  const devTools = await page.context().newCDPSession(page);
  for (const text of ['に', 'にほ', 'にほん']) {
    const selection = { selectionStart: text.length, selectionEnd: text.length };
    await devTools.send('Input.imeSetComposition', { text, ...selection });
    await expect(getCode(page)).toContainText(text);
  }
  await devTools.send('Input.insertText', { text: '日本' });
  await uploadEdits(app, page);

  expect(app.website.readText('a.txt')).toBe('start 日本\n');
});

test('a new line is indented like its block, with the tabs of the file', async ({ app, page }) => {
  app.website.writeFile('a.js', 'if (a) {\n\tb();\n}\n');
  await launchEditor(app, page, 'a.js');
  await typeAtLineEnd(page, 'if (a)', '\nc();');
  await uploadEdits(app, page);

  expect(app.website.readText('a.js')).toBe('if (a) {\n\tc();\n\tb();\n}\n');
});

test('undoing every edit leaves nothing to upload', async ({ app, page }) => {
  await launchEditor(app, page, 'index.html');
  await typeAtLineEnd(page, '<h1>', 'x');
  await expect(app.getControl('Save & Upload')).toBeEnabled();
  await app.pressControl('Undo edit');

  await expect(app.getControl('Save & Upload')).toBeDisabled();
});

test('Wrap lines keeps a long line within the view', async ({ app, page }) => {
  app.website.writeFile('a.txt', 'word '.repeat(200));
  await launchEditor(app, page, 'a.txt');
  await selectMenuAction(app, page, 'Wrap lines');

  await expect.poll(async () => (await getCode(page).boundingBox()).width).toBeLessThan(390);
});

test('the cursor stays visible when the view shrinks, as it does for a keyboard', async ({
  app,
  page,
}) => {
  app.website.writeFile('a.txt', LONG_TEXT);
  await launchEditor(app, page, 'a.txt');
  await typeAtLineEnd(page, 'line 28', '!');
  await page.setViewportSize({ width: 390, height: 400 });

  await expect(page.locator('.cm-activeLine')).toBeInViewport();
});

test('a phone has no tabs, symbol row, full screen or fast scrolling', async ({ app, page }) => {
  app.website.writeFile('a.txt', LONG_TEXT);
  await launchEditor(app, page, 'a.txt');

  await expect(app.getControl('a.txt', 'tab')).toBeHidden();
  await expect(app.getControl('Insert tab')).toBeHidden();
  await expect(app.getControl('Full screen')).toBeHidden();
  await expect(app.getControl('Fast scroll', 'slider')).toBeHidden();
});
