import { VIEWPORTS } from './support/chromium';
import { getCode, launchEditor, openInEditor, typeAtLineEnd, uploadEdits } from './support/editor';
import { expect, test } from './support/fixtures';

const LONG_TEXT = Array.from({ length: 2000 }, (_, index) => `line ${index + 1}\n`).join('');

test.use({ viewport: VIEWPORTS.tablet });
test.beforeEach(async ({ app, page }) => {
  app.website.writeFile('a.txt', LONG_TEXT);
  await launchEditor(app, page, 'a.txt');
});

async function typeOnLine(app, page, lineNumber, text) {
  await app.pressControl('Go to line');
  await app.typeText('Line number', `${lineNumber}`);
  await app.pressControl('Go');
  await expect(getCode(page)).toBeFocused();
  await page.keyboard.type(text);
}

test('a tab keeps its cursor, scroll position and undo history', async ({ app, page }) => {
  await typeOnLine(app, page, 900, '!');
  await openInEditor(app, page, 'site.css');
  await expect(getCode(page)).not.toContainText('line 900');
  await app.pressControl('a.txt', 'tab');

  await expect(page.getByText('!line 900')).toBeInViewport();
  await expect(page.getByText(/^Ln 900, Col 2/)).toBeVisible();
  await app.pressControl('Undo edit');
  await expect(page.locator('.cm-activeLine')).toHaveText('line 900');
});

test('tabs come back at launch with their drafts, positions and history', async ({ app, page }) => {
  await typeOnLine(app, page, 900, '!');
  await openInEditor(app, page, 'site.css');
  await expect(getCode(page)).toContainText('body');
  await app.launch();
  await app.pressControl('a.txt', 'tab');

  await expect(page.getByText('!line 900')).toBeInViewport();
  await app.pressControl('Undo edit');
  await expect(page.locator('.cm-activeLine')).toHaveText('line 900');
});

test('closing a tab with a draft asks first', async ({ app, page }) => {
  await typeAtLineEnd(page, 'line 2', '!');
  await app.pressControl('Close a.txt');
  await app.pressControl('Cancel');

  await expect(getCode(page)).toContainText('line 2!');
});

test('the symbol row inserts at the cursor and leaves the focus in the code', async ({
  app,
  page,
}) => {
  await typeAtLineEnd(page, 'line 2', '');
  for (const name of ['Insert tab', 'Insert <', 'Insert $']) await app.pressControl(name);

  await expect(page.locator('.cm-activeLine')).toHaveText(/^line 2 {2}<\$$/);
  await expect(getCode(page)).toBeFocused();
});

test('one tap hides the list and the sidebar', async ({ app }) => {
  await app.pressControl('Full screen');

  await expect(app.getControl('assets')).toBeHidden();
});

test('dragging the thumb to the bottom shows the last line', async ({ app, page }) => {
  await app.getControl('Fast scroll', 'slider').hover();
  await page.mouse.down();
  await page.mouse.move(1170, 830, { steps: 5 });
  await page.mouse.up();

  await expect(page.locator('.cm-line', { hasText: 'line 2000' })).toBeInViewport();
});

test('the preview beside the editor follows an upload', async ({ app, page }) => {
  await openInEditor(app, page, 'index.html');
  await expect(getCode(page)).toContainText('<h1>');
  await app.pressControl('Preview');
  await typeAtLineEnd(page, '<h1>', 'Rye on Fridays');
  await uploadEdits(app, page);

  await expect(page.frameLocator('iframe').getByText('Rye on Fridays')).toBeVisible();
});

test('a narrowed window keeps the draft', async ({ page }) => {
  await typeAtLineEnd(page, 'line 2', '!');
  await page.setViewportSize(VIEWPORTS.phone);

  await expect(page.getByRole('button', { name: 'Insert tab' })).toBeHidden();
  await expect(getCode(page)).toContainText('line 2!');
});

for (const [keys, expectedText] of [
  ['Control+s', 'Saved on this device'],
  ['Control+Shift+S', 'Uploaded a.txt'],
  ['Control+f', 'Replace'],
  ['Control+l', 'Go to line'],
]) {
  test(`${keys} shows "${expectedText}"`, async ({ page }) => {
    await typeAtLineEnd(page, 'line 2', '!');
    await page.keyboard.press(keys);

    await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
  });
}
