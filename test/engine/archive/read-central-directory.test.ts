import { EngineError } from '@engine';
import { planExtraction } from '@engine/archive/plan-extraction';
import { readCentralDirectory, readDataOffset } from '@engine/archive/read-central-directory';
import { encodeCentralHeaders, encodeEndRecords } from '@engine/archive/zip-records';
import fc from 'fast-check';

import { buildZip } from './build-zip';

const RUN_OPTIONS = { seed: 7, numRuns: 300 };

/** Reads a file that holds `startOffset` zero bytes followed by `bytes`. */
function createReader(bytes, startOffset = 0) {
  return {
    async readBytes(offset, byteCount) {
      const zeros = new Uint8Array(Math.max(startOffset - offset, 0));
      const content = bytes.subarray(Math.max(offset - startOffset, 0));
      const size = Math.min(byteCount, zeros.length + content.length);
      return Uint8Array.from(Buffer.concat([zeros, content], size)).buffer;
    },
  };
}

const readEntries = (archive) => readCentralDirectory(createReader(archive), archive.length);

const entriesArbitrary = fc.array(
  fc.record({
    name: fc.string({ unit: 'grapheme', minLength: 1 }),
    content: fc.string(),
    method: fc.constantFrom(0, 8),
  }),
  { minLength: 1 },
);

test('reads the name and size of every entry', async () => {
  const property = fc.asyncProperty(entriesArbitrary, async (entries) => {
    expect(await readEntries(buildZip(entries))).toMatchObject(
      entries.map(({ name, content }) => ({ name, size: Buffer.byteLength(content) })),
    );
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('rejects a corrupted archive only with an EngineError', async () => {
  const changesArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1 });
  const property = fc.asyncProperty(
    entriesArbitrary,
    changesArbitrary,
    async (entries, changes) => {
      const archive = buildZip(entries);
      for (const [index, byte] of changes) archive[index % archive.length] = byte;
      try {
        for (const entry of await readEntries(archive)) {
          const dataOffset = await readDataOffset(createReader(archive), entry);
          expect(dataOffset + entry.compressedSize).toBeLessThanOrEqual(archive.length);
        }
      } catch (error) {
        expect(error).toBeInstanceOf(EngineError);
      }
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});

test('plans no path outside the output directory', () => {
  const nameArbitrary = fc.string({ unit: fc.constantFrom('..', '.', '/', 'a', 'C:', '\\') });
  const property = fc.property(nameArbitrary, (name) => {
    let plan;
    try {
      plan = planExtraction([{ name, method: 0 }]);
    } catch (error) {
      expect(error.code).toBe('archive_unsafe_path');
      return;
    }
    for (const path of [...plan.directoryPaths, ...plan.files.map((file) => file.path)]) {
      expect(path).not.toMatch(/(^|\/)\.{0,2}(\/|$)/);
    }
  });
  fc.assert(property, RUN_OPTIONS);
});

test('reads a central directory that spans many chunks', async () => {
  const names = Array.from({ length: 5000 }, (_, index) => `directory/file-${index}.txt`);
  const entries = await readEntries(buildZip(names.map((name) => ({ name, method: 0 }))));
  expect(entries.map((entry) => entry.name)).toEqual(names);
});

test('reads sizes and offsets above 4 GB from the Zip64 records of the writer', async () => {
  const values = { size: 6e9, compressedSize: 5e9, headerOffset: 7e9 };
  const directoryOffset = 13e9;
  const headers = encodeCentralHeaders([
    { ...values, nameBytes: Buffer.from('a.mov'), modifiedAt: 0, method: 8, crc32: 0 },
  ]);
  const tail = Buffer.concat([headers, encodeEndRecords(1, directoryOffset, headers.length)]);
  const reader = createReader(tail, directoryOffset);
  expect(await readCentralDirectory(reader, directoryOffset + tail.length)).toMatchObject([values]);
});
