import type { DOMProps } from 'expo/dom';
import { useState } from 'react';

import { usePlatform } from '@/platform';
import { readFileChunk, type ReadChunk } from '@/platform/file-chunks';

import type { ContentProps } from '../content-props';
import { createDomProps } from './dom-props';
import type { DocumentFailure } from './file-signature';

/** The props that every DOM component which shows a file takes. */
export interface DomFileProps {
  dom?: DOMProps;
  readChunk: ReadChunk;
  onFailure: (reason: DocumentFailure) => void;
}

/** `key` must be passed to the component: it replaces a web view that the system has ended. */
export function useDomFile({ localPath, onFailure }: ContentProps): DomFileProps & { key: number } {
  const { fileSystem, lifecycle } = usePlatform();
  const [key, setKey] = useState(0);
  const [hasCrashedInForeground, setHasCrashedInForeground] = useState(false);

  // The system ends idle web views routinely. A second crash on screen is the document's doing.
  function handleCrash() {
    const isInForeground = lifecycle.getState().appState === 'active';
    if (isInForeground && hasCrashedInForeground) return onFailure('damaged');
    setHasCrashedInForeground(isInForeground);
    setKey(key + 1);
  }

  return {
    key,
    dom: createDomProps(handleCrash),
    readChunk: (index) => readFileChunk(fileSystem, localPath, index),
    onFailure,
  };
}
