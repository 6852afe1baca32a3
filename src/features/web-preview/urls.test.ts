import { getPublicUrl } from './public-url';
import { parseTypedUrl } from './typed-url';

const SITE = { webRootUrl: 'https://example.com/blog/', resolvedStartPath: '/var/www' };

test.each([
  ['/var/www', 'https://example.com/blog/'],
  ['/var/www/a/index.html', 'https://example.com/blog/a/index.html'],
  ['/var/www/a b#1?%.html', 'https://example.com/blog/a%20b%231%3F%25.html'],
  ['/var/www/é💀.html', 'https://example.com/blog/%C3%A9%F0%9F%92%80.html'],
  ['/var/www/caf\udce9.html', 'https://example.com/blog/caf%E9.html'],
  ['/var/www2/index.html', null],
])('the public URL of %j is %s', (path, expected) => {
  expect(getPublicUrl(SITE, path)).toBe(expected);
});

test('a site without a web root has no public URL', () => {
  expect(getPublicUrl({ ...SITE, webRootUrl: null }, '/var/www/index.html')).toBeNull();
});

test.each([
  [' example.org/a ', 'https://example.org/a'],
  ['example.org:8443', 'https://example.org:8443/'],
  ['http://example.org', 'http://example.org/'],
  ['192.0.2.1:8080/a', 'http://192.0.2.1:8080/a'],
  ['/about', 'https://example.com/about'],
  ['javascript:alert(1)', null],
  ['file:///data/secret', null],
  ['two words', null],
  ['', null],
])('the typed address %j is %s', (text, expected) => {
  expect(parseTypedUrl(text, 'https://example.com/blog/')).toBe(expected);
});
