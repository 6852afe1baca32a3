import { hasErrorCode } from '@engine';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import type { FileReference } from '@/features/navigation';
import { usePlatform } from '@/platform';

import { getVersionKey, type FileVersion } from '../file/file-source';
import { getVersionQueryKey, useFileEncoding, useFileSource } from '../file/use-file-source';
import { createTextReader, type TextReader } from './text-reader';

const POLL_INTERVAL_MS = 2000;
const FILTER_DELAY_MS = 250;
/** Errors after which polling would repeat a login or a question. */
const FATAL_ERROR_CODES = ['login_refused', 'identity_rejected', 'cancelled'] as const;

interface TextReaderOptions {
  file: FileReference;
  version: FileVersion;
  isLog: boolean;
  isFollowing: boolean;
  filterText: string;
}

/** Opens the file, applies `filterText` after a pause in typing, and polls while following. */
export function useTextReader(options: TextReaderOptions): TextReader {
  const { file, version, isLog, isFollowing, filterText } = options;
  const source = useFileSource(file);
  const encoding = useFileEncoding(file);
  const isActive = useStore(usePlatform().lifecycle, ({ appState }) => appState === 'active');
  const [reader] = useState(() =>
    createTextReader({ source, version, encoding, home: isLog ? 'end' : 'start' }),
  );

  useEffect(() => {
    void reader.jumpTo(isLog ? 1 : 0);
    return () => reader.cancel();
  }, [reader, isLog]);

  // The header and the reader share one version: whichever finds a change tells the other.
  const queryClient = useQueryClient();
  useEffect(() => {
    const isKnown = getVersionKey(version) === getVersionKey(reader.state.getState().version);
    if (!isKnown) void reader.refresh();
  }, [reader, version]);
  useEffect(
    () =>
      reader.state.subscribe((state, previousState) => {
        if (state.version === previousState.version) return;
        queryClient.setQueryData(getVersionQueryKey(file), state.version);
      }),
    [reader, queryClient, file],
  );

  const applyFilter = useEffectEvent(() => {
    const { filter, activity } = reader.state.getState();
    const isUnchanged = filter === filterText.toLowerCase() && activity !== 'jump';
    if (!isUnchanged) void reader.setFilter(filterText);
  });
  const hasLoaded = useStore(reader.state, ({ revision }) => revision > 0);
  useEffect(() => {
    if (!hasLoaded) return;
    const timer = setTimeout(applyFilter, FILTER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasLoaded, filterText]);

  const isHalted = useStore(reader.state, ({ error }) => hasErrorCode(error, ...FATAL_ERROR_CODES));
  useEffect(() => {
    if (!isFollowing || !isActive || isHalted) return;
    const timer = setInterval(() => void reader.refresh(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [reader, isFollowing, isActive, isHalted]);

  return reader;
}
