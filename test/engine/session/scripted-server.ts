// Starts the demo FTP or SFTP server with refusals that a test states once for both protocols.
import fs from 'node:fs';

import { startFtpServer } from '../../../dev/demo/ftp-server';
import { startSftpServer, type SftpServerConfig } from '../../../dev/demo/sftp-server';

export const CREDENTIALS = { username: 'webmaster', password: 'secret' };

type RequestKind = 'write' | 'read' | 'rename' | 'chmod' | 'delete';

export interface ServerRequest {
  kind: RequestKind;
  /** For a rename, the source. */
  path: string;
}

export interface ServerScript {
  /** Sees each request before it runs, and may refuse it. */
  onRequest?: (request: ServerRequest) => 'permission' | 'quota' | undefined | void;
  password?: string;
  refusesOverwritingRename?: boolean;
  /** FTP only. */
  refusesRestart?: boolean;
  /** SFTP only. */
  sftp?: Partial<SftpServerConfig>;
}

const FTP_COMMANDS: [RegExp, RequestKind][] = [
  [/^(?:STOR|APPE) (.*)/, 'write'],
  [/^RETR (.*)/, 'read'],
  [/^RNFR (.*)/, 'rename'],
  [/^SITE CHMOD \d+ (.*)/, 'chmod'],
  [/^DELE (.*)/, 'delete'],
];

const SFTP_REQUESTS: Record<string, RequestKind> = {
  RENAME: 'rename',
  'posix-rename@openssh.com': 'rename',
  SETSTAT: 'chmod',
  FSETSTAT: 'chmod',
  REMOVE: 'delete',
};

function refuseFtpCommand(script: ServerScript, rootDirectory: string, line: string) {
  if (script.refusesRestart && /^REST [1-9]/.test(line)) return { code: 502, text: 'No restart' };
  const isOverwriting = line.startsWith('RNTO ') && fs.existsSync(rootDirectory + line.slice(5));
  if (script.refusesOverwritingRename && isOverwriting) return { code: 550, text: 'Rename failed' };
  for (const [pattern, kind] of FTP_COMMANDS) {
    const path = pattern.exec(line)?.[1];
    const refusal = path && script.onRequest?.({ kind, path });
    if (refusal === 'permission') return { code: 550, text: 'Permission denied' };
    if (refusal === 'quota') return { code: 552, text: 'Quota exceeded' };
  }
  return undefined;
}

/** As on a real server, permissions are checked on opening a file, and the quota on writing it. */
function createSftpInterceptor(script: ServerScript): SftpServerConfig['interceptRequest'] {
  const pathsOverQuota = new Set<string>();
  return ({ name, path, isOpenedForWriting, run }) => {
    const openKind = isOpenedForWriting ? 'write' : 'read';
    const kind = name === 'OPEN' ? openKind : SFTP_REQUESTS[name];
    const refusal = kind && script.onRequest?.({ kind, path });
    if (refusal === 'permission') throw Object.assign(new Error(refusal), { code: 'EACCES' });
    if (refusal === 'quota') pathsOverQuota.add(path);
    else if (name === 'OPEN') pathsOverQuota.delete(path);
    if (name === 'WRITE' && pathsOverQuota.has(path)) throw new Error('quota');
    return run();
  };
}

export function startScriptedServer(
  protocol: 'ftp' | 'sftp',
  rootDirectory: string,
  script: ServerScript,
  port = 0,
) {
  const { password = CREDENTIALS.password } = script;
  const config = { ...CREDENTIALS, password, rootDirectory, port };
  if (protocol === 'ftp') {
    const refuseCommand = (line: string) => refuseFtpCommand(script, rootDirectory, line);
    return startFtpServer({ ...config, protocol, refuseCommand });
  }
  return startSftpServer({
    ...config,
    hasPosixRename: !script.refusesOverwritingRename,
    interceptRequest: createSftpInterceptor(script),
    ...script.sftp,
  });
}
