export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

export type ImageFormat = 'jpeg' | 'png' | 'webp';

/** Applied in this order, after the file's own orientation. Lengths are whole pixels. */
export interface ImageTransform {
  /** Degrees clockwise: 0, 90, 180 or 270. */
  rotation?: number;
  crop?: Rect;
  size?: Size;
  format: ImageFormat;
  /** In 0..1. PNG ignores it. */
  quality: number;
}

export interface ImageEditing {
  /** Resolves with the size as displayed. Rejects when the file cannot be decoded. */
  getImageSize(path: string): Promise<Size>;
  /** Writes the result to `targetPath`, with its transparency and without metadata. */
  transformImage(sourcePath: string, targetPath: string, transform: ImageTransform): Promise<void>;
}
