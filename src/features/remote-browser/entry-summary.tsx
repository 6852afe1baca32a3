import type { RemoteEntry } from '@engine';

import { describeEntry } from '@/features/file-list';
import { FileSummary } from '@/ui';

/** SFTP and MLSD may give the owner as a number, which tells users nothing. */
const NUMERIC_ID_PATTERN = /^\d+$/;

/** The head of a sheet about one entry. */
export function EntrySummary({ entry }: { entry: RemoteEntry }) {
  const ownerName = NUMERIC_ID_PATTERN.test(entry.owner ?? '') ? null : entry.owner;
  const details = [describeEntry(entry), ownerName].filter(Boolean).join(' · ');
  return <FileSummary name={entry.name} isDirectory={entry.type === 'dir'} details={details} />;
}
