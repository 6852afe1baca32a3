import { MAX_LISTING_LINE_COUNT } from '@engine/ftp/listing/listing-parser';

import { DriverFixture } from './driver-fixture';
import { LISTING, type ScriptedClient } from './scripted-server';

const FEAT = '211-Features\r\n MLST type*;size*;modify*;\r\n211 End';
const DOT_LINE = 'drwxr-xr-x 2 web web 4096 Mar  4  2020 .\r\n';

const site = new DriverFixture();

function getListingCommands() {
  return site.server.commands.filter((command) => /^(LIST|MLSD)/.test(command));
}

describe('for display', () => {
  test('prefers MLSD, sent without an argument, for its exact times', async () => {
    const MLSD = (client: ScriptedClient) =>
      client.sendData('type=file;modify=20200304050607; .env\r\n');
    await site.connect({ handlers: { FEAT, MLSD } });

    const { entries } = await site.listDirectory();

    expect(entries).toMatchObject([{ name: '.env', modifiedAt: Date.UTC(2020, 2, 4, 5, 6, 7) }]);
    expect(getListingCommands()).toEqual(['MLSD']);
  });

  test.each(['500 Syntax error', '502 Not implemented'])(
    'falls back to LIST -a for the session after MLSD gets %j',
    async (MLSD) => {
      await site.connect({ handlers: { FEAT, MLSD } });

      await site.listNames();
      await site.listNames();

      expect(getListingCommands()).toEqual(['MLSD', 'LIST -a', 'LIST -a']);
    },
  );

  test('falls back to LIST when the server takes -a for a name', async () => {
    const LIST = (client: ScriptedClient, argument: string) =>
      argument ? client.reply('550 -a: No such file or directory') : client.sendData(LISTING);
    await site.connect({ handlers: { LIST } });

    expect(await site.listNames()).toEqual(['index.html']);
  });

  test('reads "no files found" as an empty directory', async () => {
    await site.connect({ handlers: { LIST: '450 No files found' } });

    expect(await site.listNames()).toEqual([]);
  });

  test('does not list the previous directory when CWD fails', async () => {
    await site.connect({ handlers: { CWD: '550 Permission denied' } });

    await expect(site.listNames()).rejects.toMatchObject({ code: 'permission_denied' });
    expect(getListingCommands()).toEqual([]);
  });

  test('keeps the parsed entries and counts the other lines', async () => {
    const LIST = (client: ScriptedClient) => client.sendData(`total 8\r\n???\r\n${LISTING}`);
    await site.connect({ handlers: { LIST } });

    expect(await site.listDirectory()).toMatchObject({
      entries: [{ name: 'index.html' }],
      isComplete: false,
      unparsedLineCount: 1,
    });
  });

  test('refuses a listing with too many lines', async () => {
    const LIST = (client: ScriptedClient) =>
      client.sendData('\n'.repeat(MAX_LISTING_LINE_COUNT + 1));
    await site.connect({ handlers: { LIST } });

    await expect(site.listNames()).rejects.toMatchObject({ code: 'limit_exceeded' });
  });
});

describe('for a tree walk', () => {
  test('needs no data connection when STAT lists the directory', async () => {
    await site.connect({ handlers: { STAT: `213-Status\r\n${DOT_LINE}${LISTING}213 End` } });

    expect(await site.listNames(true)).toEqual(['index.html']);
    expect(getListingCommands()).toEqual([]);
  });

  test.each([
    ['is unknown', '502 Not implemented'],
    ['hides dotfiles', `213-Status\r\n${LISTING}213 End`],
    ["describes the server's state", '211-Status\r\n Logged in as web\r\n211 End'],
  ])('uses LIST -a when STAT %s', async (_, STAT) => {
    await site.connect({ handlers: { FEAT, STAT } });

    await site.listNames(true);

    expect(getListingCommands()).toEqual(['LIST -a']);
  });
});

describe('lookups', () => {
  test('a file whose SIZE is refused is not taken for missing', async () => {
    await site.connect({
      handlers: {
        SIZE: '550 SIZE not allowed in ASCII mode',
        CWD: (client, path) => client.reply(path === '/' ? '250 OK' : '550 Failed'),
      },
    });

    expect(await site.driver.getEntry('/index.html')).toMatchObject({ type: 'file', size: 10 });
  });

  test('a file that listings hide is not taken for missing', async () => {
    await site.connect({
      handlers: { CWD: (client, path) => client.reply(path === '/' ? '250 OK' : '550 Failed') },
    });

    expect(await site.driver.getLinkEntry('/.htaccess')).toMatchObject({ type: 'file', size: 10 });
  });

  test('a link that MLST reports as a directory is still a link', async () => {
    const MLST = '250-Begin\r\n type=dir;UNIX.mode=0755; /current\r\n250 End';
    const LIST = (client: ScriptedClient) =>
      client.sendData('lrwxr-xr-x 1 web web 2 Mar  4  2020 current -> v2\r\n');
    await site.connect({ handlers: { FEAT, MLST, LIST } });

    expect(await site.driver.getLinkEntry('/current')).toMatchObject({ type: 'link' });
  });

  test('a name in the reply is not read as the cause of a refusal', async () => {
    await site.connect({ handlers: { DELE: '550 /quota not found.html: Permission denied' } });

    const deletion = site.driver.deleteFile('/quota not found.html');

    await expect(deletion).rejects.toMatchObject({ code: 'permission_denied' });
  });
});
