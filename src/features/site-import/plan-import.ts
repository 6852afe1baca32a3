import { normalizeEncoding } from '@exodus/bytes/encoding-lite.js';

import {
  getUniqueSiteName,
  MAX_NAME_LENGTH,
  PROTOCOLS,
  validateSite,
  type SiteFields,
} from '@/features/connections';

import type { SourceSite } from './formats/source-site';

export interface ImportCandidate {
  fields: SiteFields;
  password?: string;
  /** Says what was left out of the site. */
  note?: string;
  /** The same login is already bookmarked under this name, so it starts unselected. */
  isKnown: boolean;
}

export interface SkippedItem {
  name: string;
  reason: string;
}

export interface ImportPlan {
  candidates: ImportCandidate[];
  skippedItems: SkippedItem[];
}

function shortenLabel(label: string): string {
  return [...label.replace(/\s+/g, ' ').trim()].slice(0, MAX_NAME_LENGTH).join('');
}

function getNote({ usesKeyFile, isPasswordEncrypted, protocol }: SourceSite): string | undefined {
  if (usesKeyFile && protocol === 'sftp') return "Key file not included. You'll be asked for it.";
  if (isPasswordEncrypted) return "The other app encrypted the password. You'll be asked for it.";
  return undefined;
}

function convertSite(source: SourceSite): SiteFields | SkippedItem {
  const { protocol, host, port } = source;
  const name = shortenLabel(source.name || host) || 'Unnamed site';
  if (!protocol) return { name, reason: "Its protocol isn't FTP, FTPS or SFTP." };
  const input: SiteFields = {
    name,
    groupName: shortenLabel(source.groupPath.join(' / ')),
    protocol,
    host,
    port: port ? Number(port) : PROTOCOLS[protocol].defaultPort,
    username: source.username,
    authType: source.usesKeyFile && protocol === 'sftp' ? 'key' : 'password',
    startPath: source.startPath ?? '',
    passive: source.passive ?? true,
    compression: false,
    encoding: normalizeEncoding(source.encoding ?? 'utf-8') ?? '',
    webRootUrl: source.webRootUrl ?? null,
  };
  const { fields, errors } = validateSite(input, []);
  if (fields) return fields;
  const [[fieldName, message]] = Object.entries(errors);
  const isMissing = (fieldName === 'host' || fieldName === 'username') && input[fieldName] === '';
  return {
    name,
    reason: isMissing ? `It has no ${fieldName}.` : `A setting is invalid. ${message}`,
  };
}

function getNameKey({ name, groupName }: SiteFields): string {
  return JSON.stringify([groupName, name.normalize('NFC').toLowerCase()]);
}

function getLoginKey(site: SiteFields): string {
  return JSON.stringify([getNameKey(site), site.protocol, site.host, site.port, site.username]);
}

/** Validates `sources` and gives each one a name that is free in its group. */
export function planImport(sources: SourceSite[], existingSites: SiteFields[]): ImportPlan {
  const plan: ImportPlan = { candidates: [], skippedItems: [] };
  const knownLoginKeys = new Set(existingSites.map(getLoginKey));
  const takenNameKeys = new Set(existingSites.map(getNameKey));
  const namedSites = [...existingSites];

  for (const source of sources) {
    const site = convertSite(source);
    if ('reason' in site) {
      plan.skippedItems.push(site);
      continue;
    }
    const isNameTaken = takenNameKeys.has(getNameKey(site));
    const name = isNameTaken ? getUniqueSiteName(site, namedSites) : site.name;
    const fields = { ...site, name };
    const isKnown = knownLoginKeys.has(getLoginKey(site));
    namedSites.push(fields);
    takenNameKeys.add(getNameKey(fields));
    plan.candidates.push({
      fields,
      password: source.password,
      note: isKnown ? 'Already in your sites.' : getNote(source),
      isKnown,
    });
  }
  return plan;
}
