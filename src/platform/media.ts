import type { ComponentType, Ref } from 'react';

import type { ExternalFile } from './file-exchange';

export type ImageFormat = 'jpeg' | 'png' | 'webp';

export interface ImageConversion {
  sourcePath: string;
  targetPath: string;
  format: ImageFormat;
  /** A larger image is scaled down to this longest side. Null keeps the size. */
  maxSidePx: number | null;
  /** 1 to 100. PNG ignores it. */
  quality: number;
}

export interface VideoCompression {
  sourcePath: string;
  /** Receives an MP4 file. */
  targetPath: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface CameraHandle {
  /** Resolves with the path of a private JPEG file. */
  takePhoto(): Promise<string>;
  /** Resolves with the path of a private video file when the recording ends. */
  recordVideo(): Promise<string>;
  stopRecording(): void;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  mode: 'photo' | 'video';
  facing: 'back' | 'front';
  /** In video mode, `on` lights the torch. */
  flash: 'off' | 'auto' | 'on';
  isMuted: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Media {
  hasCamera(): boolean;
  /** Each asks the user the first time, and resolves with false when access is denied. */
  requestCameraAccess(): Promise<boolean>;
  requestMicrophoneAccess(): Promise<boolean>;
  /** Opens the app's page in the system's settings. */
  openSettings(): Promise<void>;
  /** Fills its parent. It loads on first use, so it needs a Suspense ancestor. */
  CameraView: ComponentType<CameraViewProps>;
  /** Shows the system's picker. Resolves with an empty array when the user cancels. */
  pickFromLibrary(): Promise<ExternalFile[] | 'denied'>;
  /** Applies the orientation to the pixels. The output may carry the source's metadata. */
  convertImage(conversion: ImageConversion): Promise<void>;
  /** The output may carry the source's location. */
  compressVideo(compression: VideoCompression): Promise<void>;
  /** Resolves with the path of a private image of the first frame, or undefined without one. */
  createVideoThumbnail(path: string): Promise<string | undefined>;
}
