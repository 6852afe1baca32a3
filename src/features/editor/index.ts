export { EditorProvider } from './editor-provider';
export { useEarlierVersions, useEditorCache, useUnsentEditCount } from './public-hooks';
export { RecentFiles } from './recent-files';
export { EditorScreen } from './screen/editor-screen';
