import { ENCODING_LABELS } from '@/features/connections';

/** A file can also use encodings that a server's file names cannot. */
export const FILE_ENCODING_LABELS: Record<string, string> = {
  ...ENCODING_LABELS,
  macintosh: 'Western (Mac Roman)',
  'utf-16le': 'Unicode (UTF-16 LE)',
  'utf-16be': 'Unicode (UTF-16 BE)',
};

/** Returns "Windows-1252" for the label "Western (Windows-1252)". */
export function getEncodingName(encoding: string): string {
  const label = FILE_ENCODING_LABELS[encoding] ?? encoding;
  return /\((.+)\)/.exec(label)?.[1] ?? label;
}
