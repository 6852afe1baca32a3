import * as v from 'valibot';

import type { Bookmark } from '@/store/schema/bookmarks';

import { ENCODING_LABELS } from './encodings';

export const MAX_NAME_LENGTH = 60;
const MAX_HOST_LENGTH = 253;
const MAX_TEXT_LENGTH = 1024;
const PORT_MESSAGE = 'Enter a port between 1 and 65535.';
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const HOST_NAME_PATTERN = /^[\w.-]+$/;
const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#:][^\s?#]*$/i;

/** The part of a bookmark that the user enters. */
export type SiteFields = Omit<
  Bookmark,
  'id' | 'credentialRef' | 'lastUsedAt' | 'resolvedStartPath'
>;
export type SiteErrors = Partial<Record<keyof SiteFields, string>>;

const ipv6Schema = v.pipe(v.string(), v.ipv6());

function isHostValid(host: string): boolean {
  // An IPv6 address may end in a zone, such as `%en0`.
  return HOST_NAME_PATTERN.test(host) || v.is(ipv6Schema, host.replace(/%\w+$/, ''));
}

const lineSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(MAX_TEXT_LENGTH, 'This is too long.'),
  v.check((text) => !/[\r\n\0]/.test(text), "This can't contain a line break."),
);

const labelSchema = v.pipe(
  lineSchema,
  v.check((text) => [...text].length <= MAX_NAME_LENGTH, 'Use at most 60 characters.'),
);

export const groupNameSchema = v.pipe(
  v.nullable(labelSchema),
  v.transform((name) => name || null),
);

const hostSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter the host, such as example.com.'),
  v.maxLength(MAX_HOST_LENGTH, 'This host is too long.'),
  v.check((host) => !SCHEME_PATTERN.test(host), 'Enter the host without a prefix such as ftp://.'),
  v.check((host) => !/\s/.test(host), "A host can't contain spaces."),
  v.check((host) => /^[!-~]*$/.test(host), 'Enter an international domain in its xn-- form.'),
  v.transform((host) => host.replace(/^\[(.*)\]$/, '$1')),
  v.check(isHostValid, 'Enter only a host name or an IP address.'),
);

const webRootUrlSchema = v.pipe(
  v.nullable(lineSchema),
  v.transform((url) => (url && !SCHEME_PATTERN.test(url) ? `https://${url}` : url || null)),
  v.check(
    (url) => url === null || WEB_URL_PATTERN.test(url),
    'Enter a web address, such as https://example.com.',
  ),
);

const siteFieldsSchema = v.object({
  name: v.pipe(labelSchema, v.nonEmpty('Enter a name.')),
  groupName: groupNameSchema,
  protocol: v.picklist(['ftp', 'ftps_explicit', 'ftps_implicit', 'sftp']),
  host: hostSchema,
  port: v.pipe(
    v.number(PORT_MESSAGE),
    v.integer(PORT_MESSAGE),
    v.minValue(1, PORT_MESSAGE),
    v.maxValue(65535, PORT_MESSAGE),
  ),
  username: lineSchema,
  authType: v.picklist(['password', 'key']),
  startPath: lineSchema,
  passive: v.boolean(),
  compression: v.boolean(),
  encoding: v.picklist(Object.keys(ENCODING_LABELS), "This text encoding isn't supported."),
  webRootUrl: webRootUrlSchema,
});

type NamedSite = Pick<SiteFields, 'name' | 'groupName'>;

function foldName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Names are compared without regard to case, within one group. */
export function isSiteNameTaken(site: NamedSite, otherSites: NamedSite[]): boolean {
  const groupName = site.groupName?.trim() || null;
  const name = foldName(site.name);
  return otherSites.some((other) => other.groupName === groupName && foldName(other.name) === name);
}

/** Returns the site's name, or the first free one of `name (1)`, `name (2)`, ... that fits. */
export function getUniqueSiteName(site: NamedSite, otherSites: NamedSite[]): string {
  let name = site.name;
  for (let index = 1; isSiteNameTaken({ ...site, name }, otherSites); index += 1) {
    const suffix = ` (${index})`;
    name = [...site.name].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
  }
  return name;
}

/** Returns the normalized fields, or one message for each invalid field. */
export function validateSite(
  input: SiteFields,
  otherSites: NamedSite[],
): { fields: SiteFields; errors?: undefined } | { fields?: undefined; errors: SiteErrors } {
  const result = v.safeParse(siteFieldsSchema, input, { abortPipeEarly: true });
  const errors: SiteErrors = {};
  for (const issue of result.issues ?? []) {
    errors[v.getDotPath(issue) as keyof SiteFields] = issue.message;
  }
  if (isSiteNameTaken(input, otherSites)) {
    errors.name ??= 'Another site in this folder has this name.';
  }
  // FTP has anonymous login; SSH does not.
  if (input.protocol === 'sftp' && input.username.trim() === '') {
    errors.username = 'Enter the username.';
  }
  return result.success && Object.keys(errors).length === 0
    ? { fields: result.output }
    : { errors };
}
