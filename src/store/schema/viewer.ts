import { defineSetting } from '../definitions';

export const viewerWrapSetting = defineSetting('viewerWrap', true);
