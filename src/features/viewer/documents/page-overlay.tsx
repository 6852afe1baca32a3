import { View } from 'react-native';

import { createStyles, FLOATING_SHADOW, HEADER_FONT_SCALE, Text, useIsTablet } from '@/ui';
import { FastScrollThumb } from '@/ui/fast-scroll-thumb';

import { LoadingView } from '../file/file-states';
import type { PagePosition } from './page-position';

interface PageOverlayProps {
  /** Undefined while the document loads. */
  position: PagePosition | undefined;
  /** Null hides the page number. */
  pageName: 'Page' | 'Slide' | null;
  onScroll: (fraction: number) => void;
}

/** The loading state, the page number and the tablet's thumb, above a paged document. */
export function PageOverlay({ position, pageName, onScroll }: PageOverlayProps) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  if (!position) return <LoadingView />;
  const { pageIndex, pageCount, fraction, isLong } = position;
  return (
    <>
      {pageName !== null && (
        <View style={styles.pill}>
          <Text variant="metadata" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
            {`${pageName} ${pageIndex + 1} of ${pageCount}`}
          </Text>
        </View>
      )}
      {isTablet && isLong && <FastScrollThumb fraction={fraction} onScroll={onScroll} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    position: 'absolute',
    bottom: 16,
    alignSelf: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 99,
    backgroundColor: colors.surfaceRaised,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
}));
