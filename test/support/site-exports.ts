// Site lists in the form that each app saves.

export function createFileZillaServer(fields: Record<string, string>, passwordElement = '') {
  const elements = Object.entries(fields).map(([name, value]) => `<${name}>${value}</${name}>`);
  return `<Server>\n${elements.join('\n')}\n${passwordElement}\n</Server>`;
}

export function createFileZillaFile(...elements: string[]) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<FileZilla3 version="3.67.1" platform="windows">
<Servers>
${elements.join('\n')}
</Servers>
</FileZilla3>
`;
}

export const FILEZILLA_FILE = createFileZillaFile(
  '<Folder expanded="1">Clients &amp; friends<Folder>Köln',
  createFileZillaServer(
    {
      Host: 'bakery.example',
      Port: '2222',
      Protocol: '1',
      User: 'deploy',
      Logontype: '1',
      Name: 'Bäckerei',
      RemoteDir: '1 0 3 var 7 my site',
    },
    `<Pass encoding="base64">${Buffer.from('pä ss<1').toString('base64')}</Pass>`,
  ),
  '</Folder></Folder>',
  createFileZillaServer(
    {
      Host: 'ftp.choir.example',
      Protocol: '0',
      User: '007',
      Logontype: '1',
      PasvMode: 'MODE_ACTIVE',
      EncodingType: 'Custom',
      CustomEncoding: 'ISO-8859-1',
      Name: 'Choir archive',
    },
    '<Pass encoding="crypt" pubkey="AAAA">BBBB</Pass>',
  ),
  createFileZillaServer({ Host: 'old.example', Protocol: '6', Logontype: '0', Name: 'Old mirror' }),
  createFileZillaServer({ Host: 's3.example', Protocol: '7', Name: 'Backups' }),
);

/** Masks `bytes` as WinSCP does. */
export function maskBytes(bytes: number[]) {
  return Buffer.from(bytes.map((byte) => ~byte ^ 0xa3))
    .toString('hex')
    .toUpperCase();
}

const WINSCP_SECRET = [...Buffer.from('webdental.examplegrüß')];

export const WINSCP_FILE = `[Configuration\\Interface]
RandomSeedFile=%25APPDATA%25%5Cwinscp.rnd

[Sessions\\Default%20Settings]
PortNumber=22

[Sessions\\%EF%BB%BFKunden/Zahn%C3%A4rzte%20Nord]
HostName=dental.example
PortNumber=21
UserName=web
FSProtocol=5
Ftps=3
RemoteDirectory=/htdocs/my%20site
Password=${maskBytes([0xff, 0, WINSCP_SECRET.length, 2, 9, 9, ...WINSCP_SECRET, 7, 7])}

[Sessions\\dev@staging.example]
HostName=staging.example
UserName=dev
PublicKeyFile=C:%5Ckeys%5Cstaging.ppk
`;

export const CYBERDUCK_FILE = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE plist PUBLIC "-//Apple//DTD PLIST 1.0//EN" "http://www.apple.com/DTDs/PropertyList-1.0.dtd">
<plist version="1.0">
<dict>
  <key>Protocol</key>
  <string>ftps</string>
  <key>Nickname</key>
  <string>Caf&#xE9; &#8211; photos</string>
  <key>Hostname</key>
  <string>photos.example</string>
  <key>Port</key>
  <string>21</string>
  <key>Username</key>
  <string>me</string>
  <key>Path</key>
  <string>/www</string>
  <key>Web URL</key>
  <string>https://photos.example</string>
  <key>Labels</key>
  <array><string>Personal</string></array>
</dict>
</plist>
`;
