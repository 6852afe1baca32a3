import { getCachePath, pruneDownloadCache } from './download-cache';

const directories = { cache: '/cache' };

test('the oldest downloads beyond 300 MB are removed', async () => {
  const entries = [1, 5, 3, 2, 4].map((age) => ({ name: `70000000-0-${age}`, modifiedAt: -age }));
  const removePath = jest.fn();

  await pruneDownloadCache({
    directories,
    removePath,
    createDirectory() {},
    listDirectory: () => entries,
  });

  expect(removePath.mock.calls).toEqual([['/cache/viewer/70000000-0-5']]);
});

test('an undecodable byte of a remote name is replaced in the local name', () => {
  const path = getCachePath({ directories }, 'site', '/caf\udce9😀.pdf', {
    size: 1,
    modifiedAt: 2,
  });

  expect(path).toMatch(/\/caf_😀\.pdf$/u);
});
