import { CYBERDUCK_FILE, FILEZILLA_FILE, WINSCP_FILE } from '../support/site-exports';
import { expect, test } from './support/fixtures';

test.use({ protocols: '' });

test('import', async ({ app, page, captureScreen }) => {
  const files = {
    'notes.txt': 'notes',
    'a.xml': FILEZILLA_FILE,
    'b.ini': WINSCP_FILE,
    'c.duck': CYBERDUCK_FILE,
  };
  for (const [name, content] of Object.entries(files)) app.localFiles.writeFile(name, content);
  const [unrelatedPath, ...sitePaths] = Object.keys(files).map(app.localFiles.getPath);
  await app.launch({ pickedPaths: [unrelatedPath] });

  await app.pressControl('Import from another app');
  await captureScreen('import-instructions');
  await app.pressControl('Choose files');
  await expect(page.getByText('Nothing to import')).toBeVisible();
  await captureScreen('import-nothing');
  await app.setDeviceState({ pickedPaths: sitePaths });
  await app.pressControl('Choose other files');
  await expect(app.getControl('Import 6 sites')).toBeVisible();
  await captureScreen('import-preview');
});
