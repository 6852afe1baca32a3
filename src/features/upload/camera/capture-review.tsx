import { Image } from 'expo-image';
import { Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '@/platform';
import type { ExternalFile } from '@/platform/file-exchange';
import { MAX_CONTENT_WIDTH, radii, SCREEN_MARGIN, Text, Touchable } from '@/ui';

import { CAMERA_COLORS } from './camera-controls';

export interface Capture extends ExternalFile {
  mode: 'photo' | 'video';
}

interface CaptureReviewProps {
  capture: Capture;
  onRetake: () => void;
  onAccept: () => void;
}

function VideoReview({ uri }: { uri: string }) {
  const { viewers } = usePlatform();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <Text isCentered style={styles.lightText}>
        This video was saved, but it can&apos;t be played here.
      </Text>
    );
  }
  return (
    <Suspense>
      <viewers.MediaPlayer uri={uri} hasControls onError={() => setHasFailed(true)} />
    </Suspense>
  );
}

export function CaptureReview({ capture, onRetake, onAccept }: CaptureReviewProps) {
  const uri = usePlatform().fileSystem.getFileUri(capture.path);
  const acceptLabel = `Use ${capture.mode}`;
  return (
    <>
      <View style={styles.content}>
        {capture.mode === 'video' ? (
          <VideoReview uri={uri} />
        ) : (
          <Image
            source={{ uri }}
            alt="Your photo"
            contentFit="contain"
            cachePolicy="none"
            style={styles.content}
          />
        )}
      </View>
      <View style={styles.actions}>
        <Touchable label="Retake" onPress={onRetake} style={styles.action}>
          <Text variant="bodyStrong" isCentered style={styles.lightText}>
            Retake
          </Text>
        </Touchable>
        <Touchable
          label={acceptLabel}
          onPress={onAccept}
          style={[styles.action, styles.primaryAction]}
        >
          <Text variant="bodyStrong" isCentered style={styles.darkText}>
            {acceptLabel}
          </Text>
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center' },
  actions: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: SCREEN_MARGIN,
    flexDirection: 'row',
    gap: 12,
  },
  action: {
    flex: 1,
    minHeight: 50,
    padding: 8,
    borderRadius: radii.button,
    backgroundColor: CAMERA_COLORS.surfaceMuted,
    justifyContent: 'center',
  },
  primaryAction: { backgroundColor: CAMERA_COLORS.accent },
  lightText: { color: CAMERA_COLORS.text },
  darkText: { color: CAMERA_COLORS.onAccent },
});
