import { expect, test } from './support/fixtures';

test('acceptance 12: in airplane mode local files open and a site shows "No network"', async ({
  app,
  page,
}) => {
  app.localFiles.writeFile('error.log', 'PHP Warning: disk almost full\n');
  await app.launch({ network: 'none' });

  await app.pressControl('Local Files', 'tab');
  await app.pressControl('error.log');
  await expect(page.getByText('disk almost full')).toBeVisible();

  await app.pressControl('Back');
  await app.pressControl('Sites', 'tab');
  await app.pressControl(app.sites[0].name);
  await expect(app.getControl('No network', 'heading')).toBeVisible();
});

test('the breadcrumb returns to an ancestor directory', async ({ app }) => {
  app.localFiles.writeFile('a/b/c/file.txt', '');
  await app.launch();
  await app.pressControl('Local Files', 'tab');
  for (const name of ['a', 'b', 'c']) await app.pressControl(name);

  await app.pressControl('Go to a');

  await expect(app.getControl('a', 'heading')).toBeVisible();
});

test('pressing the active tab returns to its first screen', async ({ app }) => {
  app.localFiles.writeFile('a/file.txt', '');
  await app.launch();
  await app.pressControl('Local Files', 'tab');
  await app.pressControl('a');

  await app.pressControl('Local Files', 'tab');

  await expect(app.getControl('Local Files', 'heading')).toBeVisible();
});
