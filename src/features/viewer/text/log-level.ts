export type LogLevel = 'error' | 'warning' | 'normal';

/** A line states its level near its start; later words belong to the message. */
const LEVEL_SEARCH_LENGTH = 160;
/** The status code after the quoted request of the Common Log Format. */
const HTTP_STATUS_PATTERN = /HTTP\/[\d.]+" (\d)\d\d /;
/** A level word that is not part of a path or a file name, as in `/logs/error.log`. */
const LEVEL_WORD_PATTERN =
  /(?:^|[^\w/-])(fatal|emerg|emergency|alert|crit|critical|severe|panic|error|err|exception|warn|warning|deprecated|notice|info|debug)(?![\w/-]|\.\w)/i;
/** Apache tags PHP's own level: `[php:error] ... PHP Warning:`. PHP's is the accurate one. */
const PHP_WARNING_PATTERN = /PHP (?:Warning|Notice|Deprecated):/;

const WARNING_WORDS = ['warn', 'warning', 'deprecated'];
const NORMAL_WORDS = ['notice', 'info', 'debug'];

export function getLogLevel(line: string): LogLevel {
  const statusClass = HTTP_STATUS_PATTERN.exec(line)?.[1];
  if (statusClass === '5') return 'error';
  if (statusClass === '4') return 'warning';
  if (statusClass !== undefined) return 'normal';
  if (PHP_WARNING_PATTERN.test(line)) return 'warning';

  const word = LEVEL_WORD_PATTERN.exec(line.slice(0, LEVEL_SEARCH_LENGTH))?.[1].toLowerCase();
  if (word === undefined || NORMAL_WORDS.includes(word)) return 'normal';
  return WARNING_WORDS.includes(word) ? 'warning' : 'error';
}
