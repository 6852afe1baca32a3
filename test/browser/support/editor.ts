import { expect, type Page } from '@playwright/test';

import type { PreviewApp } from './preview-app';

export function getCode(page: Page) {
  return page.getByRole('textbox', { name: 'Code' });
}

/** Opens a file of the directory that the list shows. */
export async function openInEditor(app: PreviewApp, page: Page, name: string) {
  await app.pressControl(name);
  await app.getControl('More').waitFor();
  await getCode(page).waitFor();
}

/** Launches the app, opens the first site, then opens one of its files. */
export async function launchEditor(app: PreviewApp, page: Page, name: string) {
  await app.launch();
  await app.openSite();
  await openInEditor(app, page, name);
}

/** Types at the end of the first line that contains `lineText`. */
export async function typeAtLineEnd(page: Page, lineText: string, text: string) {
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  await page
    .locator('.cm-line', { hasText: lineText })
    .first()
    .click({ position: { x: 4, y: 8 } });
  await page.keyboard.press('End');
  await page.keyboard.type(text);
}

export async function uploadEdits(app: PreviewApp, page: Page) {
  await app.pressControl('Save & Upload');
  await expect(page.getByText('Uploaded', { exact: true }).last()).toBeVisible();
}

export function getSheet(page: Page) {
  return page.getByRole('dialog').last();
}

export async function selectMenuAction(app: PreviewApp, page: Page, name: string) {
  await app.pressControl('More');
  await getSheet(page).getByRole('button', { name, exact: true }).click();
}
