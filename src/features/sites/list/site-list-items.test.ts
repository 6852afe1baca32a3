import { createSiteFields } from '../../../../test/support/site-fields';
import { createListItems, filterBookmarks, sortBookmarks } from './site-list-items';

const BOOKMARKS = [
  { name: 'Scratch', groupName: null },
  { name: 'shop 10', groupName: 'Clients' },
  { name: 'Portfolio', groupName: 'Personal', host: 'photos.example' },
  { name: 'Shop 2', groupName: 'Clients' },
].map((site) => ({ ...createSiteFields(site), id: site.name }));

test('groups and names are in natural order, with ungrouped sites last', () => {
  const items = createListItems(sortBookmarks(BOOKMARKS));
  expect(items.map((item) => item.title ?? item.bookmark.name)).toEqual([
    ...['Clients', 'Shop 2', 'shop 10'],
    ...['Personal', 'Portfolio'],
    ...['Other sites', 'Scratch'],
  ]);
});

test.each([
  ['PHOTOS', ['Portfolio']],
  [' clients  10 ', ['shop 10']],
  ['null', []],
])('the query %j finds %j', (query, expected) => {
  expect(filterBookmarks(BOOKMARKS, query).map(({ name }) => name)).toEqual(expected);
});
