import type { SiteFields } from '@/features/connections';
import type { FileSystem } from '@/platform';
import type { ExternalFile } from '@/platform/file-exchange';

import { readSites } from './formats/read-sites';
import type { SourceSite } from './formats/source-site';
import { planImport, type ImportPlan, type SkippedItem } from './plan-import';

const MAX_FILE_BYTE_COUNT = 5_000_000;
const MAX_SITE_COUNT = 2000;

/** Resolves with the file's sites, or with the reason why it has none. */
async function readFileSites(fileSystem: FileSystem, path: string): Promise<SourceSite[] | string> {
  const content = await fileSystem.readRange(path, 0, MAX_FILE_BYTE_COUNT + 1);
  if (content.length > MAX_FILE_BYTE_COUNT) return "It's larger than 5 MB.";
  let sites: SourceSite[];
  try {
    sites = readSites(content);
  } catch {
    // The parser's message can quote the file, which holds passwords.
    return 'The file is damaged or incomplete. Export it again.';
  }
  if (sites.length > MAX_SITE_COUNT) return 'It has more than 2,000 sites.';
  return sites.length > 0 ? sites : 'It has no FileZilla, WinSCP or Cyberduck sites.';
}

export async function readImportFiles(
  fileSystem: FileSystem,
  files: ExternalFile[],
  existingSites: SiteFields[],
): Promise<ImportPlan & { siteFiles: ExternalFile[] }> {
  const siteFiles: ExternalFile[] = [];
  const sources: SourceSite[] = [];
  const skippedFiles: SkippedItem[] = [];
  for (const file of files) {
    const result = await readFileSites(fileSystem, file.path);
    if (typeof result === 'string') {
      skippedFiles.push({ name: file.name, reason: result });
    } else {
      siteFiles.push(file);
      sources.push(...result);
    }
  }
  const { candidates, skippedItems } = planImport(sources, existingSites);
  return { candidates, skippedItems: [...skippedFiles, ...skippedItems], siteFiles };
}
