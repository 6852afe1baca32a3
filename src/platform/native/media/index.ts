import { splitExtension } from '@engine';
import { hasCamera } from '@modules/system-services';
import type { ImagePickerAsset } from 'expo-image-picker';
import { lazy } from 'react';
import { Linking } from 'react-native';

import type { Media } from '../../media';
import type { CorePlatform } from '../../platform';
import { convertPathToUri, convertUriToPath } from '../file-uri';
import { compressVideo } from './compress-video';
import { convertImage } from './convert-image';

const CameraView = lazy(() => import('./camera-view'));

/** iOS names the edited version of every photo or video FullSizeRender. */
const GENERIC_STEM = 'FullSizeRender';

function getAssetName({ fileName, type, uri }: ImagePickerAsset): string {
  const name = fileName?.replaceAll('/', '-');
  if (name && splitExtension(name).stem !== GENERIC_STEM) return name;
  return (type === 'video' ? 'video' : 'photo') + splitExtension(uri).extension;
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');
}

export function createNativeMedia({ fileSystem, runSystemDialog }: CorePlatform): Media {
  /** The libraries write to the system's cache, which the system may empty at any time. */
  async function takeFile(uri: string, name: string) {
    const path = await fileSystem.createTemporaryPath(name);
    await fileSystem.renamePath(convertUriToPath(uri), path);
    return { name, path };
  }

  /** The system's picker runs outside the app, so the app asks for no access to the library. */
  async function pickAssets() {
    const picker = await import('expo-image-picker');
    const { assets } = await runSystemDialog(() =>
      picker.launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        // With these two options the picker copies the original instead of encoding it again.
        quality: 1,
        preferredAssetRepresentationMode:
          picker.UIImagePickerPreferredAssetRepresentationMode.Current,
        shouldDownloadFromNetwork: true,
      }),
    );
    return assets ?? [];
  }

  return {
    hasCamera,
    CameraView,
    async requestCameraAccess() {
      const { Camera } = await import('expo-camera');
      return (await runSystemDialog(() => Camera.requestCameraPermissionsAsync())).granted;
    },
    async requestMicrophoneAccess() {
      const { Camera } = await import('expo-camera');
      return (await runSystemDialog(() => Camera.requestMicrophonePermissionsAsync())).granted;
    },
    openSettings: () => Linking.openSettings(),
    async pickFromLibrary() {
      try {
        const assets = await pickAssets();
        return await Promise.all(assets.map((asset) => takeFile(asset.uri, getAssetName(asset))));
      } catch (error) {
        if (isPermissionError(error)) return 'denied';
        throw error;
      }
    },
    convertImage: (conversion) => convertImage(fileSystem, conversion),
    compressVideo: (compression) => compressVideo(fileSystem, compression),
    async createVideoThumbnail(path) {
      const compressor = await import('react-native-compressor');
      const thumbnail = await compressor.createVideoThumbnail(convertPathToUri(path));
      return (await takeFile(thumbnail.path, 'thumbnail.jpg')).path;
    },
  };
}
