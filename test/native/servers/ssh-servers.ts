import { execFileSync } from 'node:child_process';

import { launchServer } from './launch-server';
import { SERVER_ACCOUNT, USERNAME, type Workspace } from './workspace';

interface OpenSshOptions {
  /** Lines of authorized_keys. */
  authorizedKeys?: string[];
  hostKeyTypes?: ('ed25519' | 'ecdsa' | 'rsa')[];
  /** Lines of sshd_config. They override the defaults. */
  configLines?: string[];
}

/** nss_wrapper gives the server a test user without adding one to the system. */
function createAccountEnvironment(workspace: Workspace) {
  return {
    LD_PRELOAD: 'libnss_wrapper.so',
    NSS_WRAPPER_PASSWD: workspace.writeLines('passwd', [workspace.createPasswdLine()]),
    NSS_WRAPPER_GROUP: workspace.writeLines('group', [`${USERNAME}:x:${SERVER_ACCOUNT.gid}:`]),
  };
}

export function startOpenSsh(options: OpenSshOptions = {}) {
  const { authorizedKeys = [], hostKeyTypes = ['ed25519'], configLines = [] } = options;
  return launchServer((workspace, { controlPort }) => {
    const hasSubsystem = configLines.some((line) => line.startsWith('Subsystem '));
    const configPath = workspace.writeLines('sshd_config', [
      ...configLines,
      ...hostKeyTypes.map((type) => `HostKey ${workspace.createSshKey(type, ['-t', type])}`),
      `ListenAddress 127.0.0.1:${controlPort}`,
      `AuthorizedKeysFile ${workspace.writeLines('authorized_keys', authorizedKeys)}`,
      'PasswordAuthentication yes',
      'PidFile none',
      'UsePAM no',
      'StrictModes no',
      'MaxStartups 300',
      ...(hasSubsystem ? [] : ['Subsystem sftp internal-sftp']),
    ]);
    return {
      command: ['/usr/sbin/sshd', '-D', '-e', '-f', configPath],
      environment: createAccountEnvironment(workspace),
      sessionOptions: { protocol: 'sftp' },
    };
  });
}

/** Dropbear has no SFTP server of its own; it runs OpenSSH's sftp-server. */
export function startDropbear() {
  return launchServer((workspace, { controlPort }) => {
    const hostKeyPath = workspace.getPath('host_ed25519');
    execFileSync('dropbearkey', ['-t', 'ed25519', '-f', hostKeyPath], { stdio: 'pipe' });
    return {
      command: [
        ...['/usr/sbin/dropbear', '-F', '-E'],
        ...['-p', `127.0.0.1:${controlPort}`],
        ...['-r', hostKeyPath],
        ...['-P', workspace.getPath('dropbear.pid')],
      ],
      environment: createAccountEnvironment(workspace),
      sessionOptions: { protocol: 'sftp' },
    };
  });
}
