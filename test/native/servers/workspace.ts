import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const USERNAME = 'webmaster';
export const PASSWORD = 'p@ss #1%';

/** Where .ci/run unpacks the FTP servers. */
export const FTP_SERVERS_DIRECTORY = path.join(
  process.env.NATIVE_TEST_TOOLS ?? '/var/cache/ftp-client-test-tools',
  'ftp-servers',
);

export const IS_ROOT = os.userInfo().uid === 0;

/** The account that owns the served files. Root would bypass every permission check. */
export const SERVER_ACCOUNT = IS_ROOT
  ? { username: 'nobody', uid: 65534, gid: 65534 }
  : os.userInfo();

export const SERVER_GROUP_NAME = execFileSync('id', ['-gn', SERVER_ACCOUNT.username], {
  encoding: 'utf8',
}).trim();

/** A temporary directory for one server's configuration, keys and served files. */
export class Workspace {
  readonly directory = fs.mkdtempSync(path.join(os.tmpdir(), 'test-server-'));
  readonly rootDirectory = this.getPath('root');

  constructor() {
    fs.chmodSync(this.directory, 0o755);
    fs.mkdirSync(this.rootDirectory);
  }

  getPath(name: string) {
    return path.join(this.directory, name);
  }

  /** Returns the file's path. */
  writeLines(name: string, lines: string[]) {
    fs.writeFileSync(this.getPath(name), `${lines.join('\n')}\n`, { mode: 0o600 });
    return this.getPath(name);
  }

  /** Returns the passwd(5) line of the test user. */
  createPasswdLine() {
    const hash = execFileSync('openssl', ['passwd', '-6', PASSWORD], { encoding: 'utf8' }).trim();
    const { uid, gid } = SERVER_ACCOUNT;
    return `${USERNAME}:${hash}:${uid}:${gid}::${this.rootDirectory}:/bin/sh`;
  }

  /** Creates a self-signed certificate for `localhost`. */
  createCertificate() {
    const certificatePath = this.getPath('certificate.pem');
    const keyPath = this.getPath('key.pem');
    const request = 'req -x509 -newkey rsa:2048 -nodes -days 30 -subj /CN=localhost'.split(' ');
    execFileSync('openssl', [...request, '-keyout', keyPath, '-out', certificatePath], {
      stdio: 'pipe',
    });
    return { certificatePath, keyPath };
  }

  /** Creates an unencrypted SSH key and returns its path. */
  createSshKey(name: string, keygenArguments: string[]) {
    execFileSync('ssh-keygen', ['-q', '-N', '', '-f', this.getPath(name), ...keygenArguments]);
    return this.getPath(name);
  }

  remove() {
    execFileSync('chmod', ['-R', 'u+rwX', this.directory]);
    fs.rmSync(this.directory, { recursive: true, force: true, maxRetries: 3 });
  }
}

export function transferOwnership(directory: string) {
  const owner = `${SERVER_ACCOUNT.uid}:${SERVER_ACCOUNT.gid}`;
  // Changing an owner clears the setuid and setgid bits, so files that have this owner are skipped.
  if (IS_ROOT) execFileSync('chown', ['-R', '--no-dereference', '--from=0', owner, directory]);
}
