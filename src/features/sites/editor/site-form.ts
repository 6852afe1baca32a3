import { PROTOCOLS, validateSite, type SiteErrors, type SiteFields } from '@/features/connections';
import type { Credential, NamedKeyPair } from '@/features/master-password';
import type { Bookmark } from '@/store/schema/bookmarks';

import { parseServerAddress } from './server-address';

/** The Site Editor's values as the user typed them. Stored secrets are never copied into it. */
export interface SiteForm extends Omit<SiteFields, 'groupName' | 'port' | 'webRootUrl'> {
  groupName: string;
  /** Blank means the protocol's default. */
  port: string;
  webRootUrl: string;
  /** Null keeps the stored password. Blank means that the site has none. */
  password: string | null;
  /** Null keeps the stored key. */
  key: NamedKeyPair | null;
}

export type SiteFormErrors = SiteErrors & { key?: string; password?: string };

export function createBlankForm(passive: boolean): SiteForm {
  return {
    name: '',
    groupName: '',
    protocol: 'sftp',
    host: '',
    port: '',
    username: '',
    authType: 'password',
    password: '',
    key: null,
    startPath: '',
    webRootUrl: '',
    passive,
    compression: false,
    encoding: 'utf-8',
  };
}

export function createBookmarkForm(bookmark: Bookmark): SiteForm {
  const { name, protocol, host, port, username, authType, startPath } = bookmark;
  return {
    name,
    groupName: bookmark.groupName ?? '',
    protocol,
    host,
    port: port === PROTOCOLS[protocol].defaultPort ? '' : `${port}`,
    username,
    authType,
    password: null,
    key: null,
    startPath,
    webRootUrl: bookmark.webRootUrl ?? '',
    passive: bookmark.passive,
    compression: bookmark.compression,
    encoding: bookmark.encoding,
  };
}

/** Moves the parts of an address in `form.host` to their own fields. */
export function splitHost(form: SiteForm): SiteForm {
  const address = parseServerAddress(form.host);
  if (!address) return form;
  // `ftp://` is also the scheme of explicit TLS, so it never downgrades that choice.
  const keepsTls = address.protocol === 'ftp' && form.protocol === 'ftps_explicit';
  return {
    ...form,
    host: address.host,
    protocol: keepsTls ? form.protocol : (address.protocol ?? form.protocol),
    port: address.port ?? (address.protocol ? '' : form.port),
    username: address.username ?? form.username,
    password: address.password ?? form.password,
    startPath: address.path ?? form.startPath,
  };
}

export function getPort(form: SiteForm): number {
  const text = form.port.trim();
  if (text === '') return PROTOCOLS[form.protocol].defaultPort;
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

export function isKeyLogin(form: SiteForm): boolean {
  return form.protocol === 'sftp' && form.authType === 'key';
}

export function validateForm(
  form: SiteForm,
  otherSites: Bookmark[],
  hasStoredKey: boolean,
): { fields?: SiteFields; errors: SiteFormErrors } {
  const authType = isKeyLogin(form) ? 'key' : 'password';
  const result = validateSite({ ...form, port: getPort(form), authType }, otherSites);
  const errors: SiteFormErrors = { ...result.errors };
  if (isKeyLogin(form) && !form.key && !hasStoredKey) errors.key = 'Add a private key.';
  return Object.keys(errors).length === 0 ? { fields: result.fields, errors } : { errors };
}

/** Returns null when the site has neither a password nor a key. */
export function mergeCredential(form: SiteForm, stored: Credential | undefined): Credential | null {
  const password = form.password === null ? stored?.password : form.password || undefined;
  const key = form.key ?? stored?.key;
  return password === undefined && key === undefined ? null : { password, key };
}
