import { execFile } from 'node:child_process';
import { createHash, randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { promisify } from 'node:util';

import { readTree, writeTree } from '../engine/archive/workspace';
import { ADDRESS, readToEnd, requirePassword, setUpShare } from '../engine/share/share-fixture';

const { startShare, connectFtp, openSocket, openListener, getPath } = setUpShare();

const PASSWORD = 'k7m4-x9qp';
const CONTENT = randomBytes(3_000_000);
const PARTIAL_CONTENT = CONTENT.subarray(0, 1_000_000);
const TREE = { 'a b/Menü 🍞 #1.css': 'body {}', 'a b/[x] 100%.txt': 'x', '.htaccess': '' };

const hashBytes = (bytes) => createHash('sha256').update(bytes).digest('hex');
const hashFile = (path) => hashBytes(fs.readFileSync(getPath(path)));

let server;
const getUrl = (protocol, path = '') =>
  `${protocol}://guest:${PASSWORD}@${ADDRESS}:${server[`${protocol}Port`]}/${path}`;

/** The empty environment keeps the user's configuration and proxy out of the test. */
async function runClient(program, ...parameters) {
  const options = { cwd: getPath('guest'), env: { PATH: process.env.PATH, LANG: 'C.UTF-8' } };
  options.env.HOME = getPath('state');
  return (await promisify(execFile)(program, parameters, options)).stdout;
}

const runCurl = (...parameters) => runClient('curl', '--silent', '--fail', ...parameters);

beforeEach(async () => {
  server = await startShare({ verifyPassword: requirePassword(PASSWORD) });
  writeTree(getPath('files'), { 'video.mp4': CONTENT });
  writeTree(getPath('files/site'), TREE);
  writeTree(getPath('guest'), { 'upload.bin': CONTENT });
  writeTree(getPath('guest/photos'), TREE);
});

describe.each([
  ['HTTP', 'http', []],
  ['FTP with EPSV', 'ftp', []],
  ['FTP with PASV', 'ftp', ['--disable-epsv']],
  ['FTP with EPRT', 'ftp', ['--ftp-port', ADDRESS]],
])('curl over %s', (_title, protocol, options) => {
  test('lists', async () => {
    expect(await runCurl(...options, getUrl(protocol))).toContain('video.mp4');
  });

  test('downloads', async () => {
    await runCurl(...options, '-O', getUrl(protocol, 'video.mp4'));
    expect(hashFile('guest/video.mp4')).toBe(hashBytes(CONTENT));
  });

  test('resumes a download', async () => {
    writeTree(getPath('guest'), { 'video.mp4': PARTIAL_CONTENT });
    await runCurl(...options, '-C', '-', '-O', getUrl(protocol, 'video.mp4'));
    expect(hashFile('guest/video.mp4')).toBe(hashBytes(CONTENT));
  });

  test('uploads', async () => {
    await runCurl(...options, '-T', 'upload.bin', getUrl(protocol));
    expect(hashFile('files/upload.bin')).toBe(hashBytes(CONTENT));
  });
});

describe.each(['on', 'off'])('lftp with passive mode %s', (passiveMode) => {
  const settings = `set ftp:passive-mode ${passiveMode}; set net:max-retries 1`;
  const runLftp = (command) =>
    runClient('lftp', '-c', `${settings}; open ${getUrl('ftp')}; ${command}`);

  test('lists and downloads a tree', async () => {
    await runLftp('mirror site');
    expect(readTree(getPath('guest/site'))).toEqual(TREE);
  });

  test('uploads a tree', async () => {
    await runLftp('mirror --reverse photos');
    expect(readTree(getPath('files/photos'))).toEqual(TREE);
  });

  test('resumes a download', async () => {
    writeTree(getPath('guest'), { 'video.mp4': PARTIAL_CONTENT });
    await runLftp('get -c video.mp4');
    expect(hashFile('guest/video.mp4')).toBe(hashBytes(CONTENT));
  });

  test('resumes an upload', async () => {
    writeTree(getPath('files'), { 'upload.bin': PARTIAL_CONTENT });
    await runLftp('put -c upload.bin');
    expect(hashFile('files/upload.bin')).toBe(hashBytes(CONTENT));
  });
});

describe('rclone', () => {
  async function runRclone(...parameters) {
    const password = (await runClient('rclone', 'obscure', PASSWORD)).trim();
    const ftpOptions = [`--ftp-host=${ADDRESS}`, `--ftp-port=${server.ftpPort}`, '--ftp-user=a'];
    const options = [...ftpOptions, `--ftp-pass=${password}`, `--http-url=${getUrl('http')}`];
    return runClient('rclone', ...options, '--retries=1', ...parameters);
  }

  test.each(['ftp', 'http'])('lists and downloads a tree over %s', async (protocol) => {
    await runRclone('copy', `:${protocol}:site/`, 'site');
    expect(readTree(getPath('guest/site'))).toEqual(TREE);
  });

  test.each(['ftp', 'http'])('reads from an offset over %s', async (protocol) => {
    expect(await runRclone('cat', '--offset=6', `:${protocol}:index.html`)).toBe('6789');
  });

  test('uploads a tree', async () => {
    await runRclone('copy', 'photos', ':ftp:photos');
    expect(readTree(getPath('files/photos'))).toEqual(TREE);
  });
});

test('gives 20 clients at once their own bytes back', async () => {
  const runRoundTrip = async (_, index) => {
    const url = getUrl(index % 2 === 0 ? 'http' : 'ftp', `${index}.bin`);
    fs.writeFileSync(getPath(`guest/${index}.bin`), randomBytes(2_000_000 + index));
    await runCurl('-T', `${index}.bin`, url);
    await runCurl('-o', `${index}.copy`, url);
    expect(hashFile(`guest/${index}.copy`)).toBe(hashFile(`guest/${index}.bin`));
  };
  await Promise.all(Array.from({ length: 20 }, runRoundTrip));
});

// Linux answers on every address of 127.0.0.0/8, which gives these tests a second client address.
describe("a data connection of another address than the control connection's", () => {
  const connectClient = () => connectFtp({ password: PASSWORD, localAddress: '127.0.0.2' });

  test('is not opened', async () => {
    const { port } = await openListener();
    const client = await connectClient();
    expect(await client.sendCommand(`EPRT |1|${ADDRESS}|${port}|`)).toMatch(/^504/);
  });

  test('receives nothing', async () => {
    const client = await connectClient();
    const data = readToEnd(openSocket(await client.enterPassiveMode(), ADDRESS));
    await client.sendCommand('RETR index.html');
    expect(await data).toBe('');
  });
});
