import { defineSetting } from '../definitions';

export const autoLockSecSetting = defineSetting('autoLockSec', 60);
/** The transfer mode of new sites. */
export const defaultPassiveSetting = defineSetting('defaultPassive', true);
export const fontSizeSetting = defineSetting('fontSize', 14);
export const icloudSetting = defineSetting('icloud', false);
