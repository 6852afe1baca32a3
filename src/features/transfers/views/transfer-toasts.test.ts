import { setStringAsync } from 'expo-clipboard';
import { createStore } from 'tinybase/store';

import { createAppStore } from '@/store/app-store';
import { bookmarksTable } from '@/store/schema/bookmarks';

import { createTransfer } from '../queue/transfer';
import { getBatchToast } from './transfer-toasts';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => new Promise(() => {})) }));

function getToast(webRootUrl, ...states) {
  const store = createAppStore(createStore(), async () => {});
  store.setRow(bookmarksTable, {
    id: 'site',
    resolvedStartPath: '/www',
    startPath: '/www',
    webRootUrl,
  });
  const batch = states.map((state, index) =>
    createTransfer({
      id: `${index}`,
      bookmarkId: 'site',
      direction: 'up',
      remotePath: `/www/photo ${index}.jpg`,
      localPath: '',
      state,
    }),
  );
  return getBatchToast(store, batch, () => {});
}

test('one tap copies the public URL of an upload', () => {
  getToast('https://bakery.example', 'done').action.onPress();

  expect(setStringAsync).toHaveBeenCalledWith('https://bakery.example/photo%200.jpg');
});

test('a site without a web root offers no URL', () => {
  expect(getToast(null, 'done').action).toBeUndefined();
});

test('a batch with failures counts them', () => {
  expect(getToast(null, 'done', 'failed', 'failed')).toMatchObject({
    tone: 'error',
    title: '2 of 3 transfers failed',
  });
});

test('a cancelled batch has no toast', () => {
  expect(getToast(null, 'cancelled')).toBeNull();
});
