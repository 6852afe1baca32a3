export { createDomProps } from './dom/dom-props';
export { getLocalName } from './file/download-cache';
export { getImageUri, getVersionKey, type FileVersion } from './file/file-source';
export { FileErrorView, LoadingView } from './file/file-states';
export { LocalCopyGate } from './file/local-copy-gate';
export { useFileSource, useFileVersion } from './file/use-file-source';
export { NoPreview } from './no-preview';
export { ViewerScreen } from './viewer-screen';
