import { CameraView as ExpoCameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraViewProps } from '../../media';
import { convertUriToPath } from '../file-uri';

const PHOTO_QUALITY = 0.92;

function getCapturePath(capture: { uri: string } | undefined): string {
  if (!capture) throw new Error('the camera returned no file');
  return convertUriToPath(capture.uri);
}

export default function CameraView(props: CameraViewProps) {
  const { ref, mode, facing, flash, isMuted, onReady, onError } = props;
  const cameraRef = useRef<ExpoCameraView>(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () =>
      getCapturePath(await cameraRef.current?.takePictureAsync({ quality: PHOTO_QUALITY })),
    recordVideo: async () => getCapturePath(await cameraRef.current?.recordAsync()),
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  return (
    <ExpoCameraView
      ref={cameraRef}
      mode={mode === 'photo' ? 'picture' : 'video'}
      facing={facing}
      flash={mode === 'photo' ? flash : 'off'}
      enableTorch={mode === 'video' && flash === 'on'}
      mute={isMuted}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
