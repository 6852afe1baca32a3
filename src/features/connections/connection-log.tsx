import type { LogLine } from '@engine';
import { FlashList } from '@shopify/flash-list';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useCallback } from 'react';
import { View } from 'react-native';

import {
  copyText,
  createStyles,
  formatTime,
  Header,
  radii,
  SCREEN_MARGIN,
  StateView,
  Text,
  TextButton,
  useDialogs,
  type ColorName,
  type Dialogs,
} from '@/ui';

import { useConnections } from './connections-provider';

const LINE_STYLES: Record<LogLine['kind'], { marker: string; color: ColorName }> = {
  status: { marker: '*', color: 'textSecondary' },
  command: { marker: '>', color: 'accent' },
  reply: { marker: '<', color: 'text' },
  error: { marker: '!', color: 'danger' },
};

function formatTimestamp(time: number): string {
  return `${formatTime(time)}:${`${new Date(time).getSeconds()}`.padStart(2, '0')}`;
}

function formatLine({ kind, text }: LogLine): string {
  return `${LINE_STYLES[kind].marker} ${text}`;
}

function LogLineRow({ line }: { line: LogLine }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Text variant="monoSmall" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {formatTimestamp(line.time)}
      </Text>
      <Text variant="monoSmall" color={LINE_STYLES[line.kind].color} style={styles.lineText}>
        {formatLine(line)}
      </Text>
    </View>
  );
}

function ConnectionLog({ lines, onClose }: { lines: LogLine[]; onClose: () => void }) {
  const styles = useStyles();

  function copyLog() {
    const text = lines
      .map((line) => `${formatTimestamp(line.time)} ${formatLine(line)}`)
      .join('\n');
    void copyText(text, 'Log');
  }

  return (
    <>
      <Header
        title="Connection log"
        subtitle="Passwords are hidden"
        left={<TextButton label="Copy" isDisabled={lines.length === 0} onPress={copyLog} />}
        right={<TextButton label="Done" isStrong onPress={onClose} />}
      />
      {lines.length === 0 ? (
        <StateView
          icon={ScrollText}
          title="Nothing logged yet"
          message="The conversation with the server appears here once the site connects."
        />
      ) : (
        <View style={styles.card}>
          <FlashList
            data={lines}
            renderItem={({ item }) => <LogLineRow line={item} />}
            initialScrollIndex={lines.length - 1}
            contentContainerStyle={styles.list}
          />
        </View>
      )}
    </>
  );
}

export function showConnectionLog(dialogs: Dialogs, lines: LogLine[]): void {
  void dialogs.showSheet({ label: 'Connection log', isTall: true }, (close) => (
    <ConnectionLog lines={lines} onClose={close} />
  ));
}

export function useConnectionLog(): (bookmarkId: string) => void {
  const dialogs = useDialogs();
  const connections = useConnections();
  return useCallback(
    (bookmarkId) => showConnectionLog(dialogs, connections.getLog(bookmarkId)),
    [dialogs, connections],
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flex: 1,
    margin: SCREEN_MARGIN,
    marginTop: 4,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  list: { paddingVertical: 10 },
  line: { paddingHorizontal: 12, paddingVertical: 3, flexDirection: 'row', gap: 10 },
  lineText: { flex: 1 },
}));
