import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { Suspense, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePlatform } from '@/platform';
import type { CameraHandle, CameraViewProps } from '@/platform/media';
import {
  getTint,
  playImpactHaptic,
  radii,
  SCREEN_MARGIN,
  showToast,
  Text,
  useBackButton,
} from '@/ui';

import { CAMERA_COLORS, ModeOption, RoundButton, Shutter } from './camera-controls';
import { RecordingTimer } from './recording-timer';

export type CameraSettings = Pick<CameraViewProps, 'mode' | 'facing' | 'flash' | 'isMuted'>;

/** A torch has no automatic setting. */
const NEXT_FLASH = {
  photo: { off: 'auto', auto: 'on', on: 'off' },
  video: { off: 'on', auto: 'on', on: 'off' },
} as const;

interface ViewfinderProps {
  settings: CameraSettings;
  onChangeSettings: (settings: CameraSettings) => void;
  onCapture: (path: string) => Promise<void>;
  onClose: () => void;
}

export function Viewfinder({ settings, onChangeSettings, onCapture, onClose }: ViewfinderProps) {
  const { mode, facing, flash, isMuted } = settings;
  const { media, lifecycle } = usePlatform();
  const { width, height } = useWindowDimensions();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');
  const isCapturing = status === 'capturing';
  const isRecording = isCapturing && mode === 'video';
  const isLandscape = width > height;
  const stopRecording = () => cameraRef.current?.stopRecording();

  useBackButton(isRecording, stopRecording);
  useEffect(() => {
    if (!isRecording) return;
    return lifecycle.subscribe(({ appState }) => {
      if (appState === 'background') cameraRef.current?.stopRecording();
    });
  }, [isRecording, lifecycle]);

  async function selectMode(newMode: CameraSettings['mode']) {
    if (newMode === mode) return;
    const isSilent = newMode === 'video' && !(await media.requestMicrophoneAccess());
    setStatus('starting');
    onChangeSettings({ ...settings, mode: newMode, flash: 'off', isMuted: isSilent });
  }

  async function startCapture() {
    const camera = cameraRef.current;
    if (!camera) return;
    playImpactHaptic();
    setStatus('capturing');
    try {
      await onCapture(await (mode === 'photo' ? camera.takePhoto() : camera.recordVideo()));
    } catch {
      const message = 'Check that the device has free space, then try again.';
      showToast({ tone: 'error', title: `Couldn't save the ${mode}`, message });
      setStatus('ready');
    }
  }

  let notice: string | undefined;
  if (flash === 'auto') notice = 'Flash auto';
  if (isMuted) notice = 'No sound: microphone access is off in Settings.';
  if (status === 'failed')
    notice = "The camera didn't start. Close other apps that use it, then open it again.";

  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <View style={[styles.bar, !isLandscape && styles.row]}>
        <RoundButton icon={X} label="Close camera" isDisabled={isCapturing} onPress={onClose} />
        <RoundButton
          icon={flash === 'off' ? ZapOff : Zap}
          label={`Flash ${flash}`}
          isActive={flash !== 'off'}
          onPress={() => onChangeSettings({ ...settings, flash: NEXT_FLASH[mode][flash] })}
        />
      </View>
      <View style={styles.preview}>
        <Suspense>
          {/* A new view for each mode reports when its capture session is ready. */}
          <media.CameraView
            key={mode}
            ref={cameraRef}
            {...settings}
            onReady={() => setStatus((current) => (current === 'capturing' ? current : 'ready'))}
            onError={() => setStatus('failed')}
          />
        </Suspense>
        {isRecording && <RecordingTimer />}
        {notice !== undefined && (
          <Text role="alert" variant="label" isCentered style={styles.notice}>
            {notice}
          </Text>
        )}
      </View>
      <View style={[styles.controls, isLandscape && styles.row]}>
        <View
          role="radiogroup"
          aria-label="Camera mode"
          style={[styles.modes, !isLandscape && styles.row]}
        >
          <ModeOption
            label="Photo"
            isChecked={mode === 'photo'}
            isDisabled={isCapturing}
            onPress={() => void selectMode('photo')}
          />
          <ModeOption
            label="Video"
            isChecked={mode === 'video'}
            isDisabled={isCapturing}
            onPress={() => void selectMode('video')}
          />
        </View>
        <View style={[styles.shutterBar, !isLandscape && styles.row]}>
          <View style={styles.fill} />
          <Shutter
            state={isRecording ? 'recording' : mode}
            isDisabled={status !== 'ready' && !isRecording}
            onPress={isRecording ? stopRecording : () => void startCapture()}
          />
          <View style={styles.flipArea}>
            <RoundButton
              icon={SwitchCamera}
              label={facing === 'back' ? 'Switch to front camera' : 'Switch to back camera'}
              isDisabled={isCapturing}
              onPress={() =>
                onChangeSettings({ ...settings, facing: facing === 'back' ? 'front' : 'back' })
              }
            />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  bar: { padding: 12, justifyContent: 'space-between' },
  preview: {
    flex: 1,
    padding: SCREEN_MARGIN,
    gap: 8,
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: CAMERA_COLORS.surface,
    overflow: 'hidden',
  },
  notice: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 8,
    overflow: 'hidden',
    color: CAMERA_COLORS.text,
    backgroundColor: getTint(CAMERA_COLORS.background, 0.8),
  },
  controls: { padding: 12, gap: 8 },
  modes: { alignItems: 'center', justifyContent: 'center' },
  shutterBar: { alignItems: 'center' },
  flipArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
