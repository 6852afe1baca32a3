import { matchRequest, startControlledServer } from '../support/controlled-server';
import { test } from './support/fixtures';

test('the bar and the sheet', async ({ app, page, captureScreen }) => {
  const server = await startControlledServer(app);
  for (const name of ['backup.zip', 'bakery-tour.mp4', 'catalog.pdf']) {
    app.website.writeFile(name, Buffer.alloc(120_000_000));
  }
  for (let index = 0; index < 200; index += 1) {
    app.website.writeFile(`archive/${index}.jpg`, Buffer.alloc(600_000));
  }
  await app.launch();
  await app.openSite();

  await app.pressControl('Actions for about.html');
  await app.pressControl('Download');
  await page.getByText('Downloaded about.html').waitFor();
  await captureScreen('transfers-done-toast');

  server.refuseRequests(matchRequest('OPEN', 'harbor.svg'));
  await app.pressControl('Actions for assets');
  await app.pressControl('Download');
  await app.getControl('Show').waitFor();
  await captureScreen('transfers-failed-toast');

  server.delayRequests(matchRequest('READ'), 150);
  await app.longPressControl('archive');
  for (const name of ['backup.zip', 'bakery-tour.mp4', 'catalog.pdf']) {
    await app.pressControl(name, 'checkbox');
  }
  await app.pressControl('Download');
  await page.getByText(/ left$/).waitFor();
  await captureScreen('transfers-bar');
  await app.pressControl('Show transfers');
  await captureScreen('transfers-sheet');

  await app.setDeviceState({ network: 'none' });
  await captureScreen('transfers-paused');
  await app.pressControl('Details of assets');
  await captureScreen('transfers-failed-files');
  await server.close();
});

test('the empty sheet', async ({ app, captureScreen }) => {
  await app.launch();
  await app.getControl('Transfers').first().click();
  await captureScreen('transfers-empty');
});
