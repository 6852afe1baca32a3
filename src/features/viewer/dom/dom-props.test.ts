import { createDomProps } from './dom-props';

test.each([
  ['file:///var/App.app/www.bundle/3f2a.html', 'other', true],
  ['file:///android_asset/www.bundle/3f2a.html', undefined, true],
  ['about:srcdoc', 'other', true],
  ['https://site.example/', 'other', false],
  ['file:///data/private/wp-config.php', 'other', false],
  ['tel:123', 'click', false],
])('navigating to %s by %s is allowed: %s', (url, navigationType, expected) => {
  const { onShouldStartLoadWithRequest } = createDomProps(() => {});

  expect(onShouldStartLoadWithRequest({ url, navigationType })).toBe(expected);
});
