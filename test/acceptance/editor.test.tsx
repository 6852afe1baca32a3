import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { startHttpServer } from '../../dev/http-server';
import { readEditorContent, replaceEditorText } from '../support/code-view-bridge';
import { createApp, openSite, pressControl, typeText } from '../support/render-app';

const OLD_HEADING = 'Fresh every morning';
const NEW_HEADING = 'Rye on Fridays';

async function editHomePage(app) {
  await app.launch();
  await openSite(app.sites[0]);
  await pressControl('index.html');
  await replaceEditorText(OLD_HEADING, NEW_HEADING);
}

const getFrame = () => screen.UNSAFE_getByType('iframe');
const waitForList = () => screen.findByRole('button', { name: 'assets' });

test.each(['ftp', 'ftps_explicit', 'sftp'])(
  'acceptance 4: an edit uploaded over %s is on the server and in Web Preview',
  async (protocol) => {
    const app = await createApp({ protocols: [protocol] });
    const expected = app.website.readText('index.html').replace(OLD_HEADING, NEW_HEADING);
    await editHomePage(app);
    await pressControl('Save & Upload');
    await screen.findByText('Uploaded');
    await pressControl('Preview');

    expect(app.website.readText('index.html')).toBe(expected);
    expect(getFrame().props.src).toBe(`${app.sites[0].webRootUrl}/index.html`);
  },
);

test.each(['ftp', 'sftp'])(
  'acceptance 5: a change by another client brings the conflict prompt over %s',
  async (protocol) => {
    const app = await createApp({ protocols: [protocol] });
    await editHomePage(app);
    app.website.writeFile('index.html', 'theirs\n');
    await pressControl('Save & Upload');

    await screen.findByText('This file changed on the server');
    expect(screen.getByLabelText('Added: theirs')).toBeTruthy();
    expect(app.website.readText('index.html')).toBe('theirs\n');
  },
);

test("the upload's toast undoes it", async () => {
  const app = await createApp({ protocols: ['ftp'] });
  await editHomePage(app);
  await pressControl('Save & Upload');
  await pressControl('Undo');

  await screen.findByText('Not uploaded');
  expect(app.website.readText('index.html')).toContain(OLD_HEADING);
});

test('an earlier version is restored in two taps', async () => {
  const app = await createApp({ protocols: ['ftp'] });
  await editHomePage(app);
  await pressControl('Save & Upload');
  await screen.findByText('Uploaded');
  await pressControl('More');
  await pressControl('Earlier versions');
  await pressControl(/^Until today/);
  await pressControl('Restore');

  await screen.findByText('Restored index.html');
  expect(app.website.readText('index.html')).toContain(OLD_HEADING);
});

test('an upload that breaks the site can be rolled back', async () => {
  const app = await createApp({ protocols: ['ftp'] });
  const website = await startHttpServer(0, (_request, response) => {
    response.writeHead(app.website.readText('index.html').includes(NEW_HEADING) ? 500 : 200).end();
  });
  app.sites[0].webRootUrl = `http://127.0.0.1:${website.port}`;
  await editHomePage(app);
  await pressControl('Save & Upload');
  await pressControl('Roll back');

  await screen.findByText('Restored the earlier index.html');
  expect(app.website.readText('index.html')).toContain(OLD_HEADING);
  await website.close();
});

test('an edit made offline shows on the Sites screen and opens from there', async () => {
  const app = await createApp({ protocols: ['ftp'] });
  await editHomePage(app);
  await app.setDeviceState({ network: 'none' });
  await pressControl('Save & Upload');
  await screen.findByText('No network');
  await app.launch();
  await pressControl('index.html, Not uploaded');

  expect((await readEditorContent()).text).toContain(NEW_HEADING);
});

describe('leaving a file with a draft', () => {
  beforeEach(async () => {
    await editHomePage(await createApp({ protocols: ['ftp'] }));
    await pressControl('Back');
  });

  test('stays in the editor after Cancel', async () => {
    await pressControl('Cancel');

    expect((await readEditorContent()).text).toContain(NEW_HEADING);
  });

  test.each([
    ['Save', NEW_HEADING],
    ['Discard', OLD_HEADING],
  ])('after %s, reopens with "%s"', async (answer, expectedText) => {
    await pressControl(answer);
    await waitForList();
    await pressControl('index.html');

    expect((await readEditorContent()).text).toContain(expectedText);
  });
});

test('binary content is refused', async () => {
  const app = await createApp({ protocols: ['ftp'] });
  app.website.writeFile('data.txt', Buffer.from([1, 0, 2]));
  await app.launch();
  await openSite(app.sites[0]);
  await pressControl('data.txt');

  expect(await screen.findByText("This isn't a text file")).toBeTruthy();
});

describe('Web Preview', () => {
  test('asks for a missing web root, and then shows the page', async () => {
    const app = await createApp({ protocols: ['ftp'] });
    const { webRootUrl } = app.sites[0];
    app.sites[0].webRootUrl = null;
    await editHomePage(app);
    await pressControl('Preview');
    await pressControl('Add web root');
    await typeText('Web root URL', webRootUrl);
    await pressControl('Save');

    await waitFor(() => expect(getFrame().props.src).toBe(`${webRootUrl}/index.html`));
  });

  test('gets a new web view, with an empty cache, after an upload', async () => {
    const app = await createApp({ protocols: ['ftp'], window: 'tablet' });
    await app.launch();
    // The sidebar and the list both show the site.
    fireEvent.press((await screen.findAllByRole('button', { name: app.sites[0].name }))[0]);
    await pressControl('index.html');
    await replaceEditorText(OLD_HEADING, NEW_HEADING);
    await pressControl('Preview');
    const oldFrame = getFrame();
    await pressControl('Save & Upload');
    await screen.findByText('Uploaded');

    expect(getFrame() === oldFrame).toBe(false);
  });
});
