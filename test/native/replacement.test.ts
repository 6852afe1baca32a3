// Real permissions: the servers run as an unprivileged account, and the test creates files as root.
import fs from 'node:fs';

import { joinPath } from '@engine';

import { prepareRealSite } from './real-session';
import { startDropbear, startOpenSsh, startProftpd, startPureFtpd } from './servers';
import { SERVER_ACCOUNT } from './servers/workspace';

const OTHER_ID = 4242;

describe.each([
  ['OpenSSH', () => startOpenSsh()],
  ['Dropbear', () => startDropbear()],
  ['ProFTPD over SFTP', () => startProftpd({ protocol: 'sftp' })],
  ['ProFTPD over FTPS', () => startProftpd({ protocol: 'ftps_explicit' })],
  ['Pure-FTPd', () => startPureFtpd({ protocol: 'ftp' })],
])('a save on %s', (_name, startServer) => {
  async function prepareFile() {
    const { server, directory, openSession } = await prepareRealSite(startServer());
    const parentPath = `${server.rootDirectory}/www`;
    const path = `${parentPath}/index.php`;
    fs.mkdirSync(parentPath);
    fs.writeFileSync(path, 'the old content');
    server.transferOwnership();

    async function saveFile(name = 'index.php') {
      fs.writeFileSync(`${directory}/draft`, 'new');
      const session = await openSession();
      await session.uploadFile(`${directory}/draft`, joinPath(server.remoteRoot, `www/${name}`));
    }

    function describeFile() {
      const { uid, gid, mode } = fs.statSync(path);
      const content = fs.readFileSync(path, 'utf8');
      return { content, uid, gid, mode, names: fs.readdirSync(parentPath) };
    }

    return { parentPath, path, save: saveFile, describeFile };
  }

  test('replaces a read-only file by a rename and keeps its mode', async () => {
    const { path, save, describeFile } = await prepareFile();
    fs.chmodSync(path, 0o440);
    const original = describeFile();

    await save();

    expect(describeFile()).toEqual({ ...original, content: 'new' });
  });

  test.each([
    ['owner', OTHER_ID, SERVER_ACCOUNT.gid],
    ['group', SERVER_ACCOUNT.uid, OTHER_ID],
  ])("keeps another account's %s", async (_attribute, uid, gid) => {
    const { path, save, describeFile } = await prepareFile();
    fs.chownSync(path, uid, gid);
    fs.chmodSync(path, 0o664);
    const original = describeFile();

    await save();

    expect(describeFile()).toEqual({ ...original, content: 'new' });
  });

  test('works in a directory that is not writable', async () => {
    const { parentPath, save, describeFile } = await prepareFile();
    fs.chmodSync(parentPath, 0o555);
    const original = describeFile();

    await save();

    expect(describeFile()).toEqual({ ...original, content: 'new' });
  });

  test("refuses another account's file that it may not write, and changes nothing", async () => {
    const { path, save, describeFile } = await prepareFile();
    fs.chownSync(path, OTHER_ID, OTHER_ID);
    const original = describeFile();

    await expect(save()).rejects.toMatchObject({ code: 'permission_denied' });

    expect(describeFile()).toEqual(original);
  });

  test('writes through a link', async () => {
    const { parentPath, save, describeFile } = await prepareFile();
    fs.symlinkSync('index.php', `${parentPath}/link.php`);
    const original = describeFile();

    await save('link.php');

    expect(describeFile()).toEqual({ ...original, content: 'new' });
  });
});

test.each([
  ['link.php', 'renamed.php'],
  ['other.php', 'link.php'],
])(
  "ProFTPD's SFTP, which would follow the link, is not asked to rename %s to %s",
  async (source, target) => {
    const { server, openSession } = await prepareRealSite(startProftpd({ protocol: 'sftp' }));
    const root = server.rootDirectory;
    fs.writeFileSync(`${root}/index.php`, 'live');
    fs.writeFileSync(`${root}/other.php`, 'other');
    fs.symlinkSync('index.php', `${root}/link.php`);
    server.transferOwnership();
    const session = await openSession();

    const rename = session.renameEntry(`${root}/${source}`, `${root}/${target}`, {
      canReplace: true,
    });

    await expect(rename).rejects.toMatchObject({ code: 'unsupported' });
    expect(fs.readFileSync(`${root}/index.php`, 'utf8')).toBe('live');
  },
);
