import { removeTransfers } from './remove-transfers';

test.each([
  ['a cancelled upload of a capture stays', { localRoot: 'privateData', state: 'cancelled' }, []],
  ['a finished upload of a capture is removed', { localRoot: 'privateData', state: 'done' }, ['a']],
  [
    'a failed upload from Local Files is removed',
    { localRoot: 'localFiles', state: 'failed' },
    ['a'],
  ],
])('without a confirmation, %s', async (_title, cells, expectedIds) => {
  const removedIds = [];
  const queue = { removeTransfers: (ids) => removedIds.push(...ids) };

  await removeTransfers(queue, { confirmAction: async () => false }, [{ id: 'a', ...cells }]);

  expect(removedIds).toEqual(expectedIds);
});
