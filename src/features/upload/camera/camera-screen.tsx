import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useErrorToast } from '@/features/connections';
import { useNavigator } from '@/features/navigation';
import { usePlatform } from '@/platform';
import { useBackButton, useDialogs } from '@/ui';

import { CAMERA_COLORS } from './camera-controls';
import { finishCapture, getCaptureName } from './capture-request';
import { CaptureReview, type Capture } from './capture-review';
import { Viewfinder, type CameraSettings } from './viewfinder';

const INITIAL_SETTINGS: CameraSettings = {
  mode: 'photo',
  facing: 'back',
  flash: 'off',
  isMuted: false,
};

export function CameraScreen() {
  const { fileSystem } = usePlatform();
  const navigator = useNavigator();
  const dialogs = useDialogs();
  const showError = useErrorToast();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [settings, setSettings] = useState(INITIAL_SETTINGS);
  const [capture, setCapture] = useState<Capture>();

  useEffect(() => () => finishCapture(undefined), []);

  /** The camera writes to the system's cache, which the system may empty at any time. */
  async function reviewCapture(cameraPath: string) {
    const name = getCaptureName(settings.mode, cameraPath, new Date());
    const path = await fileSystem.createTemporaryPath(name);
    await fileSystem.renamePath(cameraPath, path);
    setCapture({ name, path, mode: settings.mode });
  }

  function discardCapture() {
    if (capture) fileSystem.removePath(capture.path).catch(showError);
    setCapture(undefined);
  }

  async function confirmRetake() {
    const options = { title: `Discard this ${settings.mode}?`, confirmLabel: 'Discard' };
    if (await dialogs.confirmAction({ ...options, isDestructive: true })) discardCapture();
  }

  useBackButton(capture !== undefined, () => void confirmRetake());

  function acceptCapture({ name, path }: Capture) {
    finishCapture({ name, path });
    navigator.goBack();
  }

  const safeArea = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[styles.screen, safeArea]}>
      {/* A swipe back would lose a recording or a capture without a question. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <StatusBar style="light" />
      {capture ? (
        <CaptureReview
          capture={capture}
          onRetake={discardCapture}
          onAccept={() => acceptCapture(capture)}
        />
      ) : (
        <Viewfinder
          settings={settings}
          onChangeSettings={setSettings}
          onCapture={reviewCapture}
          onClose={() => navigator.goBack()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: CAMERA_COLORS.background },
});
