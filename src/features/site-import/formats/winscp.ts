import type { Protocol } from '@engine';
import { windows1252toString } from '@exodus/bytes/single-byte.js';

import type { SourceSite } from './source-site';
import { decodeWinScpPassword } from './winscp-password';

const SESSION_PREFIX = 'Sessions\\';
const DEFAULTS_SESSION_NAME = 'Default Settings';
const ESCAPED_BOM = '%EF%BB%BF';
/** `FSProtocol` values. An absent one means SFTP. SCP-only servers often offer SFTP too. */
const SSH_CODES = ['0', '1', '2'];
const FTP_CODE = '5';
const PROTOCOLS_BY_FTPS_CODE = new Map<string, Protocol>([
  ['0', 'ftp'],
  ['1', 'ftps_implicit'],
]);

/** Keys are in lower case, since INI keys are case-insensitive. */
type Section = Map<string, string>;

/** WinSCP escapes bytes as `%XX`, and marks UTF-8 with an escaped byte order mark. */
function unescapeText(text: string): string {
  const isUtf8 = text.startsWith(ESCAPED_BOM);
  return text.slice(isUtf8 ? ESCAPED_BOM.length : 0).replace(/(%[\da-f]{2})+/gi, (escapes) => {
    const bytes = Uint8Array.from(escapes.slice(1).split('%'), (pair) => parseInt(pair, 16));
    return isUtf8 ? new TextDecoder().decode(bytes) : windows1252toString(bytes);
  });
}

/** INI libraries treat the `\`, `.`, `;` and `#` in WinSCP's names and values as syntax. */
function parseSections(text: string): Map<string, Section> {
  const sections = new Map<string, Section>();
  let section: Section | undefined;
  for (const line of text.split(/[\r\n]+/).map((rawLine) => rawLine.trim())) {
    const equalsIndex = line.indexOf('=');
    if (line.startsWith('[') && line.endsWith(']')) {
      section = new Map();
      sections.set(line.slice(1, -1), section);
    } else if (equalsIndex > 0) {
      const value = unescapeText(line.slice(equalsIndex + 1).trim());
      section?.set(line.slice(0, equalsIndex).trim().toLowerCase(), value);
    }
  }
  return sections;
}

function getProtocol(section: Section): Protocol | undefined {
  const code = section.get('fsprotocol');
  if (code === undefined || SSH_CODES.includes(code)) return 'sftp';
  if (code !== FTP_CODE) return undefined;
  return PROTOCOLS_BY_FTPS_CODE.get(section.get('ftps') ?? '0') ?? 'ftps_explicit';
}

function readSession(sessionPath: string, section: Section): SourceSite {
  const groupPath = sessionPath.split('/');
  const name = groupPath.pop();
  const host = section.get('hostname') ?? '';
  const username = section.get('username') ?? '';
  const storedPassword = section.get('password');
  const password = storedPassword
    ? decodeWinScpPassword(storedPassword, username + host)
    : section.get('passwordplain');
  return {
    name,
    groupPath,
    protocol: getProtocol(section),
    host,
    port: section.get('portnumber'),
    username,
    password,
    isPasswordEncrypted: Boolean(storedPassword) && password === undefined,
    usesKeyFile: Boolean(section.get('publickeyfile')),
    startPath: section.get('remotedirectory'),
    passive: section.get('ftppasvmode') !== '0',
  };
}

export function readWinScpSites(text: string): SourceSite[] {
  return [...parseSections(text)].flatMap(([sectionName, section]) => {
    if (!sectionName.startsWith(SESSION_PREFIX) || section.get('isworkspace') === '1') return [];
    const sessionPath = unescapeText(sectionName.slice(SESSION_PREFIX.length));
    return sessionPath === DEFAULTS_SESSION_NAME ? [] : [readSession(sessionPath, section)];
  });
}
