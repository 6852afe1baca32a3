import { execFileSync } from 'node:child_process';

import { launchServer } from './launch-server';
import { FTP_SERVERS_DIRECTORY, IS_ROOT } from './workspace';

interface PureFtpdOptions {
  protocol: 'ftp' | 'ftps_explicit';
  /** Pure-FTPd truncates a longer listing. */
  maxListingEntryCount?: number;
  extraArguments?: string[];
}

export function startPureFtpd(options: PureFtpdOptions) {
  const { protocol, maxListingEntryCount = 20_000, extraArguments = [] } = options;
  if (!IS_ROOT) throw new Error('Pure-FTPd runs only as root');
  return launchServer((workspace, { controlPort, passivePorts }) => {
    // A home directory that ends in `/./` is a chroot. The other fields are unset limits.
    const account = workspace.createPasswdLine().replace(/:\/bin\/sh$/, '/./::::::::::::');
    const databasePath = workspace.getPath('users.pdb');
    execFileSync(`${FTP_SERVERS_DIRECTORY}/usr/bin/pure-pw`, [
      ...['mkdb', databasePath],
      ...['-f', workspace.writeLines('passwd', [account])],
    ]);
    const { certificatePath, keyPath } = workspace.createCertificate();
    return {
      command: [
        `${FTP_SERVERS_DIRECTORY}/usr/sbin/pure-ftpd`,
        `--bind=127.0.0.1,${controlPort}`,
        `--passiveportrange=${passivePorts.min}:${passivePorts.max}`,
        `--login=puredb:${databasePath}`,
        `--certfile=${certificatePath},${keyPath}`,
        `--limitrecursion=${maxListingEntryCount}:5`,
        `--pidfile=${workspace.getPath('pure-ftpd.pid')}`,
        '--maxclientsnumber=100',
        '--tls=1',
        '--noanonymous',
        '--dontresolve',
        ...extraArguments,
      ],
      sessionOptions: { protocol },
      isChrooted: true,
    };
  });
}
