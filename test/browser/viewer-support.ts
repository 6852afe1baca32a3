import type { Locator, Page } from '@playwright/test';

import type { PreviewApp } from './support/preview-app';

export async function openLocalFile(app: PreviewApp, name: string, content?: string | Uint8Array) {
  if (content !== undefined) app.localFiles.writeFile(name, content);
  await app.launch();
  await app.getControl('Local Files', 'tab').or(app.getControl('Local Files')).click();
  await app.pressControl(name);
}

export async function openRemoteFile(app: PreviewApp, name: string, content?: string | Uint8Array) {
  if (content !== undefined) app.website.writeFile(name, content);
  await app.launch();
  await app.openSite();
  await app.pressControl(name);
}

export function getDocumentFrame(page: Page) {
  return page.frameLocator('iframe[title=Document]');
}

export async function getBox(locator: Locator) {
  return (await locator.boundingBox())!;
}

/** Drags from the center of `locator`. */
export async function dragBy(locator: Locator, offsetX: number, offsetY: number) {
  await locator.hover();
  const { x, y, width, height } = await getBox(locator);
  const { mouse } = locator.page();
  await mouse.down();
  await mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 6 });
  await mouse.up();
}
