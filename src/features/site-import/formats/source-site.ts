import type { Protocol } from '@engine';

/** One site as another app stored it, before validation. Absent fields take their defaults. */
export interface SourceSite {
  name?: string;
  /** Outermost first. */
  groupPath: string[];
  /** Undefined when this app does not speak the site's protocol. */
  protocol: Protocol | undefined;
  host: string;
  port?: string;
  username: string;
  password?: string;
  isPasswordEncrypted?: boolean;
  usesKeyFile?: boolean;
  startPath?: string;
  passive?: boolean;
  /** A label of the WHATWG Encoding Standard, such as `latin1`. */
  encoding?: string;
  webRootUrl?: string;
}
