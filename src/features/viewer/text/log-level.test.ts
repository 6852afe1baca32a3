import { getLogLevel } from './log-level';

test.each([
  ['[Mon Jan 04 09:12:27 2027] [php:error] PHP Fatal error: Failed opening', 'error'],
  ['[Mon Jan 04 09:12:27 2027] [proxy_fcgi:error] Got error PHP Warning: key', 'warning'],
  ['[Mon Jan 04 09:12:27 2027] [core:info] the error page was served', 'normal'],
  ['2027/01/04 09:12:27 [crit] 12#12: connect() failed', 'error'],
  ['[2027-01-04 09:12:27] production.WARNING: slow query', 'warning'],
  ['{"level":"error","msg":"timeout"}', 'error'],
  ['192.0.2.1 - - [04/Jan/2027] "GET / HTTP/1.1" 502 12', 'error'],
  ['192.0.2.1 - - [04/Jan/2027] "GET /a HTTP/2.0" 404 12', 'warning'],
  ['192.0.2.1 - - [04/Jan/2027] "GET /?error=1 HTTP/1.1" 200 500', 'normal'],
  ['reopened /var/log/error.log', 'normal'],
])('%s is %s', (line, expected) => {
  expect(getLogLevel(line)).toBe(expected);
});
