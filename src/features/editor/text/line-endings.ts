import { Text, type ChangeSet } from '@codemirror/state';

import { applyHunks, getHunks, type Hunk } from './line-diff';

// CodeMirror's `Text` has no line endings, so they are recorded here and put back on saving.

const LINE_BREAK = /\r\n?|\n/g;

interface LineEndings {
  /** The most frequent ending, which new lines get. */
  dominant: string;
  /** The ending of each line but the last. Null when all are `dominant`. */
  mixed: string[] | null;
}

export function parseContent(content: string): { text: Text; lineEndings: LineEndings } {
  if (!content.includes('\r')) {
    return { text: Text.of(content.split('\n')), lineEndings: { dominant: '\n', mixed: null } };
  }
  const endings: string[] = content.match(LINE_BREAK) ?? [];
  const counts: Record<string, number> = { '\n': 0, '\r\n': 0, '\r': 0 };
  for (const ending of endings) counts[ending] += 1;
  const [dominant] = Object.keys(counts).sort((left, right) => counts[right] - counts[left]);
  const isMixed = counts[dominant] < endings.length;
  return {
    text: Text.of(content.split(isMixed ? LINE_BREAK : dominant)),
    lineEndings: { dominant, mixed: isMixed ? endings : null },
  };
}

/** Returns the text before each line break in `text`. */
function getTerminatedLines(text: Text): string[] {
  return text.toJSON().slice(0, -1);
}

/** Returns the endings of the text that `changes` make of `oldText`. */
export function mapLineEndings(
  lineEndings: LineEndings,
  oldText: Text,
  changes: ChangeSet[],
): LineEndings {
  const { dominant, mixed } = lineEndings;
  if (!mixed || changes.length === 0) return lineEndings;

  const endingHunks: Hunk[] = [];
  const composedChanges = changes.reduce((composed, next) => composed.compose(next));
  composedChanges.iterChanges((oldFrom, oldTo, _newFrom, _newTo, inserted) => {
    const firstLineIndex = oldText.lineAt(oldFrom).number - 1;
    // An undone deletion composes to a replacement, whose unchanged lines must keep their endings.
    const removedLines = getTerminatedLines(oldText.slice(oldFrom, oldTo));
    for (const hunk of getHunks(removedLines, getTerminatedLines(inserted))) {
      const startIndex = firstLineIndex + hunk.startIndex;
      const endIndex = firstLineIndex + hunk.endIndex;
      const replacedEndings = mixed.slice(startIndex, endIndex);
      const lines = hunk.lines.map((_line, offset) => replacedEndings[offset] ?? dominant);
      endingHunks.push({ startIndex, endIndex, lines });
    }
  });
  return { dominant, mixed: applyHunks(mixed, endingHunks) };
}

export function serializeText(text: Text, { dominant, mixed }: LineEndings): string {
  const lines = text.toJSON();
  if (!mixed) return lines.join(dominant);
  return lines
    .map((line, index) => {
      // CR, an empty line and LF would be read back as one CRLF.
      const wouldJoin = line === '' && mixed[index - 1] === '\r' && mixed[index] === '\n';
      return line + (wouldJoin ? '\r\n' : (mixed[index] ?? ''));
    })
    .join('');
}
