import fs from 'node:fs';

import { expect, test } from './support/fixtures';

test('recovery', async ({ app, page, captureScreen }) => {
  fs.mkdirSync(app.dataDirectory, { recursive: true });
  fs.writeFileSync(`${app.dataDirectory}/store.json`, '[{},{"schemaVersion":2}]');
  await app.launch();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen('recovery');
});
