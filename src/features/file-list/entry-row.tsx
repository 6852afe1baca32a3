import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';

import {
  CheckIndicator,
  createStyles,
  FileName,
  FileTile,
  formatByteCount,
  formatDate,
  getTint,
  Icon,
  IconButton,
  SCREEN_MARGIN,
  Text,
  TILE_ROW_INSET,
  Touchable,
  type ColorName,
  type IconComponent,
} from '@/ui';

import { isWorldWritable, type ListEntry } from './list-entry';

/** A small glyph before the row's menu button, such as the iCloud state. */
export interface EntryStatus {
  icon: IconComponent;
  color: ColorName;
  label: string;
}

interface EntryRowProps<Entry> {
  entry: Entry;
  hasColumns: boolean;
  isActive: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  thumbnailUri: string | undefined;
  status: EntryStatus | undefined;
  onPress: (entry: Entry) => void;
  onLongPress: (entry: Entry) => void;
  onShowActions: (entry: Entry) => void;
}

function formatSize({ type, size }: ListEntry): string {
  if (type === 'link') return 'Link';
  return type === 'dir' ? '' : formatByteCount(size);
}

function formatModifiedAt({ modifiedAt }: ListEntry): string {
  return modifiedAt === null ? '' : formatDate(modifiedAt);
}

/** Returns, for example, "3.4 KB · Today, 09:12". */
export function describeEntry(entry: ListEntry): string {
  return [formatSize(entry), formatModifiedAt(entry)].filter(Boolean).join(' · ');
}

/** Memoized, because a recycled row usually keeps its mode. */
const ModeLabel = memo(function ModeLabel({
  mode,
  isExposed,
}: {
  mode: string;
  isExposed: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={styles.mode}>
      {isExposed && <Icon icon={TriangleAlert} color="warning" size={13} strokeWidth={2} />}
      <Text
        variant="monoSmall"
        color={isExposed ? 'warning' : 'textSecondary'}
        maxFontSizeMultiplier={1.4}
      >
        {mode}
      </Text>
    </View>
  );
});

function EntryRowContent<Entry extends ListEntry>(props: EntryRowProps<Entry>) {
  const { entry, hasColumns, isSelected, status } = props;
  const styles = useStyles();
  const isDirectory = entry.type === 'dir';
  const isSelecting = isSelected !== undefined;
  const isExposed = isWorldWritable(entry);
  const details = describeEntry(entry);
  const hints = [
    isDirectory && 'Folder',
    details,
    entry.mode && `Permissions ${entry.mode}`,
    isExposed && 'Anyone can change it',
    status?.label,
  ];
  const metadataProps = { variant: 'metadata', color: 'textSecondary', numberOfLines: 1 } as const;

  return (
    <View style={[styles.row, (isSelected ?? props.isActive) && styles.highlightedRow]}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        label={entry.name}
        accessibilityHint={hints.filter(Boolean).join(', ')}
        aria-checked={isSelected}
        feedback="highlight"
        onPress={() => props.onPress(entry)}
        onLongPress={() => props.onLongPress(entry)}
        style={styles.content}
      >
        <View>
          <FileTile name={entry.name} isDirectory={isDirectory} thumbnailUri={props.thumbnailUri} />
          {entry.type === 'link' && (
            <View style={styles.linkMark}>
              <Icon icon={CornerUpRight} size={11} strokeWidth={2.4} />
            </View>
          )}
        </View>
        <View style={styles.texts}>
          <FileName name={entry.name} isDirectory={isDirectory} />
          {!hasColumns && details !== '' && <Text {...metadataProps}>{details}</Text>}
        </View>
        {hasColumns && (
          <>
            <Text {...metadataProps} style={styles.sizeColumn}>
              {formatSize(entry)}
            </Text>
            <Text {...metadataProps} style={styles.dateColumn}>
              {formatModifiedAt(entry)}
            </Text>
          </>
        )}
        {!!entry.mode && <ModeLabel mode={entry.mode} isExposed={isExposed} />}
        {status && <Icon icon={status.icon} color={status.color} size={18} />}
        {isSelecting && (
          <View style={styles.trailing}>
            <CheckIndicator isRound isChecked={isSelected} />
          </View>
        )}
      </Touchable>
      {!isSelecting && (
        <View style={styles.trailing}>
          <IconButton
            icon={Ellipsis}
            label={`Actions for ${entry.name}`}
            color="textSecondary"
            size={20}
            onPress={() => props.onShowActions(entry)}
          />
        </View>
      )}
      <View style={styles.separator} />
    </View>
  );
}

export const EntryRow = memo(EntryRowContent) as typeof EntryRowContent;

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row' },
  highlightedRow: { backgroundColor: getTint(colors.accent, 0.1) },
  content: {
    flex: 1,
    minHeight: 60,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 52,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1, gap: 2 },
  sizeColumn: { width: 72, textAlign: 'right' },
  dateColumn: { width: 132, textAlign: 'right' },
  mode: {
    minWidth: 42,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
  },
  trailing: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 6,
    width: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
  linkMark: {
    position: 'absolute',
    left: -3,
    bottom: -3,
    padding: 2,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  separator: {
    position: 'absolute',
    left: TILE_ROW_INSET,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.separator,
  },
}));
