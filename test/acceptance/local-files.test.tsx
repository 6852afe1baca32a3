import { screen } from '@testing-library/react-native';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';

import { createApp, longPressControl, pressControl } from '../support/render-app';

test('acceptance 8: three zipped files are identical after unzipping into a new folder', async () => {
  const app = await createApp();
  const files = {
    'café.txt': Buffer.from('menu\r\n'),
    empty: Buffer.alloc(0),
    'photo.raw': randomBytes(300_000),
  };
  for (const [name, content] of Object.entries(files)) app.localFiles.writeFile(name, content);
  await app.launch();
  await pressControl('Local Files', 'tab');

  await longPressControl('café.txt');
  await pressControl('All');
  await pressControl('Zip');
  await pressControl('Create');
  await pressControl('Actions for Archive.zip');
  await pressControl('Unzip');

  await screen.findByText('Unzipped to “Archive”');
  expect(app.localFiles.listNames('Archive')).toEqual(Object.keys(files));
  for (const [name, content] of Object.entries(files)) {
    expect(fs.readFileSync(app.localFiles.getPath(`Archive/${name}`)).equals(content)).toBe(true);
  }
});
