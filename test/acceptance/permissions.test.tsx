import { screen, waitFor, within } from '@testing-library/react-native';
import fs from 'node:fs';

import { createApp, openSite, pressControl, typeText } from '../support/render-app';
import { runEntryAction } from '../support/render-site';

test.each(['sftp', 'ftp'])(
  'acceptance 10: after CHMOD 644 the listing shows 644 (%s)',
  async (protocol) => {
    const app = await createApp({ protocols: [protocol] });
    const filePath = app.website.getPath('about.html');
    fs.chmodSync(filePath, 0o600);
    await app.launch();
    await openSite(app.sites[0]);

    await runEntryAction('about.html', 'Permissions');
    await typeText('Mode', '644');
    await pressControl('Apply');

    await waitFor(() => expect(fs.statSync(filePath).mode & 0o777).toBe(0o644));
    expect(
      within(screen.getByRole('button', { name: 'about.html' })).getByText('644'),
    ).toBeVisible();
  },
);
