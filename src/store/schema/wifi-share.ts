import { defineSetting } from '../definitions';

/** The salted hash of the password that the user chose. When null, a generated one is used. */
export const sharePasswordHashSetting = defineSetting<string | null>('sharePasswordHash', null);
