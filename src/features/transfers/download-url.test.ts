import fc from 'fast-check';

import { getDownloadName, normalizeDownloadUrl } from './download-url';

test.each([
  ['example.com/a.zip', 'https://example.com/a.zip'],
  ['  http://example.com/a.zip\n', 'http://example.com/a.zip'],
  ['HTTPS://Example.com/a.zip#top', 'https://example.com/a.zip'],
  ['example.com:8443/a b.zip?v=1', 'https://example.com:8443/a%20b.zip?v=1'],
  ['//example.com/a.zip', 'https://example.com/a.zip'],
])('%j becomes %s', (text, expected) => {
  expect(normalizeDownloadUrl(text)).toBe(expected);
});

test.each([
  '',
  'two words',
  'file:///etc/hosts',
  'ftp://example.com/a.zip',
  'mailto:me@example.com',
  'http:/example.com',
  'https://user:secret@example.com/a.zip',
])('%j is not a download address', (text) => {
  expect(normalizeDownloadUrl(text)).toBeNull();
});

test.each([
  ['attachment; filename="report 2026.pdf"', 'report 2026.pdf'],
  ["attachment; filename=a.txt; filename*=UTF-8''men%C3%BC.txt", 'menü.txt'],
  ['attachment; filename="../../index.php"', 'index.php'],
  ['attachment; filename=C:\\Users\\a.txt', 'a.txt'],
  ['attachment; filename=".."', 'download'],
  ['inline', 'from-url.bin'],
])('the header %j gives the name %j', (header, expected) => {
  expect(
    getDownloadName('https://example.com/from-url.bin', { 'content-disposition': header }),
  ).toBe(expected);
});

test.each([
  ['https://example.com/files/caf%C3%A9.zip?token=1', 'application/zip', 'café.zip'],
  ['https://example.com/100%.txt', 'text/plain', '100%.txt'],
  ['https://example.com/a%2Fb.txt', 'text/plain', 'a_b.txt'],
  ['https://example.com/about/', 'text/html; charset=utf-8', 'about.html'],
  ['https://example.com/', 'text/html', 'example.com.html'],
])('%s of type %s is named %j', (url, contentType, expected) => {
  expect(getDownloadName(url, { 'content-type': contentType })).toBe(expected);
});

test('a long name is shortened before its extension', () => {
  expect(getDownloadName(`https://example.com/${'é'.repeat(300)}.zip`)).toBe(
    `${'é'.repeat(118)}.zip`,
  );
});

test('any header gives one valid path segment', () => {
  const isValidName = (filename) => {
    const headers = { 'content-disposition': `attachment; filename=${filename}` };
    const name = getDownloadName('https://example.com/a', headers);
    return !/^\.{0,2}$|[/\0]/.test(name) && Buffer.byteLength(name) <= 255;
  };

  fc.assert(fc.property(fc.string({ unit: 'binary', maxLength: 300 }), isValidName), { seed: 1 });
});
