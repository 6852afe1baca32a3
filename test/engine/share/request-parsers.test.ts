import { readCommand } from '@engine/share/ftp/command-reader';
import { readRequestHead } from '@engine/share/http/http-request';
import { encodeSegment, HttpError } from '@engine/share/http/http-response';
import { SocketReader } from '@engine/share/socket-io';
import fc from 'fast-check';

const RUN_OPTIONS = { seed: 7, numRuns: 200 };
const chunkSizeArbitrary = fc.integer({ min: 1, max: 40 });
const nameArbitrary = fc
  .string({ unit: 'binary', minLength: 1 })
  .filter((name) => !/[\r\n/]|^\.\.?$/.test(name));

function createReader(content, chunkSize) {
  const bytes = Uint8Array.from(Buffer.from(content));
  let offset = 0;
  return new SocketReader({
    async readBytes() {
      if (offset >= bytes.length) return undefined;
      offset += chunkSize;
      return bytes.slice(offset - chunkSize, offset).buffer;
    },
  });
}

test('reads the argument of an FTP command, however it is split', async () => {
  const property = fc.asyncProperty(nameArbitrary, chunkSizeArbitrary, async (name, chunkSize) => {
    const reader = createReader(`RETR ${name}\r\nQUIT\r\n`, chunkSize);
    expect(await readCommand(reader)).toEqual({ verb: 'RETR', argument: name });
    expect(await readCommand(reader)).toEqual({ verb: 'QUIT', argument: '' });
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('reads the path of an HTTP request, however it is split', async () => {
  const property = fc.asyncProperty(nameArbitrary, chunkSizeArbitrary, async (name, chunkSize) => {
    const reader = createReader(`GET /${encodeSegment(name)} HTTP/1.1\r\n\r\n`, chunkSize);
    expect((await readRequestHead(reader)).path).toBe(`/${name}`);
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('rejects a corrupted HTTP request only with an HttpError', async () => {
  const property = fc.asyncProperty(fc.array(fc.tuple(fc.nat(), fc.nat(255))), async (changes) => {
    const request = Buffer.from('PUT /a%20b?c HTTP/1.1\r\nHost: a\r\nContent-Length: 1\r\n\r\n');
    for (const [index, byte] of changes) request[index % request.length] = byte;
    const result = await readRequestHead(createReader(request, 16)).then(
      (head) => head === undefined || head.path.startsWith('/'),
      (error) => error instanceof HttpError,
    );
    expect(result).toBe(true);
  });
  await fc.assert(property, RUN_OPTIONS);
});
