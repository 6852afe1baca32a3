import { Image } from 'expo-image';
import FileIcon from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileCode from 'lucide-react-native/icons/file-code';
import FileCog from 'lucide-react-native/icons/file-cog';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Folder from 'lucide-react-native/icons/folder';
import ImageIcon from 'lucide-react-native/icons/image';
import Music from 'lucide-react-native/icons/music';
import Presentation from 'lucide-react-native/icons/presentation';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sheet from 'lucide-react-native/icons/sheet';
import { useState } from 'react';

import { getExtension, getFileCategory, type FileCategory } from './file-category';
import type { IconComponent } from './icon';
import { radii, useTheme, type ColorName } from './theme';
import { Tile, TILE_SIZE } from './tile';

const MAX_LABEL_LENGTH = 4;

const CATEGORY_TILES: Record<FileCategory, { color: ColorName; icon: IconComponent }> = {
  code: { color: 'pink', icon: FileCode },
  config: { color: 'textSecondary', icon: FileCog },
  text: { color: 'textSecondary', icon: FileText },
  log: { color: 'textSecondary', icon: ScrollText },
  image: { color: 'success', icon: ImageIcon },
  pdf: { color: 'danger', icon: FileText },
  document: { color: 'accent', icon: FileText },
  spreadsheet: { color: 'success', icon: Sheet },
  presentation: { color: 'orange', icon: Presentation },
  video: { color: 'violet', icon: Film },
  audio: { color: 'pink', icon: Music },
  archive: { color: 'warning', icon: FileArchive },
  binary: { color: 'textSecondary', icon: FileIcon },
  unknown: { color: 'textSecondary', icon: FileIcon },
};

const EXTENSION_COLORS = new Map<string, ColorName>([
  ['html', 'orange'],
  ['htm', 'orange'],
  ['css', 'teal'],
  ['scss', 'teal'],
  ['js', 'warning'],
  ['mjs', 'warning'],
  ['json', 'warning'],
  ['ts', 'accent'],
  ['php', 'violet'],
  ['svg', 'success'],
]);

interface FileTileProps {
  name: string;
  isDirectory?: boolean;
  thumbnailUri?: string;
  size?: number;
}

export function FileTile({ name, isDirectory, thumbnailUri, size = TILE_SIZE }: FileTileProps) {
  const { colors } = useTheme();
  const [failedUri, setFailedUri] = useState<string>();
  if (isDirectory) return <Tile color="accent" icon={Folder} size={size} />;
  if (thumbnailUri !== undefined && thumbnailUri !== failedUri) {
    const shape = { width: size, height: size, borderRadius: radii.tile };
    return (
      <Image
        aria-hidden
        source={{ uri: thumbnailUri }}
        recyclingKey={thumbnailUri}
        cachePolicy="memory"
        onError={() => setFailedUri(thumbnailUri)}
        style={[shape, { backgroundColor: colors.surfaceMuted }]}
      />
    );
  }

  const category = getFileCategory(name);
  const extension = getExtension(name);
  const { color, icon } = CATEGORY_TILES[category];
  const hasLabel =
    (category === 'code' || category === 'pdf') && extension.length <= MAX_LABEL_LENGTH;
  return (
    <Tile
      color={EXTENSION_COLORS.get(extension) ?? color}
      icon={hasLabel ? undefined : icon}
      text={extension.toUpperCase()}
      size={size}
    />
  );
}
