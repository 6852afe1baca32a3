import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import {
  createStyles,
  darkTheme,
  FileTile,
  getTint,
  MIN_TOUCH_SIZE,
  radii,
  Text,
  Touchable,
} from '@/ui';

import type { UploadItem } from '../upload-item';

const GAP = 8;
const COLUMN_COUNT = 4;
/** With more items, part of the next one shows that the strip scrolls. */
const SCROLLING_COLUMN_COUNT = 4.4;
const MAX_TILE_SIZE = 104;
const MARK_COLOR = darkTheme.colors.text;

interface SelectionStripProps {
  items: UploadItem[];
  onRemove: (item: UploadItem) => void;
}

function ItemTile({
  item,
  size,
  onRemove,
}: {
  item: UploadItem;
  size: number;
  onRemove: () => void;
}) {
  const { name, kind, thumbnailUri } = item;
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <FileTile
        name={name}
        isDirectory={kind === 'directory'}
        thumbnailUri={thumbnailUri}
        size={thumbnailUri ? size : size * 0.42}
      />
      {!thumbnailUri && (
        <Text
          variant="badge"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {name}
        </Text>
      )}
      {kind === 'video' && !!thumbnailUri && (
        <View style={[styles.mark, styles.videoMark]}>
          <Play aria-hidden size={11} color={MARK_COLOR} fill={MARK_COLOR} />
        </View>
      )}
      <Touchable label={`Remove ${name}`} onPress={onRemove} style={styles.removeButton}>
        <View style={styles.mark}>
          <X aria-hidden size={12} strokeWidth={2.6} color={MARK_COLOR} />
        </View>
      </Touchable>
    </View>
  );
}

/** The list is the gesture handler's, because React Native's does not scroll in a sheet on Android. */
export function SelectionStrip({ items, onRemove }: SelectionStripProps) {
  const styles = useStyles();
  const [width, setWidth] = useState<number>();
  const columnCount = items.length > COLUMN_COUNT ? SCROLLING_COLUMN_COUNT : COLUMN_COUNT;
  const size = Math.min(((width ?? 358) + GAP) / columnCount - GAP, MAX_TILE_SIZE);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <FlatList
        horizontal
        data={items}
        keyExtractor={({ path }) => path}
        renderItem={({ item }) => (
          <ItemTile item={item} size={size} onRemove={() => onRemove(item)} />
        )}
        showsHorizontalScrollIndicator={false}
        windowSize={3}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  content: { gap: GAP },
  tile: {
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  name: { maxWidth: '100%', paddingHorizontal: 5, fontWeight: '500' },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    alignItems: 'flex-end',
  },
  mark: {
    width: 20,
    height: 20,
    borderRadius: 10,
    backgroundColor: getTint(darkTheme.colors.background, 0.6),
    alignItems: 'center',
    justifyContent: 'center',
  },
  videoMark: { position: 'absolute', left: 3, bottom: 3 },
}));
