import { launchServer } from './launch-server';
import {
  FTP_SERVERS_DIRECTORY,
  SERVER_ACCOUNT,
  SERVER_GROUP_NAME,
  type Workspace,
} from './workspace';

interface ProftpdOptions {
  protocol: 'ftp' | 'ftps_explicit' | 'sftp';
  /** Turns MODE Z on in the returned session options. */
  compression?: boolean;
  tlsVersion?: 'TLSv1.2' | 'TLSv1.3';
  /** Further logins get a 530 reply. */
  maxConnectionCount?: number;
  configLines?: string[];
}

function createProtocolLines(workspace: Workspace, { protocol, tlsVersion }: ProftpdOptions) {
  if (protocol === 'sftp') {
    const hostKeyPath = workspace.createSshKey('host_rsa', '-t rsa -b 2048 -m PEM'.split(' '));
    return ['LoadModule mod_sftp.c', 'SFTPEngine on', `SFTPHostKey ${hostKeyPath}`];
  }
  const deflateLines = ['LoadModule mod_deflate.c', 'DeflateEngine on'];
  if (protocol === 'ftp') return deflateLines;
  const { certificatePath, keyPath } = workspace.createCertificate();
  return [
    'LoadModule mod_tls.c',
    'TLSEngine on',
    `TLSProtocol ${tlsVersion ?? 'TLSv1.2 TLSv1.3'}`,
    `TLSRSACertificateFile ${certificatePath}`,
    `TLSRSACertificateKeyFile ${keyPath}`,
    ...deflateLines,
  ];
}

export function startProftpd(options: ProftpdOptions) {
  const { protocol, compression = false, maxConnectionCount, configLines = [] } = options;
  return launchServer((workspace, { controlPort, passivePorts }) => {
    const configPath = workspace.writeLines('proftpd.conf', [
      'ServerType standalone',
      'ServerName test',
      'DefaultAddress 127.0.0.1',
      'SocketBindTight on',
      `Port ${controlPort}`,
      `PassivePorts ${passivePorts.min} ${passivePorts.max}`,
      'TcpBackLog 128',
      'UseIPv6 off',
      'UseReverseDNS off',
      `User ${SERVER_ACCOUNT.username}`,
      `Group ${SERVER_GROUP_NAME}`,
      `PidFile ${workspace.getPath('proftpd.pid')}`,
      `ScoreboardFile ${workspace.getPath('proftpd.scoreboard')}`,
      'DelayEngine off',
      'ControlsEngine off',
      'WtmpLog off',
      'TransferLog none',
      'AuthOrder mod_auth_file.c',
      `AuthUserFile ${workspace.writeLines('passwd', [workspace.createPasswdLine()])}`,
      'RequireValidShell off',
      'UseFtpUsers off',
      `MaxClientsPerUser ${maxConnectionCount ?? 'none'}`,
      'Umask 022',
      'AllowOverwrite on',
      'AllowRetrieveRestart on',
      'AllowStoreRestart on',
      `ModulePath ${FTP_SERVERS_DIRECTORY}/usr/lib/proftpd`,
      ...createProtocolLines(workspace, options),
      ...configLines,
    ]);
    return {
      command: [`${FTP_SERVERS_DIRECTORY}/usr/sbin/proftpd`, '--nodaemon', '--config', configPath],
      sessionOptions: { protocol, compression },
    };
  });
}
