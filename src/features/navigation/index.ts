export * from './editor-kind';
export * from './file-reference';
export * from './pane-controls';
export * from './route-params';
export * from './use-navigator';
export * from './workspace';
export * from './use-return-to-local-directory';
