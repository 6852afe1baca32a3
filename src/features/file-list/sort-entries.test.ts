import { filterEntries, indexEntries, sortEntries } from './sort-entries';

function createEntry(name, fields = {}) {
  return { name, type: 'file', size: 0, modifiedAt: 0, ...fields };
}

function getSortedNames(entries, key, isAscending = true) {
  return sortEntries(indexEntries(entries), { key, isAscending }).map(({ entry }) => entry.name);
}

test.each([
  ['numbers by value', ['page2.html', 'page10.html']],
  ['without regard to case', ['about.html', 'Blog.html', 'contact.html']],
  ['accented letters with their base letter', ['école', 'fable', 'zebra']],
  ['a prefix before the longer name', ['app', 'app.js']],
])('sorts %s', (_title, expectedNames) => {
  const entries = [...expectedNames].reverse().map((name) => createEntry(name));

  expect(getSortedNames(entries, 'name')).toEqual(expectedNames);
});

test('keeps directories first in descending order', () => {
  const entries = [createEntry('z.txt'), createEntry('assets', { type: 'dir' })];

  expect(getSortedNames(entries, 'name', false)).toEqual(['assets', 'z.txt']);
});

test.each([
  ['size', 'size'],
  ['date', 'modifiedAt'],
])('sorts by %s, then by name', (key, field) => {
  const entries = [createEntry('b'), createEntry('a'), createEntry('c', { [field]: 5 })];

  expect(getSortedNames(entries, key, false)).toEqual(['c', 'a', 'b']);
});

test('filters without regard to case, accents or surrounding spaces', () => {
  const entries = indexEntries([createEntry('Café menu.pdf'), createEntry('index.html')]);

  expect(filterEntries(entries, ' CAFE ')).toEqual([createEntry('Café menu.pdf')]);
});
