import { EngineError } from '@engine';

import { describeError, getSuggestedProtocol } from './describe-error';

test("keeps the server's reply", () => {
  const error = new EngineError('login_refused', 'PASS failed', { serverReply: '530 No.' });
  expect(describeError(error)).toMatchObject({ title: 'Login refused', serverReply: '530 No.' });
});

test('names a full disk that the file system reports', () => {
  expect(describeError(new Error('ENOSPC: no space left')).title).toBe(
    'This device is out of space',
  );
});

test('shows nothing of an unknown error', () => {
  expect(JSON.stringify(describeError(new TypeError('secret is undefined')))).not.toContain(
    'secret',
  );
});

test('counts the failures of a recursive operation and names the first', () => {
  const failures = ['/www/a.php', '/www/b.php'].map((path) => ({
    path,
    code: 'permission_denied' as const,
  }));
  expect(
    describeError(new EngineError('partial_failure', '2 entries failed', { failures })),
  ).toMatchObject({
    title: '2 items failed',
    message: expect.stringContaining('a.php: Permission denied'),
  });
});

test.each([
  ['tls_mode_mismatch', 'ftps_explicit', 'ftps_implicit'],
  ['tls_mode_mismatch', 'ftps_implicit', 'ftps_explicit'],
  ['tls_required', 'ftp', 'ftps_explicit'],
  ['tls_unsupported', 'ftps_explicit', undefined],
  ['tls_failed', 'ftps_implicit', undefined],
] as const)('%s on %s suggests %s', (code, protocol, expected) => {
  expect(getSuggestedProtocol(new EngineError(code, code), protocol)).toBe(expected);
});
