import { launchServer } from './launch-server';
import { FTP_SERVERS_DIRECTORY, SERVER_ACCOUNT, type Workspace } from './workspace';

interface VsftpdOptions {
  protocol: 'ftp' | 'ftps_explicit' | 'ftps_implicit';
  /** Further connections get a 421 reply. */
  maxConnectionCount?: number;
  configLines?: string[];
}

function createTlsLines(workspace: Workspace) {
  const { certificatePath, keyPath } = workspace.createCertificate();
  return [
    'ssl_enable=YES',
    'allow_anon_ssl=YES',
    'force_anon_logins_ssl=YES',
    'force_anon_data_ssl=YES',
    'require_ssl_reuse=YES',
    `rsa_cert_file=${certificatePath}`,
    `rsa_private_key_file=${keyPath}`,
  ];
}

/** Unprivileged vsftpd accepts only anonymous logins, and refuses SITE CHMOD to them. */
export function startVsftpd({ protocol, maxConnectionCount = 0, configLines = [] }: VsftpdOptions) {
  return launchServer((workspace, { controlPort, passivePorts }) => {
    const configPath = workspace.writeLines('vsftpd.conf', [
      'listen=YES',
      'listen_address=127.0.0.1',
      `listen_port=${controlPort}`,
      `pasv_min_port=${passivePorts.min}`,
      `pasv_max_port=${passivePorts.max}`,
      `max_per_ip=${maxConnectionCount}`,
      'background=NO',
      'run_as_launching_user=YES',
      'seccomp_sandbox=NO',
      'anonymous_enable=YES',
      `ftp_username=${SERVER_ACCOUNT.username}`,
      `anon_root=${workspace.rootDirectory}`,
      'write_enable=YES',
      'anon_upload_enable=YES',
      'anon_mkdir_write_enable=YES',
      'anon_other_write_enable=YES',
      'anon_world_readable_only=NO',
      'anon_umask=022',
      ...(protocol === 'ftp' ? [] : createTlsLines(workspace)),
      `implicit_ssl=${protocol === 'ftps_implicit' ? 'YES' : 'NO'}`,
      ...configLines,
    ]);
    return {
      command: [`${FTP_SERVERS_DIRECTORY}/usr/sbin/vsftpd`, configPath],
      sessionOptions: { protocol, username: '', password: undefined },
    };
  });
}
