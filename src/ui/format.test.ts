import { formatByteCount, formatDate } from './format';

test.each([
  [0, '0 B'],
  [612, '612 B'],
  [8_100, '8.1 KB'],
  [41_000, '41 KB'],
  [999_900, '1 MB'],
  [1_900_000_000, '1.9 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

test.each([
  ['2027-01-11T09:38', 'Today, 09:38'],
  ['2027-01-10T18:02', 'Yesterday, 18:02'],
  ['2027-01-02T12:00', '2 Jan'],
  ['2026-11-04T12:00', '4 Nov 2026'],
])('formats %s as %s', (localTime, expected) => {
  expect(formatDate(Date.parse(localTime), Date.parse('2027-01-11T09:41'))).toBe(expected);
});
