import { getViewerKind } from './viewer-kind';

test.each([
  ['access.log.1', 2e9, false, 'log'],
  ['dump.sql', 2e9, false, 'text'],
  ['Orders.XLSX', 1e6, false, 'spreadsheet'],
  ['orders.xlsx', 1e8, false, 'too_large'],
  ['orders.csv', 1e8, false, 'text'],
  ['letter.doc', 1e6, true, 'system'],
  ['letter.doc', 1e6, false, 'unsupported'],
  ['backup.tar', 1e6, true, 'unsupported'],
])('%s of %d bytes, with a system renderer %s, is %s', (name, size, hasRenderer, expected) => {
  expect(getViewerKind(name, size, hasRenderer)).toBe(expected);
});
