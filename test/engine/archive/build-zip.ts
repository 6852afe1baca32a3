// An independent ZIP writer whose fields a test can set to any value.
import zlib from 'node:zlib';

function packFields(...fields) {
  return Buffer.concat(
    fields.map(([byteCount, value]) => {
      const bytes = Buffer.alloc(byteCount);
      bytes.writeUIntLE(value, 0, byteCount);
      return bytes;
    }),
  );
}

export function buildUnicodePathField(storedName, unicodeName) {
  const name = Buffer.from(unicodeName);
  const header = packFields([2, 0x7075], [2, 5 + name.length], [1, 1], [4, zlib.crc32(storedName)]);
  return Buffer.concat([header, name]);
}

export function buildZip(entries) {
  const localParts = [];
  const centralParts = [];
  let offset = 0;
  for (const entry of entries) {
    const { content = '', method = 8, flags = 0, hostSystem = 3, mode = 0 } = entry;
    const name = Buffer.from(entry.name);
    const extra = entry.extra ?? Buffer.alloc(0);
    const data = entry.data ?? (method === 8 ? zlib.deflateRawSync(content) : Buffer.from(content));
    const common = packFields(
      [2, 20],
      [2, flags],
      [2, method],
      [4, 0],
      [4, entry.crc32 ?? zlib.crc32(content)],
      [4, data.length],
      [4, entry.size ?? Buffer.byteLength(content)],
      [2, name.length],
    );
    const local = Buffer.concat([
      packFields([4, 0x04034b50]),
      common,
      packFields([2, 0]),
      name,
      data,
    ]);
    localParts.push(local);
    centralParts.push(
      packFields([4, 0x02014b50], [1, 20], [1, hostSystem]),
      common,
      packFields([2, extra.length], [6, 0], [2, 0], [2, mode], [4, entry.headerOffset ?? offset]),
      name,
      extra,
    );
    offset += local.length;
  }
  const directory = Buffer.concat(centralParts);
  const count = entries.length & 0xffff;
  const endRecord = packFields(
    [4, 0x06054b50],
    [4, 0],
    [2, count],
    [2, count],
    [4, directory.length],
    [4, offset],
    [2, 0],
  );
  return Buffer.concat([Buffer.concat(localParts), directory, endRecord]);
}
