import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { Image as NativeImage, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/platform/image-editing';

import { LoadingView } from '../file/file-states';
import {
  clampZoom,
  getFittedSize,
  getPanLimit,
  NO_ZOOM,
  zoomAround,
  type Zoom,
} from './zoom-geometry';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 12;

interface ZoomableImageProps {
  uri: string;
  label: string;
  viewport: Size;
  /** The pager sets it from `onZoomChange`, and clears it when it shows another image. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  /** Receives the size in pixels, or null when the system cannot tell it. */
  onLoad: (size: Size | null) => void;
  onError: () => void;
}

export function ZoomableImage({
  uri,
  label,
  viewport,
  isZoomed,
  onZoomChange,
  ...props
}: ZoomableImageProps) {
  const [imageSize, setImageSize] = useState<Size>();
  const fitted = imageSize ? getFittedSize(imageSize, viewport) : viewport;
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const scale = useSharedValue(1);

  useEffect(() => {
    if (isZoomed) return;
    x.set(withTiming(0));
    y.set(withTiming(0));
    scale.set(withTiming(1));
  }, [isZoomed, x, y, scale]);

  function getZoom(): Zoom {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  }

  function setZoom(target: Zoom, isAnimated: boolean) {
    'worklet';
    const zoom = clampZoom(target, fitted, viewport);
    x.set(isAnimated ? withTiming(zoom.x) : zoom.x);
    y.set(isAnimated ? withTiming(zoom.y) : zoom.y);
    scale.set(isAnimated ? withTiming(zoom.scale) : zoom.scale);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX, y: focalY };
      setZoom(zoomAround(getZoom(), scale.get() * scaleChange, focus, viewport), false);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      setZoom({ x: x.get() + changeX, y: y.get() + changeY, scale: scale.get() }, false);
    })
    .onEnd(({ velocityX, velocityY }) => {
      const limit = getPanLimit(scale.get(), fitted, viewport);
      x.set(withDecay({ velocity: velocityX, clamp: [-limit.x, limit.x] }));
      y.set(withDecay({ velocity: velocityY, clamp: [-limit.y, limit.y] }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((focus) => {
      if (!isZoomed) setZoom(zoomAround(NO_ZOOM, DOUBLE_TAP_SCALE, focus, viewport), true);
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const transform = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  // On Android, expo-image reports the size of its downscaled bitmap rather than the file's.
  function handleLoad({ width, height }: Size) {
    if (imageSize) return;
    setImageSize({ width, height });
    NativeImage.getSize(
      uri,
      (fileWidth, fileHeight) => props.onLoad({ width: fileWidth, height: fileHeight }),
      () => props.onLoad(null),
    );
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[fitted, styles.image, !imageSize && styles.hidden, transform]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={!isZoomed}
            onLoad={({ source }) => handleLoad(source)}
            onError={props.onError}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        {!imageSize && <LoadingView />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
