import { defineSetting } from '../definitions';

export interface UploadOptions {
  /** The longest side of a photo. Null keeps the original size. */
  maxSidePx: number | null;
  /** 40 to 100. At 100, a JPEG is encoded again only when its pixels must change. */
  jpegQuality: number;
  compressesVideos: boolean;
}

/** "Remove location" is not stored: it is on at the start of every upload. */
export const uploadOptionsSetting = defineSetting<UploadOptions>('uploadOptions', {
  maxSidePx: null,
  jpegQuality: 100,
  compressesVideos: false,
});
