import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { readCyberduckSites } from './cyberduck';
import { readFileZillaSites } from './filezilla';
import type { SourceSite } from './source-site';
import { readWinScpSites } from './winscp';
import { findChild, parseXml } from './xml';

/** Recognizes the format by content. Throws for a damaged file; an unrelated one has no sites. */
export function readSites(content: Uint8Array): SourceSite[] {
  const text = legacyHookDecode(content, 'utf-8');
  if (!text.trimStart().startsWith('<')) return readWinScpSites(text);

  const xmlDocument = parseXml(text);
  const fileZillaRoot = findChild(xmlDocument, 'FileZilla3');
  if (fileZillaRoot) return readFileZillaSites(fileZillaRoot);
  const cyberduckRoot = findChild(xmlDocument, 'plist');
  return cyberduckRoot ? readCyberduckSites(cyberduckRoot) : [];
}
