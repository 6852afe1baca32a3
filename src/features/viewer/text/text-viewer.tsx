import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import TextWrap from 'lucide-react-native/icons/text-wrap';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { describeError } from '@/features/connections';
import type { FileReference } from '@/features/navigation';
import { useSetting } from '@/store';
import { viewerWrapSetting } from '@/store/schema/viewer';
import {
  Banner,
  formatByteCount,
  formatCount,
  IconButton,
  SearchField,
  StateView,
  Text,
} from '@/ui';

import type { FileVersion } from '../file/file-source';
import { FileErrorView, LoadingView } from '../file/file-states';
import { NoPreview } from '../no-preview';
import { ToggleButton } from '../toggle-button';
import { Toolbar, ToolbarStatus } from '../toolbar';
import { TextList } from './text-list';
import { hasMoreText, type TextReader, type TextState } from './text-reader';
import { useTextReader } from './use-text-reader';

interface TextViewerProps {
  file: FileReference;
  version: FileVersion;
  /** A log opens at its end, has colored lines and can be followed. */
  isLog: boolean;
}

function getRowCount({ window }: TextState): number {
  return window.rows.length + (window.partialRow ? 1 : 0);
}

function describeSearchedRange(state: TextState): string {
  const hasEarlierText = hasMoreText(state, 'earlier');
  const hasLaterText = hasMoreText(state, 'later');
  if (!hasEarlierText && !hasLaterText) return 'the whole file';
  const size = formatByteCount(state.window.readOffset - state.window.start.offset);
  if (hasEarlierText && hasLaterText) return `${size} of the file`;
  return hasEarlierText ? `the last ${size}` : `the first ${size}`;
}

function NoRowsView({ reader, state }: { reader: TextReader; state: TextState }) {
  if (state.filter === '') {
    return (
      <StateView icon={ScrollText} title="Nothing here yet" message="This file has no text." />
    );
  }
  const isBusy = state.activity !== null && state.activity !== 'refresh';
  const directions = (['earlier', 'later'] as const).filter((side) => hasMoreText(state, side));
  return (
    <StateView
      icon={SearchX}
      title={isBusy ? 'Searching…' : 'No matching lines'}
      message={`Nothing in ${describeSearchedRange(state)} matches the filter.`}
      actions={directions.map((direction) => ({
        label: `Search ${direction} text`,
        isBusy,
        onPress: () => void reader.loadMore(direction),
      }))}
    />
  );
}

function Notices({ reader, state }: { reader: TextReader; state: TextState }) {
  if (state.error !== null) {
    return (
      <Banner
        icon={CircleAlert}
        message={describeError(state.error).title}
        action={{ label: 'Retry', onPress: () => void reader.retry() }}
      />
    );
  }
  if (!state.wasReplaced) return null;
  return (
    <Banner
      icon={RefreshCw}
      color="accent"
      message="The file was rotated or cleared."
      action={{ label: 'OK', onPress: () => reader.dismissReplacement() }}
    />
  );
}

export default function TextViewer({ file, version, isLog }: TextViewerProps) {
  const [isWrapped, setIsWrapped] = useSetting(viewerWrapSetting);
  const [isFollowing, setIsFollowing] = useState(false);
  /** Null while the filter field is hidden. */
  const [filterText, setFilterText] = useState<string | null>(null);
  const [percent, setPercent] = useState(isLog ? 100 : 0);
  const reader = useTextReader({ file, version, isLog, isFollowing, filterText: filterText ?? '' });
  const state = useStore(reader.state);

  if (state.revision === 0) {
    if (state.error === null || state.activity !== null) return <LoadingView />;
    return <FileErrorView file={file} error={state.error} onRetry={() => void reader.retry()} />;
  }
  // A log that was truncated under its writer begins with NUL bytes.
  if (state.window.isBinary && !isLog) return <NoPreview file={file} reason="unsupported" />;

  function jumpToEdge(fraction: 0 | 1) {
    if (fraction === 0) setIsFollowing(false);
    setPercent(fraction * 100);
    void reader.jumpTo(fraction);
  }

  function changeFollowing(isOn: boolean) {
    setIsFollowing(isOn);
    if (isOn) jumpToEdge(1);
  }

  const rowCount = getRowCount(state);
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      {filterText !== null && (
        <View style={styles.filter}>
          <SearchField
            autoFocus
            label="Filter lines"
            value={filterText}
            onChangeText={setFilterText}
          />
          {state.filter !== '' && rowCount > 0 && (
            <Text variant="metadata" color="textSecondary" style={styles.matchCount}>
              {formatCount(rowCount, 'line')} in {describeSearchedRange(state)}
            </Text>
          )}
        </View>
      )}
      <Notices reader={reader} state={state} />
      {rowCount === 0 && (state.filter !== '' || state.version.size === 0) ? (
        <NoRowsView reader={reader} state={state} />
      ) : (
        <TextList
          reader={reader}
          state={state}
          isLog={isLog}
          isWrapped={isWrapped}
          percent={percent}
          onPercentChange={setPercent}
        />
      )}
      <Toolbar>
        <ToggleButton
          icon={ListFilter}
          label="Filter"
          isOn={filterText !== null}
          onChange={(isOn) => setFilterText(isOn ? '' : null)}
        />
        <ToggleButton icon={TextWrap} label="Wrap lines" isOn={isWrapped} onChange={setIsWrapped} />
        {isLog && (
          <ToggleButton
            hasVisibleLabel
            icon={Radio}
            label="Follow"
            isOn={isFollowing}
            onChange={changeFollowing}
          />
        )}
        <ToolbarStatus alignment="right">{isLog ? '' : `Read-only · ${percent}%`}</ToolbarStatus>
        <IconButton
          icon={ArrowUpToLine}
          label="Go to start"
          color="text"
          size={20}
          onPress={() => jumpToEdge(0)}
        />
        <IconButton
          icon={ArrowDownToLine}
          label="Go to end"
          color="text"
          size={20}
          onPress={() => jumpToEdge(1)}
        />
      </Toolbar>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  filter: { paddingHorizontal: 12, paddingVertical: 8, gap: 6 },
  matchCount: { paddingHorizontal: 4 },
});
