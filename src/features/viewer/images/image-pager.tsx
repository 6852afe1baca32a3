import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { FileReference } from '@/features/navigation';
import type { Size } from '@/platform/image-editing';
import { createStyles, IconButton } from '@/ui';

import { Toolbar, ToolbarStatus } from '../toolbar';
import { ImagePage } from './image-page';
import { getSwipeStep } from './zoom-geometry';

const PAGE_GAP = 16;
const SWIPE_START_DISTANCE = 12;
/** The left edge stays free for the system's back gesture. */
const BACK_GESTURE_WIDTH = 24;
/** How far, in pages, the first and the last image can be pulled. */
const OVERSCROLL = 0.15;
const TURN_DURATION_MS = 220;

interface ImagePagerProps {
  files: FileReference[];
  index: number;
  onIndexChange: (index: number) => void;
  onCancel: () => void;
}

export function ImagePager({ files, index, onIndexChange, onCancel }: ImagePagerProps) {
  const styles = useStyles();
  const [viewport, setViewport] = useState<Size>();
  const [isZoomed, setIsZoomed] = useState(false);
  const [imageSizes, setImageSizes] = useState<Record<number, Size | null | undefined>>({});
  /** In pages, so that it stays valid when the width changes. */
  const position = useSharedValue(index);
  const stride = (viewport?.width ?? 0) + PAGE_GAP;
  const lastIndex = files.length - 1;

  function showPage(targetIndex: number) {
    const newIndex = Math.min(Math.max(targetIndex, 0), lastIndex);
    position.set(withTiming(newIndex, { duration: TURN_DURATION_MS }));
    setIsZoomed(false);
    onIndexChange(newIndex);
  }

  const swipe = Gesture.Pan()
    .enabled(!isZoomed && files.length > 1)
    .maxPointers(1)
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onUpdate(({ translationX }) => {
      const draggedPosition = index - translationX / stride;
      position.set(Math.min(Math.max(draggedPosition, -OVERSCROLL), lastIndex + OVERSCROLL));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const step = isCompleted ? getSwipeStep(translationX, velocityX, stride) : 0;
      scheduleOnRN(showPage, index + step);
    });
  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * stride }],
  }));

  // The neighbors wait for the current image, which should have the whole connection.
  const currentSize = imageSizes[index];
  const isMounted = (pageIndex: number) =>
    pageIndex === index || currentSize !== undefined || imageSizes[pageIndex] !== undefined;
  const pageIndexes = [index - 1, index, index + 1].filter(
    (pageIndex) => pageIndex >= 0 && pageIndex <= lastIndex && isMounted(pageIndex),
  );
  const details = [
    files.length > 1 && `${index + 1} of ${files.length}`,
    currentSize && `${currentSize.width} × ${currentSize.height}`,
  ];

  function renderPage(pageIndex: number, size: Size) {
    const isCurrent = pageIndex === index;
    return (
      <View
        key={pageIndex}
        aria-hidden={!isCurrent}
        style={[styles.page, size, { left: pageIndex * stride }]}
      >
        <ImagePage
          file={files[pageIndex]}
          isCurrent={isCurrent}
          viewport={size}
          isZoomed={isCurrent && isZoomed}
          onZoomChange={setIsZoomed}
          onLoad={(imageSize) => setImageSizes((sizes) => ({ ...sizes, [pageIndex]: imageSize }))}
          onCancel={onCancel}
        />
      </View>
    );
  }

  return (
    <>
      <GestureDetector gesture={swipe}>
        <View
          testID="image-stage"
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) =>
            setViewport({ width: layout.width, height: layout.height })
          }
          style={styles.stage}
        >
          <Animated.View style={[styles.strip, { width: files.length * stride }, stripStyle]}>
            {viewport && pageIndexes.map((pageIndex) => renderPage(pageIndex, viewport))}
          </Animated.View>
        </View>
      </GestureDetector>
      <Toolbar>
        {files.length > 1 && (
          <IconButton
            icon={ChevronLeft}
            label="Previous image"
            color="text"
            isDisabled={index === 0}
            onPress={() => showPage(index - 1)}
          />
        )}
        <ToolbarStatus>{details.filter(Boolean).join(' · ')}</ToolbarStatus>
        {files.length > 1 && (
          <IconButton
            icon={ChevronRight}
            label="Next image"
            color="text"
            isDisabled={index === lastIndex}
            onPress={() => showPage(index + 1)}
          />
        )}
      </Toolbar>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  strip: { position: 'absolute', top: 0, bottom: 0 },
  page: { position: 'absolute', top: 0 },
}));
