import { Image } from 'expo-image';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraViewProps, Media } from '@/platform/media';
import { showToast } from '@/ui';

import { pickFiles } from './pick-files';
import type { StandInContext } from './stand-in-context';

export function createMediaStandIn(context: StandInContext): Media {
  const { host, device } = context;
  const { fileSystem } = context.core;

  async function captureSample(mode: 'photo' | 'video') {
    const path = await fileSystem.createTemporaryPath(mode === 'photo' ? 'a.jpg' : 'a.mp4');
    await host.media.copyCameraSample(mode, path);
    return path;
  }

  function CameraView({ ref, onReady }: CameraViewProps) {
    const [uri, setUri] = useState<string>();
    const endRecording = useRef(() => {});
    useEffect(() => {
      void captureSample('photo').then((path) => setUri(fileSystem.getFileUri(path)));
    }, []);
    useEffect(() => {
      if (uri) onReady();
    }, [uri, onReady]);
    useImperativeHandle(ref, () => ({
      takePhoto: () => captureSample('photo'),
      async recordVideo() {
        await new Promise<void>((resolve) => (endRecording.current = resolve));
        return captureSample('video');
      },
      stopRecording: () => endRecording.current(),
    }));
    return <Image source={uri} style={StyleSheet.absoluteFill} />;
  }

  return {
    CameraView,
    hasCamera: () => device.getState().hasCamera,
    requestCameraAccess: () => Promise.resolve(device.getState().isCameraAllowed),
    requestMicrophoneAccess: () => Promise.resolve(true),
    openSettings() {
      showToast({ tone: 'info', title: 'A phone opens Settings here' });
      return Promise.resolve();
    },
    async pickFromLibrary() {
      if (!device.getState().isPhotoLibraryAllowed) return 'denied';
      return pickFiles(context, { allowsMultiple: true, accept: 'image/*,video/*' });
    },
    convertImage: (conversion) => host.media.convertImage(conversion),
    // Node has no video codec.
    compressVideo: ({ sourcePath, targetPath }) => fileSystem.copyFile(sourcePath, targetPath),
    createVideoThumbnail: () => Promise.resolve(undefined),
  };
}
